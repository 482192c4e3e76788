import type { Query } from 'firebase-admin/firestore';
import { brandSchema, modelSchema } from '../../../domain/catalogue/model';
import { modelTitle } from '../../../domain/catalogue/published';
import {
  circleContentSchema,
  circleSchema,
  openModelCircle,
  type CircleContent,
} from '../../../domain/community/circle';
import { Refusal } from '../../../domain/core/errors';
import { bothNames, LANGUAGES } from '../../../domain/core/language';
import { cityName } from '../../../domain/places/cities';
import { handle } from '../core/calls';
import { fingerprint } from '../core/limits';
import { searchFields, type SearchFields } from '../core/searchFields';
import type { Server } from '../core/server';
import { createOnce, parseDoc } from '../core/store';
import { editor } from '../staff/editor';

export const EMPTY_CIRCLE = { founderId: null, memberCount: 0, postCount: 0, archived: false };

/** A circle's content as it is stored. A group is found by its city's name as well as its own. */
export function circleFields({
  kind,
  name,
  nameEn = '',
  about = { zh: '', en: '' },
  photoUrl = null,
  ...ties
}: Pick<CircleContent, 'kind' | 'name'> & Partial<CircleContent>): CircleContent & SearchFields {
  const city = (kind === 'group' && ties.city) || null;
  const modelId = (kind === 'model' && ties.modelId) || null;
  const cityNames = LANGUAGES.map(language => cityName(language, city ?? ''));
  return {
    kind,
    name,
    nameEn,
    about,
    photoUrl,
    city,
    modelId,
    ...searchFields([name, nameEn, ...cityNames]),
  };
}

const circleOfModel = ({ db }: Server, modelId: string): Query =>
  db.collection('circles').where('modelId', '==', modelId).limit(1);

export const circleEditor = editor({
  collection: 'circles',
  titleField: 'name',
  content: circleContentSchema,
  doc: circleSchema,
  summaryOf: circle => ({ title: bothNames(circle) }),
  fieldsOf: (_, content, current) => ({ ...(!current && EMPTY_CIRCLE), ...circleFields(content) }),
  async alongside(server, transaction, { id, modelId }) {
    if (
      modelId &&
      (await transaction.get(circleOfModel(server, modelId))).docs.some(other => other.id !== id)
    )
      throw new Refusal('modelHasCircle');
  },
});

export const openModelCircleHandler = handle(openModelCircle, async (server, { modelId }) => {
  const { db } = server;
  const [existing] = (await circleOfModel(server, modelId).get()).docs;
  if (existing) return { circleId: existing.id };

  const model = parseDoc(await db.doc(`models/${modelId}`).get(), modelSchema);
  const brand = parseDoc(await db.doc(`brands/${model.brandId}`).get(), brandSchema);
  // Riders choose the ids of their groups, so this one must not be guessable.
  const circleId = fingerprint(server, 'circle', modelId);
  await createOnce(db.doc(`circles/${circleId}`), {
    ...EMPTY_CIRCLE,
    ...circleFields({
      kind: 'model',
      modelId,
      name: modelTitle('zh', { ...model, brand }),
      nameEn: modelTitle('en', { ...model, brand }),
      photoUrl: model.photoUrls[0],
    }),
  });
  return { circleId };
});
