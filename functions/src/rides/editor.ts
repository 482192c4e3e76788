import { difference } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { kilometres } from '../../../domain/core/figures';
import { bothNames } from '../../../domain/core/language';
import { decodeLine } from '../../../domain/places/lines';
import { checkpointSchema, ridingRouteSchema, routeFields } from '../../../domain/rides/route';
import { routeContentSchema } from '../../../domain/rides/routeContent';
import { parseDoc, parseIfPresent } from '../core/store';
import { editor } from '../staff/editor';

export const routeEditor = editor({
  collection: 'routes',
  titleField: 'name',
  content: routeContentSchema,
  doc: ridingRouteSchema,
  summaryOf: route => ({ title: bothNames(route), detail: kilometres(route.lengthKm, 1) }),

  async contentOf(
    { name, nameEn, city, description, descriptionEn, polyline, lengthKm, checkpointIds },
    { db },
  ) {
    const checkpoints = checkpointIds.map(async checkpointId => {
      const { lat, lng, ...names } = parseDoc(
        await db.doc(`checkpoints/${checkpointId}`).get(),
        checkpointSchema,
      );
      return { checkpointId, name: names.name, nameEn: names.nameEn ?? '', point: { lat, lng } };
    });
    return {
      name,
      nameEn: nameEn ?? '',
      city,
      description,
      descriptionEn,
      line: { polyline, lengthKm },
      checkpoints: await Promise.all(checkpoints),
    };
  },

  fieldsOf: (_, { line, checkpoints, ...words }, current) => ({
    ...words,
    ...routeFields(decodeLine(line.polyline)),
    ...line,
    checkpointIds: checkpoints.map(checkpoint => checkpoint.checkpointId),
    checkInCount: current?.checkInCount ?? 0,
  }),

  /** A landmark is archived once no route that riders can find leads past it. */
  async alongside({ db }, transaction, route, { before, content }) {
    const earlier = parseIfPresent(before, ridingRouteSchema)?.checkpointIds ?? [];
    const kept = route.archived ? [] : route.checkpointIds;
    const orphans: string[] = [];
    for (const id of difference([...earlier, ...route.checkpointIds], kept)) {
      const { docs } = await transaction.get(
        db.collection('routes').where('checkpointIds', 'array-contains', id),
      );
      if (docs.every(other => other.id === route.id || other.get('archived'))) orphans.push(id);
    }

    for (const id of new Set([...earlier, ...route.checkpointIds])) {
      const typed = content?.checkpoints.find(checkpoint => checkpoint.checkpointId === id);
      const fields = typed && {
        name: typed.name,
        nameEn: typed.nameEn,
        ...typed.point,
        checkInCount: FieldValue.increment(0),
      };
      transaction.set(
        db.doc(`checkpoints/${id}`),
        { ...fields, archived: orphans.includes(id) },
        { merge: true },
      );
    }
  },
});
