import { z } from 'zod';
import { decodeFixes, encodeFixes } from '../../../domain/rides/encoding';
import { RIDE_REFUSALS } from '../../../domain/rides/errors';
import type { Fix } from '../../../domain/rides/fixes';
import { spanSchema } from '../../../domain/rides/recording';
import { rideSummarySchema } from '../../../domain/rides/track';
import type { Shelf } from '../device/storage';

const recordingSchema = z.object({ id: z.string(), spans: z.array(spanSchema) });
export type Recording = z.infer<typeof recordingSchema>;

const unsentSchema = recordingSchema.extend({
  ...rideSummarySchema.shape,
  /** It has been sent with no answer, so the server may have it. */
  offered: z.boolean(),
  refusal: z.enum(RIDE_REFUSALS).nullable(),
});
export type UnsentRide = z.infer<typeof unsentSchema>;

/** One row, so that saving moves a ride from `current` to `unsent` in a single write. */
const logbookSchema = z.object({
  current: recordingSchema.nullable().default(null),
  unsent: z.array(unsentSchema).default([]),
});
export type Logbook = z.infer<typeof logbookSchema>;

export async function readLogbook(rows: Shelf): Promise<Logbook> {
  return logbookSchema.parse(JSON.parse((await rows.getItem('logbook')) ?? '{}'));
}

export function writeLogbook(rows: Shelf, { current, unsent }: Logbook): Promise<void> {
  return rows.setItem('logbook', JSON.stringify({ current, unsent }));
}

const FIXES_PER_ROW = 100;
const folderOf = (rideId: string): string => `fixes/${rideId}/`;

/** Rewrites only the last row. Fixes that a failed write left over go out with the next one. */
export type AppendFixes = (fixes: readonly Fix[]) => Promise<void>;

/** The fixes that the phone holds of a ride, as they arrived, and the way to add more. */
export async function openFixes(
  rows: Shelf,
  rideId: string,
): Promise<{ fixes: Fix[]; append: AppendFixes }> {
  const fixes: Fix[] = [];
  let row = 0;
  let tail: Fix[];
  for (; ; row++) {
    tail = decodeFixes((await rows.getItem(folderOf(rideId) + row)) ?? '');
    fixes.push(...tail);
    if (tail.length < FIXES_PER_ROW) break;
  }

  const append: AppendFixes = async more => {
    tail = tail.concat(more);
    while (tail.length > 0) {
      await rows.setItem(folderOf(rideId) + row, encodeFixes(tail.slice(0, FIXES_PER_ROW)));
      if (tail.length < FIXES_PER_ROW) return;
      tail = tail.slice(FIXES_PER_ROW);
      row++;
    }
  };
  return { fixes, append };
}

export function removeFixes(rows: Shelf, rideId: string): Promise<void> {
  return rows.removeWhere(name => name.startsWith(folderOf(rideId)));
}
