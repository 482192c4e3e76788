import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { HOUR, MINUTE } from '../core/time';
import type { Point } from '../places/geo';
import { thin } from '../places/lines';
import { SILENCE_MS, type Fix } from './fixes';
import type { RideMeasure } from './measure';

/** From a start or resume to a pause or stop. It has no end while it records. */
export const spanSchema = z.object({ from: z.number(), to: z.number().nullable() });
export type Span = z.infer<typeof spanSchema>;

export function isRunning(spans: readonly Span[]): boolean {
  return spans.at(-1)?.to === null;
}

export function pausedAt(spans: readonly Span[], now: number): Span[] {
  return spans.map(({ from, to }) => ({ from, to: to ?? Math.max(from, now) }));
}

export function resumedAt(spans: readonly Span[], now: number): Span[] {
  return isRunning(spans) ? [...spans] : [...spans, { from: now, to: null }];
}

export function elapsedMs(spans: readonly Span[], now: number): number {
  return sumBy(spans, ({ from, to }) => Math.max(0, (to ?? now) - from));
}

export function covers({ from, to }: Span, { t }: Fix): boolean {
  return t >= from && t <= (to ?? Infinity);
}

/** A fix belongs where its own time puts it, however late it arrived. */
export function segmentsOf(spans: readonly Span[], fixes: readonly Fix[]): Fix[][] {
  return spans.map(span => fixes.filter(fix => covers(span, fix)));
}

/**
 * A ride that was recording when the app died. A short break is ridden through like a tunnel, a
 * longer one is left out like a pause, and after an hour the ride waits for the rider.
 */
export function afterBreak(spans: Span[], lastFixAt: number, now: number): Span[] {
  const brokeAt = Math.max(lastFixAt, spans.at(-1)?.from ?? 0);
  if (!isRunning(spans) || now - brokeAt <= 5 * MINUTE) return spans;
  const paused = pausedAt(spans, brokeAt);
  return now - brokeAt <= HOUR ? resumedAt(paused, now) : paused;
}

export function signalOf(
  spans: readonly Span[],
  heardAt: number,
  now: number,
): 'good' | 'awaited' | 'lost' {
  const from = spans.at(-1)?.from ?? 0;
  if (now - Math.max(heardAt, from) > SILENCE_MS) return 'lost';
  return heardAt >= from ? 'good' : 'awaited';
}

const DETAILED_POINTS = 200;

/** What the live map draws, at a cost that does not grow: the latest stretch in full, and the rest roughly. */
export function liveView({ lines, latest }: RideMeasure): { lines: Point[][]; recent: Point[] } {
  return {
    lines: lines.map(line => [
      ...thin(line, DETAILED_POINTS, Math.max(0, line.length - DETAILED_POINTS)),
      ...line.slice(-DETAILED_POINTS),
    ]),
    recent: latest ? [...(lines.at(-1)?.slice(-DETAILED_POINTS) ?? []), latest] : [],
  };
}
