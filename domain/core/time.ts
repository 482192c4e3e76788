export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// China has one time zone and no daylight saving, so a fixed offset is exact.
const SHANGHAI_OFFSET = 8 * HOUR;

/** The Shanghai calendar day of a moment, as `2027-01-08`. */
export function dayOf(ms: number): string {
  return new Date(ms + SHANGHAI_OFFSET).toISOString().slice(0, 10);
}

/** The moment at which a Shanghai day begins. */
export function startOfDay(day: string): number {
  return Date.parse(`${day}T00:00:00Z`) - SHANGHAI_OFFSET;
}

export function addDays(day: string, days: number): string {
  return dayOf(startOfDay(day) + days * DAY);
}
