import polyline from '@mapbox/polyline';
import type { Point } from './geo';

export function encodeLine(line: readonly Point[]): string {
  return polyline.encode(line.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(text: string): Point[] {
  return polyline.decode(text).map(([lat, lng]) => ({ lat, lng }));
}

/** At most `max` of the first `length` items, evenly spread and with both ends. It costs `max`, however long the list. */
export function thin<Item>(items: readonly Item[], max: number, length = items.length): Item[] {
  const count = Math.min(max, length);
  const stride = (length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * stride)] as Item);
}
