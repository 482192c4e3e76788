import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import { dayOf } from '../../../domain/core/time';
import {
  CHECK_IN_METRES,
  checkIn,
  checkpointSchema,
  isWithinReach,
} from '../../../domain/rides/route';
import { handle } from '../core/calls';
import { hasCode, parseDoc, stored } from '../core/store';

export const checkInHandler = handle(
  checkIn,
  async (server, { checkpointId, position, requestId }, { uid }) => {
    const { db } = server;
    const [landmark, routes] = await Promise.all([
      db.doc(`checkpoints/${checkpointId}`).get(),
      db.collection('routes').where('checkpointIds', 'array-contains', checkpointId).select().get(),
    ]);
    const checkpoint = parseDoc(landmark, checkpointSchema);
    if (checkpoint.archived) throw new Refusal('notFound');
    if (!isWithinReach(position, checkpoint))
      throw new Refusal('checkInTooFar', { metres: CHECK_IN_METRES });

    const at = server.now();
    const today = db.doc(`checkIns/${checkpointId}_${dayOf(at)}_${uid}`);
    // One commit that reads nothing, so a group that arrives together waits on no lock.
    const batch = db
      .batch()
      .create(today, stored({ userId: uid, checkpointId, at, requestId }))
      .set(db.doc(`stamps/${uid}`), { days: { [checkpointId]: dayOf(at) } }, { merge: true });
    for (const { ref } of [landmark, ...routes.docs])
      batch.update(ref, { checkInCount: FieldValue.increment(1) });
    try {
      await batch.commit();
    } catch (error) {
      if (!hasCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
      if ((await today.get()).get('requestId') !== requestId) throw new Refusal('checkedInToday');
    }
  },
);
