import { isRefusal } from '../../../domain/core/errors';
import { RIDE_REFUSALS } from '../../../domain/rides/errors';
import { measureRide, type RideMeasure } from '../../../domain/rides/measure';
import type { UnsentRide } from '../../services/rides/logbook';
import { readTrack, removeTrack, sendTrack } from '../../services/rides/tracks';
import { createSerialQueue } from '../../../domain/core/serialQueue';
import { checkOnline } from '../connection';
import { forgetQueriesOf, reloadQueries } from '../queries';
import { recorder } from './recorder';

// Uploads and deletions take turns, so that a ride cannot arrive after it was deleted.
const enqueue = createSerialQueue();

function unsentRide(uid: string, rideId: string): UnsentRide | undefined {
  const { owner, unsent } = recorder.store.getState();
  return owner === uid ? unsent.find(ride => ride.id === rideId) : undefined;
}

/** Resolves once the list of rides is fresh. */
function refreshTotals(): Promise<void> {
  for (const name of ['standings', 'leaderboard', 'profile']) void reloadQueries([name]);
  return reloadQueries(['rides']);
}

/** The phone lets go of a ride only once the server has said that it has it. */
export function uploadSavedRide(uid: string, rideId: string): Promise<void> {
  return enqueue(async () => {
    checkOnline();
    const segments = unsentRide(uid, rideId) && (await recorder.read(uid, rideId));
    if (!segments) return;
    await recorder.mark(uid, rideId, {
      offered: true,
      refusal: unsentRide(uid, rideId)?.refusal ?? null,
    });
    try {
      await sendTrack(uid, rideId, segments);
    } catch (error) {
      const refusal = RIDE_REFUSALS.find(code => isRefusal(error, code));
      if (refusal) await recorder.mark(uid, rideId, { offered: false, refusal });
      throw error;
    }
    await refreshTotals();
    await recorder.forget(uid, rideId);
  });
}

export function deleteSavedRide(uid: string, rideId: string): Promise<void> {
  return enqueue(async () => {
    if (unsentRide(uid, rideId)?.offered !== false) {
      checkOnline();
      await removeTrack(rideId);
      await refreshTotals();
    }
    await discardRide(uid, rideId);
  });
}

/** Removes a ride from the phone, with the picture of it that was cached. */
export async function discardRide(uid: string, rideId: string): Promise<void> {
  await recorder.forget(uid, rideId);
  await forgetQueriesOf(rideId);
}

/** Measures a ride from the phone's own copy or, once that is gone, from the server's. */
export async function openRide(uid: string, rideId: string): Promise<RideMeasure> {
  const held = await recorder.read(uid, rideId);
  if (!held) checkOnline();
  return measureRide(held ?? (await readTrack(uid, rideId)));
}
