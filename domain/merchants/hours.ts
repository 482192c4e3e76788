import { range } from 'es-toolkit/math/range';
import { z } from 'zod';
import { dayOf, HOUR, startOfDay } from '../core/time';
import { because } from '../input/fields';

/** Monday is 1. */
export const WEEKDAYS = range(1, 8);

/** Every half hour from `00:00` to `24:00`. */
export const CLOCK_TIMES = range(49).map(
  half => `${String(Math.floor(half / 2)).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
);

export const hoursSchema = z
  .object({
    days: z
      .array(z.literal(WEEKDAYS))
      .overwrite(days => WEEKDAYS.filter(day => days.includes(day)))
      .min(1),
    opens: z.literal(CLOCK_TIMES),
    closes: z.literal(CLOCK_TIMES),
  })
  .refine(hours => hours.closes > hours.opens, because('closesBeforeOpening', {}, 'closes'));
export type Hours = z.infer<typeof hoursSchema>;

/** When the doors open and close on a Shanghai day, or null on a day off. */
export function openingOn(hours: Hours, day: string): { start: number; end: number } | null {
  if (!hours.days.includes(new Date(day).getUTCDay() || 7)) return null;
  const at = (time: string): number => startOfDay(day) + (CLOCK_TIMES.indexOf(time) * HOUR) / 2;
  return { start: at(hours.opens), end: at(hours.closes) };
}

export function isOpenAt(hours: Hours, now: number): boolean {
  const today = openingOn(hours, dayOf(now));
  return today !== null && now >= today.start && now < today.end;
}
