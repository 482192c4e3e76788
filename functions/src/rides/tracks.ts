import type { Transaction } from 'firebase-admin/firestore';
import { accountSchema } from '../../../domain/accounts/account';
import { timeSchema } from '../../../domain/core/documents';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import { decodeTrack } from '../../../domain/rides/encoding';
import { measureRide } from '../../../domain/rides/measure';
import {
  chunkPaths,
  deleteRide,
  MIN_RIDE_KM,
  summarise,
  trackPath,
  trackSchema,
  uploadRide,
  type RideSummary,
} from '../../../domain/rides/track';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { parseDoc, parseIfPresent, stored } from '../core/store';
import { countWithin } from './totals';

const CHUNK_BYTES = 250_000;
/** How far a phone's clock may be from the server's. */
const CLOCK_SLACK = 5 * MINUTE;

const datedAccountSchema = accountSchema.extend({ createdAt: timeSchema });

async function checkTimes(
  transaction: Transaction,
  server: Server,
  uid: string,
  { startedAt, endedAt }: RideSummary,
): Promise<void> {
  if (endedAt > server.now() + CLOCK_SLACK) throw new Refusal('rideInFuture');

  const account = parseDoc(
    await transaction.get(server.db.doc(`accounts/${uid}`)),
    datedAccountSchema,
  );
  // Uploads run unasked, so one can be under way when the rider deletes the account.
  if (account.status === 'deleting') throw new Refusal('sessionExpired');
  if (startedAt < account.createdAt - CLOCK_SLACK) throw new Refusal('rideBeforeAccount');

  // Kept rides never overlap each other, so only the first to end after this one starts need be checked.
  const { docs } = await transaction.get(
    server.db
      .collection('tracks')
      .where('userId', '==', uid)
      .where('endedAt', '>', new Date(startedAt))
      .orderBy('endedAt')
      .limit(1),
  );
  if (docs.some(next => parseDoc(next, trackSchema).startedAt < endedAt))
    throw new Refusal('rideOverlaps');
}

export const uploadRideHandler = handle(
  uploadRide,
  async (server, { rideId, userId, track: text }, { uid }) => {
    if (userId !== uid) throw new Refusal('notAllowed');
    const { db } = server;
    const track = {
      ...summarise(measureRide(decodeTrack(text))),
      rideId,
      userId,
      status: 'saved',
      chunkCount: Math.ceil(text.length / CHUNK_BYTES),
    };
    if (track.distanceKm < MIN_RIDE_KM) throw new Refusal('rideTooShort');

    const ref = db.doc(trackPath(rideId, uid));
    await db.runTransaction(async transaction => {
      if ((await transaction.get(ref)).exists) return;
      await checkTimes(transaction, server, uid, track);
      await countWithin(transaction, server, track, 1);
      transaction.create(ref, stored(track));
      chunkPaths(track).forEach((path, index) =>
        transaction.set(db.doc(path), {
          userId,
          text: text.slice(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
        }),
      );
    });
  },
);

export const deleteRideHandler = handle(deleteRide, (server, { rideId }, { uid }) =>
  server.db.runTransaction(async transaction => {
    const ref = server.db.doc(trackPath(rideId, uid));
    const track = parseIfPresent(await transaction.get(ref), trackSchema);
    if (!track) return;
    await countWithin(transaction, server, track, -1);
    transaction.delete(ref);
    chunkPaths(track).forEach(path => transaction.delete(server.db.doc(path)));
  }),
);
