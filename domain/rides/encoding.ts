import polyline from '@mapbox/polyline';
import type { Fix } from './fixes';

const UNKNOWN = -1;

/**
 * Three polylines with spaces between: position to 0.00001°; time as seconds and tenths; and speed
 * in 0.1 m/s with accuracy in metres.
 */
export function encodeFixes(fixes: readonly Fix[]): string {
  const column = (pair: (fix: Fix) => [number, number], decimals = 0): string =>
    polyline.encode(fixes.map(pair), decimals);
  return [
    column(({ lat, lng }) => [lat, lng], 5),
    column(({ t }) => [Math.floor(t / 1000), Math.floor((t % 1000) / 100)]),
    column(({ speed, accuracy }) => [
      speed === null ? UNKNOWN : speed * 10,
      Math.ceil(accuracy ?? UNKNOWN),
    ]),
  ].join(' ');
}

export function decodeFixes(text: string): Fix[] {
  const [places = [], times = [], readings = []] = text
    .split(' ', 3)
    .map((column, index) => polyline.decode(column, index === 0 ? 5 : 0));
  return places.map(([lat, lng], index) => {
    const [seconds, tenths] = times[index] ?? [NaN, NaN];
    const [speed, accuracy] = readings[index] ?? [UNKNOWN, UNKNOWN];
    return {
      lat,
      lng,
      t: seconds * 1000 + tenths * 100,
      speed: speed < 0 ? null : speed / 10,
      accuracy: accuracy < 0 ? null : accuracy,
    };
  });
}

/** A whole ride, one segment to a line. */
export function encodeTrack(segments: readonly (readonly Fix[])[]): string {
  return segments.map(encodeFixes).join('\n');
}

export function decodeTrack(text: string): Fix[][] {
  return text.split('\n').filter(Boolean).map(decodeFixes);
}
