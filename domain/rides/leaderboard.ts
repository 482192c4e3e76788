import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { dayOf } from '../core/time';

export const BOARDS = ['month', 'all'] as const;
export type Board = (typeof BOARDS)[number];
export const BOARD_LENGTH = 100;

/** `all`, or the Shanghai month of a moment, as `2027-01`. */
export function periodOf(board: Board, at: number): string {
  return board === 'all' ? 'all' : dayOf(at).slice(0, 7);
}

/** What one rider rode in one period. */
export const rideTotalSchema = z.object({
  id: idSchema,
  userId: idSchema,
  km: z.number(),
  rides: z.number(),
  listed: z.boolean(),
});
export type RideTotal = z.infer<typeof rideTotalSchema>;

/** Ranks a board from its top. Equal distances share a rank. */
export function ranked<Total extends RideTotal>(
  totals: readonly Total[],
): (Total & { rank: number })[] {
  return totals.map(total => ({
    ...total,
    rank: totals.findIndex(({ km }) => km === total.km) + 1,
  }));
}

/** The rank is null for a rider who has opted out or has not ridden. */
const standingSchema = rideTotalSchema
  .pick({ km: true, rides: true, listed: true })
  .extend({ rank: z.number().nullable() });
const standingsSchema = z.object({ month: standingSchema, all: standingSchema });
export type Standings = z.infer<typeof standingsSchema>;

export const findStandings = contract({
  name: 'rides.standings',
  access: 'rider',
  input: z.object({}),
  result: standingsSchema,
});

export const setListed = contract({
  name: 'rides.setListed',
  access: 'rider',
  input: z.object({ listed: z.boolean() }),
  result: z.void(),
});
