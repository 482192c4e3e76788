import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { HOUR, SECOND } from '../core/time';
import type { Point } from '../places/geo';
import {
  inOrder,
  MAX_SPEED_MPS,
  metresBetween,
  SILENCE_MS,
  withoutJumps,
  withoutSpikes,
  type Fix,
  type Stage,
} from './fixes';

/** A fix that counted. */
export interface TracePoint extends Point {
  t: number;
  kmh: number;
}

export interface RideMeasure {
  distanceKm: number;
  /** From the first fix to the last of each segment, so without pauses. */
  durationS: number;
  movingS: number;
  /** Over the moving time. */
  averageKmh: number;
  topKmh: number;
  /** Both are 0 while no fix has counted. */
  startedAt: number;
  endedAt: number;
  latest: TracePoint | null;
  /** One for each unbroken stretch. */
  lines: TracePoint[][];
}

const KMH_PER_MPS = 3.6;
const WALKING_MPS = 1.5;
const RECENT_FIXES = 6;
/** A step counts once it is this long. A standing phone wanders, so it has further to go. */
const MOVING_STEP_M = 12;
const STANDING_STEP_M = 40;

interface Step {
  fix: Fix;
  metres: number;
}

/** The speed that recent fixes show: none if they only wander about. */
function headway(recent: readonly Step[], fix: Fix): number {
  const [oldest, ...steps] = recent;
  if (!oldest || steps.length === 0) return 0;
  const gained = metresBetween(oldest.fix, fix);
  const speed = (gained * SECOND) / (fix.t - oldest.fix.t);
  return speed >= 2 * WALKING_MPS && gained >= 0.75 * sumBy(steps, step => step.metres) ? speed : 0;
}

function hasLeft(spot: Point, recent: readonly Step[]): boolean {
  const centre = {
    lat: meanBy(recent, ({ fix }) => fix.lat),
    lng: meanBy(recent, ({ fix }) => fix.lng),
  };
  return metresBetween(spot, centre) >= STANDING_STEP_M;
}

export interface Odometer extends Stage {
  read(): RideMeasure;
}

/** The haversine sum over fixes that are already clean. */
function summing(): Odometer {
  const lines: TracePoint[][] = [];
  let line: TracePoint[] = [];
  let recent: Step[] = [];
  let latest: TracePoint | null = null;
  let startedAt: number | undefined;
  let [metres, durationMs, movingMs, topKmh] = [0, 0, 0, 0];

  const extend = (point: TracePoint, step: number): void => {
    metres += step;
    if (line.push(point) === 2) lines.push(line);
  };

  return {
    add(fix) {
      const previous = recent.at(-1)?.fix ?? fix;
      const step = { fix, metres: metresBetween(previous, fix) };
      recent = [...recent.slice(1 - RECENT_FIXES), step];
      const reported = fix.speed ?? 0;
      const speed = reported > 0 && reported <= MAX_SPEED_MPS ? reported : headway(recent, fix);
      const ms = fix.t - previous.t;
      const moving = (ms > SILENCE_MS ? (step.metres * SECOND) / ms : speed) >= WALKING_MPS;
      const point = { lat: fix.lat, lng: fix.lng, t: fix.t, kmh: moving ? speed * KMH_PER_MPS : 0 };

      startedAt ??= fix.t;
      durationMs += ms;
      if (moving) movingMs += ms;
      // A speed has to hold for two fixes to be the top one.
      topKmh = Math.max(topKmh, Math.min(point.kmh, latest?.kmh ?? 0));
      latest = point;

      const anchor = line.at(-1);
      if (!anchor) return extend(point, 0);
      const gone = anchor.t === previous.t ? step.metres : metresBetween(anchor, fix);
      if (moving ? gone >= MOVING_STEP_M : gone >= STANDING_STEP_M && hasLeft(anchor, recent))
        extend(point, gone);
    },
    cut() {
      const anchor = line.at(-1);
      if (anchor && latest && latest !== anchor && latest.kmh > 0)
        extend(latest, metresBetween(anchor, latest));
      line = [];
      recent = [];
    },
    read: () => ({
      distanceKm: Math.round(metres) / 1000,
      durationS: Math.round(durationMs / SECOND),
      movingS: Math.round(movingMs / SECOND),
      averageKmh: movingMs && Math.round(Math.min(topKmh, metres / 1000 / (movingMs / HOUR))),
      topKmh: Math.round(topKmh),
      startedAt: startedAt ?? 0,
      endedAt: latest?.t ?? 0,
      latest,
      lines,
    }),
  };
}

/** An odometer that has measured these segments. Usable fixes continue the last one, each at a fixed cost. */
export function odometerAfter(segments: readonly (readonly Fix[])[]): Odometer {
  const sum = summing();
  const cleaning = withoutJumps(withoutSpikes(sum));
  for (const segment of segments) {
    cleaning.cut();
    inOrder(segment).forEach(fix => cleaning.add(fix));
  }
  return { ...cleaning, read: () => sum.read() };
}

/** A segment runs from a start or resume to a pause or stop, and holds its fixes as they arrived. */
export function measureRide(segments: readonly (readonly Fix[])[]): RideMeasure {
  const odometer = odometerAfter(segments);
  odometer.cut();
  return odometer.read();
}
