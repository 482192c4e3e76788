import { distanceBetween, geohashForLocation } from 'geofire-common';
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

/** The fields by which a nearby search finds a document. */
export function placeFields({ lat, lng }: Point): Point & { geohash: string } {
  return { lat, lng, geohash: geohashForLocation([lat, lng]) };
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
