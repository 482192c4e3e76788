import { MINUTE, SECOND } from '../core/time';
import { haversineKm, pointBetween, type Point } from '../places/geo';

export interface Fix extends Point {
  /** Milliseconds. */
  t: number;
  /** Metres a second. Phones also say 0 when they do not know. */
  speed: number | null;
  /** Metres. */
  accuracy: number | null;
}

export const MAX_SPEED_MPS = 200 / 3.6;
const WORST_ACCURACY_M = 50;
/** After a longer silence, one fix is not believed on its own. */
export const SILENCE_MS = 10 * SECOND;
const FIXES_TO_BELIEVE = 3;
const FIXES_TO_OVERRULE = 10;
/** In m/s²: more than tyres can give. */
const MAX_ACCELERATION = 12;

export function metresBetween(from: Point, to: Point): number {
  return haversineKm(from, to) * 1000;
}

export function isUsable({ lat, lng, t, accuracy }: Fix): boolean {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return onEarth && Number.isFinite(t) && (accuracy ?? 0) <= WORST_ACCURACY_M;
}

function canReach(from: Fix, to: Fix): boolean {
  return to.t > from.t && metresBetween(from, to) <= (MAX_SPEED_MPS * (to.t - from.t)) / SECOND;
}

/** Sorts fixes by time, without any whose clock ran far ahead of both fixes that arrived beside it. */
export function inOrder(arrived: readonly Fix[]): Fix[] {
  const ranAhead = ({ t }: Fix, index: number): boolean =>
    t - Math.max(arrived[index - 1]?.t ?? -Infinity, arrived[index + 1]?.t ?? t) > 5 * MINUTE;
  return arrived
    .filter((fix, index) => isUsable(fix) && !ranAhead(fix, index))
    .sort((a, b) => a.t - b.t);
}

/** One step in the cleaning of a track. Nothing joins the fixes on either side of a `cut`. */
export interface Stage {
  add(fix: Fix): void;
  cut(): void;
}

/**
 * Drops jumps over 200 km/h. The wrong end of a jump may be the earlier one, so doubted fixes
 * wait: if enough agree with each other, the track goes on from them and the jump is not counted.
 */
export function withoutJumps(next: Stage): Stage {
  let last: Fix | undefined;
  let doubted: Fix[] = [];

  const believe = (fixes: Fix[]): void => {
    fixes.forEach(fix => next.add(fix));
    last = fixes.at(-1);
    doubted = [];
  };
  const joinsUp = ([first]: Fix[]): boolean => !last || (!!first && canReach(last, first));

  return {
    add(fix) {
      const previous = doubted.at(-1);
      if ((last && fix.t <= last.t) || fix.t === previous?.t) return;
      if (last && fix.t - last.t <= SILENCE_MS && canReach(last, fix)) return believe([fix]);

      doubted = previous && canReach(previous, fix) ? [...doubted, fix] : [fix];
      if (doubted.length >= FIXES_TO_BELIEVE && joinsUp(doubted)) believe(doubted);
      else if (doubted.length >= FIXES_TO_OVERRULE) {
        next.cut();
        believe(doubted);
      }
    },
    cut() {
      const [first, second] = doubted;
      const isStray = !second && !(first && last && first.t - last.t <= 5 * MINUTE);
      if (!isStray && joinsUp(doubted)) believe(doubted);
      last = undefined;
      doubted = [];
      next.cut();
    },
  };
}

function isSpike(before: Fix, fix: Fix, after: Fix): boolean {
  const [since, until] = [(fix.t - before.t) / SECOND, (after.t - fix.t) / SECOND];
  const swerve = metresBetween(fix, pointBetween(before, after, since / (since + until)));
  return (2 * swerve) / (since * until) > MAX_ACCELERATION;
}

/** Drops a fix that no bike could have swerved to and back from. */
export function withoutSpikes(next: Stage): Stage {
  let before: Fix | undefined;
  let held: Fix | undefined;
  return {
    add(fix) {
      if (held && !(before && isSpike(before, held, fix))) {
        next.add(held);
        before = held;
      }
      held = fix;
    },
    cut() {
      if (held) next.add(held);
      before = held = undefined;
      next.cut();
    },
  };
}
