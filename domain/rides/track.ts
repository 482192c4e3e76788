import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { HOUR } from '../core/time';
import { because } from '../input/fields';
import { encodeLine, thin } from '../places/lines';
import type { RideMeasure } from './measure';

export const MIN_RIDE_KM = 0.5;
/** At least 69 hours at one fix a second. */
export const MAX_TRACK_BYTES = 2_500_000;

/** All that a list needs of a ride. */
export const rideSummarySchema = z.object({
  distanceKm: z.number(),
  durationS: z.number(),
  movingS: z.number(),
  averageKmh: z.number(),
  topKmh: z.number(),
  startedAt: timeSchema,
  endedAt: timeSchema,
  /** A polyline of its rough shape. */
  outline: z.string(),
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

export function summarise(measure: RideMeasure): RideSummary {
  return rideSummarySchema.parse({
    ...measure,
    outline: encodeLine(thin(measure.lines.flat(), 80)),
  });
}

export const trackSchema = rideSummarySchema.extend({
  rideId: idSchema,
  userId: idSchema,
  chunkCount: z.number(),
});

export function trackPath(rideId: string, uid: string): string {
  return `tracks/${rideId}_${uid}`;
}

export function chunkPaths({ rideId, userId, chunkCount }: z.infer<typeof trackSchema>): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `trackChunks/${rideId}_${index}_${userId}`,
  );
}

/** What a ride's own page draws. It is small enough to cache, however long the ride. */
export interface RideReport extends RideSummary {
  polylines: string[];
  /** In km/h, from start to finish. */
  speeds: number[];
}

const DRAWN_POINTS = 4000;

export function reportOn(measure: RideMeasure): RideReport {
  const share = DRAWN_POINTS / sumBy(measure.lines, line => line.length);
  return {
    ...summarise(measure),
    polylines: measure.lines.map(line =>
      encodeLine(thin(line, Math.ceil(line.length * share) + 1)),
    ),
    speeds: thin(measure.lines.flat(), 90).map(point => Math.round(point.kmh)),
  };
}

const rideIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);

/** Sending a ride again changes nothing. `userId` is who recorded it, and must be the caller. */
export const uploadRide = contract({
  name: 'rides.upload',
  access: 'rider',
  input: z.object({
    rideId: rideIdSchema,
    userId: idSchema,
    track: z
      .string()
      .refine(text => text.length <= MAX_TRACK_BYTES, because('rideTooLong'))
      .refine(text => !/[^?-~ \n]/.test(text)),
  }),
  result: z.void(),
  limit: { max: 60, perMs: HOUR },
});

export const deleteRide = contract({
  name: 'rides.delete',
  access: 'rider',
  input: z.object({ rideId: rideIdSchema }),
  result: z.void(),
});
