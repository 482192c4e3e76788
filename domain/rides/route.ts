import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { HOUR } from '../core/time';
import { haversineKm, pointSchema, type Point } from '../places/geo';
import { encodeLine } from '../places/lines';

export const checkpointSchema = pointSchema.extend({
  id: idSchema,
  name: z.string(),
  nameEn: z.string().nullable().default(null),
  checkInCount: z.number(),
  archived: z.boolean(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Its `lat` and `lng` are its start, and its popularity is the check-ins at its landmarks. */
export const ridingRouteSchema = checkpointSchema.extend({
  city: z.string(),
  description: z.string().default(''),
  descriptionEn: z.string().default(''),
  polyline: z.string(),
  lengthKm: z.number(),
  checkpointIds: z.array(idSchema),
});
export type RidingRoute = z.infer<typeof ridingRouteSchema>;

const MAX_ROUTE_POINTS = 1500;

/** What a route stores of its line. The length is that of every point, though the polyline keeps fewer. */
export function routeFields(
  points: readonly Point[],
): Point & { polyline: string; lengthKm: number } {
  const [start] = points;
  if (!start || points.length < 2) throw new RangeError('A route needs two points');
  let lengthKm = 0;
  const reached = points.map(
    (point, index) => (lengthKm += haversineKm(points[index - 1] ?? point, point)),
  );
  const stretches = reached.map(km => Math.floor((km / lengthKm) * (MAX_ROUTE_POINTS - 1)));
  return {
    lat: start.lat,
    lng: start.lng,
    polyline: encodeLine(
      points.filter((_, index) => !Object.is(stretches[index], stretches[index - 1])),
    ),
    lengthKm: Math.round(lengthKm * 10) / 10,
  };
}

export const CHECK_IN_METRES = 200;

export function isWithinReach(position: Point, checkpoint: Point): boolean {
  return haversineKm(position, checkpoint) * 1000 <= CHECK_IN_METRES;
}

/** The Shanghai day of a rider's latest check-in, by checkpoint. One read gives their progress on every route. */
export const stampsSchema = z.object({ days: z.record(z.string(), z.string()) });
export type Stamps = z.infer<typeof stampsSchema>['days'];

/** A repeat with the same `requestId` succeeds. Any other on the same day is refused. */
export const checkIn = contract({
  name: 'rides.checkIn',
  access: 'rider',
  input: z.object({ checkpointId: idSchema, position: pointSchema, requestId: idSchema }),
  result: z.void(),
  limit: { max: 60, perMs: HOUR },
});
