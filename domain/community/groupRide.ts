import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { isOverdue, stepRequestSchema, trackedFields, type StateTable } from '../core/stateTable';
import { HOUR } from '../core/time';

/** A ride that is on. Which of the two follows from its seats, and takes no step. */
export const PLANNED = ['open', 'full'] as const;

export const REMINDER_LEAD = HOUR;

export const groupRideSchema = z.object({
  ...trackedFields(
    [...PLANNED, 'cancelled', 'finished'],
    ['plan', 'cancel', 'abandon', 'finish'],
    ['organiser'],
  ),
  organiserId: idSchema.nullable(),
  /** The rider group that it was planned in. */
  circleId: idSchema.nullable(),
  title: z.string(),
  notes: z.string(),
  city: z.string(),
  startAt: timeSchema,
  meetLat: z.number(),
  meetLng: z.number(),
  meetName: z.string(),
  routeId: idSchema.nullable(),
  maxRiders: z.int(),
  joinedIds: z.array(z.string()),
  /** Digests of the riders whom the organiser removed, since anyone can read a ride. */
  barred: z.array(z.string()),
});
export type GroupRide = z.infer<typeof groupRideSchema>;

export const GROUP_RIDE_TABLE: StateTable<GroupRide> = {
  parties: ride => [['organiser', ride.organiserId]],
  steps: [
    { from: PLANNED, action: 'cancel', who: ['organiser'], to: 'cancelled', needs: 'reason' },
    { from: PLANNED, action: 'abandon', who: ['system'], to: 'cancelled' },
    {
      from: PLANNED,
      action: 'finish',
      who: ['system'],
      to: 'finished',
      deadline: ride => ride.startAt + 12 * HOUR,
    },
  ],
};

export type Phase = GroupRide['status'] | 'underWay';

/** The status by the clock, which does not wait for the job. */
export function phaseOf(ride: GroupRide, now: number): Phase {
  if (ride.status === 'cancelled' || ride.status === 'finished' || now < ride.startAt)
    return ride.status;
  return isOverdue(ride, now) ? 'finished' : 'underWay';
}

export function isComing(phase: Phase): boolean {
  return phase === 'open' || phase === 'full';
}

export function seated(
  joinedIds: string[],
  maxRiders: number,
): Pick<GroupRide, 'joinedIds' | 'status'> {
  return { joinedIds, status: joinedIds.length < maxRiders ? 'open' : 'full' };
}

export const groupRideLink = (id: string): string => `/group-rides/${id}`;
export const rideThreadId = (id: string): string => `ride-${id}`;

const oneRide = z.object({ id: idSchema });

export const joinRide = contract({
  name: 'community.joinRide',
  access: 'verified',
  input: oneRide,
  result: z.void(),
});

export const leaveRide = contract({
  name: 'community.leaveRide',
  access: 'rider',
  input: oneRide,
  result: z.void(),
});

/** Whoever is removed cannot join that ride again. */
export const removeRider = contract({
  name: 'community.removeRider',
  access: 'rider',
  input: oneRide.extend({ uid: idSchema }),
  result: z.void(),
});

export const stepRide = contract({
  name: 'community.stepRide',
  access: 'rider',
  input: stepRequestSchema,
  result: z.void(),
});
