import type { Point } from './geo';

/** What a map shows: a centre, and the degrees that must fit around it. */
export interface Frame extends Point {
  latSpan: number;
  lngSpan: number;
}

export const CHINA: Frame = { lat: 34, lng: 108, latSpan: 30, lngSpan: 36 };

const SMALLEST_SPAN = 0.006;
const MARGIN = 1.4;

export function frameAround(points: readonly Point[]): Frame {
  if (points.length === 0) return CHINA;
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { lat, lng } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latSpan: Math.max(SMALLEST_SPAN, (north - south) * MARGIN),
    lngSpan: Math.max(SMALLEST_SPAN, (east - west) * MARGIN),
  };
}

/** The length of a degree of longitude here, as a share of a degree of latitude. */
export function narrowing({ lat }: Point): number {
  return Math.cos((lat * Math.PI) / 180);
}
