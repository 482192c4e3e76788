import type { WriteBatch } from 'firebase-admin/firestore';
import {
  groupRideSchema,
  isComing,
  joinRide,
  leaveRide,
  phaseOf,
  PLANNED,
  removeRider,
  seated,
  type GroupRide,
} from '../../../domain/community/groupRide';
import { Refusal } from '../../../domain/core/errors';
import { handle } from '../core/calls';
import { fingerprint } from '../core/limits';
import type { Server } from '../core/server';
import { changeTracked, stepWithin } from '../core/steps';
import { amend, parseDoc } from '../core/store';
import { forEachDoc } from '../core/walk';
import { hasBlocked } from './blocks';
import { rideProcess, rideRef, syncRideChat, tellRiders } from './groupRides';

type Seating = Partial<GroupRide> | null;

/** Seats are contended, so they change without a transaction. They leave the version alone, so that no join thwarts a cancellation. */
async function changeSeats(
  server: Server,
  id: string,
  decide: (ride: GroupRide, batch: WriteBatch) => Seating | Promise<Seating>,
): Promise<void> {
  await amend(rideRef(server, id), (current, batch) =>
    decide(parseDoc(current, groupRideSchema), batch),
  );
  await syncRideChat(server, id);
}

export function withoutRider(
  ride: GroupRide,
  uid: string,
): Pick<GroupRide, 'joinedIds' | 'status'> {
  const joinedIds = ride.joinedIds.filter(other => other !== uid);
  return ride.status === 'full'
    ? seated(joinedIds, ride.maxRiders)
    : { joinedIds, status: ride.status };
}

export const seatHandlers = [
  handle(joinRide, (server, { id }, { uid }) => {
    // Asked once, so that a retry is back at the seats as soon as it can be.
    let blocked: boolean | undefined;
    return changeSeats(server, id, async ride => {
      if (ride.joinedIds.includes(uid)) return null;
      const phase = phaseOf(ride, server.now());
      if (phase !== 'open' || !ride.organiserId)
        throw new Refusal(phase === 'full' ? 'rideFull' : 'rideClosed');
      blocked ??= await hasBlocked(server, ride.organiserId, uid);
      if (blocked || ride.barred.includes(fingerprint(server, id, uid)))
        throw new Refusal('rideBarred');
      return seated([...ride.joinedIds, uid], ride.maxRiders);
    });
  }),

  handle(leaveRide, (server, { id }, { uid }) =>
    changeSeats(server, id, ride => {
      if (ride.organiserId === uid) throw new Refusal('organiserStays');
      return ride.joinedIds.includes(uid) ? withoutRider(ride, uid) : null;
    }),
  ),

  handle(removeRider, (server, { id, uid }, caller) =>
    changeSeats(server, id, (ride, batch) => {
      if (ride.organiserId !== caller.uid) throw new Refusal('notAllowed');
      if (uid === caller.uid) throw new Refusal('organiserStays');
      if (!ride.joinedIds.includes(uid)) return null;
      if (isComing(phaseOf(ride, server.now())))
        tellRiders(batch, server, ride, { key: 'removedFromRide' }, [uid]);
      return { ...withoutRider(ride, uid), barred: [...ride.barred, fingerprint(server, id, uid)] };
    }),
  ),
];

/** Cancels the coming rides that a rider organises, and frees their seats on the others. */
export function withdrawFromRides(server: Server, uid: string): Promise<void> {
  const planned = server.db
    .collection('rideEvents')
    .where('joinedIds', 'array-contains', uid)
    .where('status', 'in', PLANNED)
    .orderBy('startAt');
  return forEachDoc(planned, async ({ id, ref }) => {
    await changeTracked(server, rideProcess, id, async (within, ride) => {
      if (!isComing(phaseOf(ride, server.now()))) return;
      if (ride.organiserId === uid)
        await stepWithin(within, rideProcess, ride, { action: 'abandon', by: 'system' });
      else within.transaction.update(ref, withoutRider(ride, uid));
    });
    await syncRideChat(server, id);
  });
}
