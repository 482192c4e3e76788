import { narrowing } from '../../../domain/places/frame';
import { pointBetween, type Point } from '../../../domain/places/geo';
import { metresBetween, type Fix } from '../../../domain/rides/fixes';

const METRES_PER_DEGREE = 111_195;

export function shifted<Place extends Point>(place: Place, northM: number, eastM: number): Place {
  return {
    ...place,
    lat: place.lat + northM / METRES_PER_DEGREE,
    lng: place.lng + eastM / METRES_PER_DEGREE / narrowing(place),
  };
}

/** A made-up road that bends its way through each of these places. */
export function windingRoad(places: readonly Point[]): Point[] {
  return places.flatMap((to, leg) => {
    const from = places[leg - 1];
    if (!from) return [{ lat: to.lat, lng: to.lng }];
    const length = metresBetween(from, to);
    const heading = Math.atan2((to.lng - from.lng) * narrowing(from), to.lat - from.lat);
    return Array.from({ length: 120 }, (_, step) => {
      const share = (step + 1) / 120;
      const bends =
        0.1 * Math.sin(share * 8 + leg * 2) + 0.045 * Math.sin(share * (23 + leg * 4) + length);
      const aside = length * Math.sin(share * Math.PI) * bends;
      return shifted(
        pointBetween(from, to, share),
        -aside * Math.sin(heading),
        aside * Math.cos(heading),
      );
    });
  });
}

export interface Pace {
  startAt: number;
  kmh?: number;
  /** How far the speed swings about `kmh`, as a share of it. */
  swing?: number;
  everyS?: number;
}

/** What a flawless receiver would report along a line. */
export function fixesAlong(
  line: readonly Point[],
  { startAt, kmh = 72, swing = 0, everyS = 1 }: Pace,
): Fix[] {
  const fixes: Fix[] = [];
  let ahead = 0;
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const length = metresBetween(from, to);
    while (length > 0 && ahead <= length + 0.5) {
      const seconds = fixes.length * everyS;
      const speed =
        (kmh / 3.6) * (1 + swing * (0.6 * Math.sin(seconds / 170) + 0.4 * Math.sin(seconds / 37)));
      fixes.push({
        ...pointBetween(from, to, ahead / length),
        t: startAt + seconds * 1000,
        speed,
        accuracy: 5,
      });
      ahead += speed * everyS;
    }
    ahead -= length;
  });
  return fixes;
}

const PLAIN = { lat: 30, lng: 114 };

/** A ride due north at 72 km/h, which is 20 m a fix. */
export function straightRide(km: number, startAt: number, from: Point = PLAIN): Fix[] {
  return fixesAlong([from, shifted(from, km * 1000, 0)], { startAt });
}
