/** Why the server will not count a ride. The phone keeps such a ride, and stops sending it. */
export const RIDE_REFUSALS = [
  'rideTooShort',
  'rideTooLong',
  'rideOverlaps',
  'rideInFuture',
  'rideBeforeAccount',
] as const;

export type RidesError = (typeof RIDE_REFUSALS)[number] | 'checkInTooFar' | 'checkedInToday';
