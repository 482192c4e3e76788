import { distanceBetween } from 'geofire-common';
import { z } from 'zod';
import { kilometres } from '../core/figures';

/** WGS-84, as everywhere outside the phone's map adapter. */
export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

export function haversineKm(from: Point, to: Point): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Slightly below the true 111.19, so that rounding cannot exclude a point on the circle. */
const KM_PER_DEGREE = 111;

/** Bounds, in degrees, that contain the circle. They do not wrap around the antimeridian. */
export function getBoundingBox(
  { lat, lng }: Point,
  radiusKm: number,
): Record<'south' | 'north' | 'west' | 'east', number> {
  const latOffset = radiusKm / KM_PER_DEGREE;
  // A degree of longitude is shortest on the edge that is nearest to a pole.
  const polewardLat = Math.min(90, Math.abs(lat) + latOffset);
  const lngOffset = Math.min(360, latOffset / Math.cos((polewardLat * Math.PI) / 180));
  return {
    south: lat - latOffset,
    north: lat + latOffset,
    west: lng - lngOffset,
    east: lng + lngOffset,
  };
}

/** The point that lies `share` of the way along a short step. */
export function pointBetween(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

/** `850 m`, `3.2 km` or `1,240 km`. */
export function showDistance(km: number): string {
  const metres = Math.ceil(km * 100) * 10;
  return metres < 1000 ? `${metres} m` : kilometres(km, km < 100 ? 1 : 0);
}
