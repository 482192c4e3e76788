import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import {
  groundsSchema,
  stepRequestSchema,
  trackedFields,
  type StateTable,
} from '../core/stateTable';
import { lineSchema, totalOf, type Line } from './cart';

const COUNTERFEIT_MULTIPLE = 3;

export const claimSchema = z.object({
  ...trackedFields(
    ['open', 'confirmed', 'rejected'],
    ['claim', 'uphold', 'reject', 'appeal'],
    ['buyer'],
  ),
  /** Null once that account is deleted. */
  userId: idSchema.nullable(),
  orderId: idSchema,
  /** The item's position in its order. */
  position: z.int(),
  item: lineSchema,
});
export type Claim = z.infer<typeof claimSchema>;

/** An item has one claim, so it can be paid for only once. */
export function claimIdOf(orderId: string, position: number): string {
  return `${orderId}_${position}`;
}

export function orderIdOf(claimId: string): string {
  return claimId.slice(0, claimId.lastIndexOf('_'));
}

/** All that the buyer of a counterfeit gets, refunds included. */
export function awardFor(item: Line): number {
  return COUNTERFEIT_MULTIPLE * totalOf([item]);
}

export const CLAIM_TABLE: StateTable<Claim> = {
  parties: claim => [['buyer', claim.userId]],
  steps: [
    { from: ['open'], action: 'reject', who: ['staff'], to: 'rejected', needs: 'reason' },
    { from: ['open'], action: 'uphold', who: ['staff'], to: 'confirmed' },
    {
      from: ['rejected'],
      action: 'appeal',
      who: ['buyer'],
      to: 'open',
      needs: 'evidence',
      when: claim => !claim.timeline.some(({ action }) => action === 'appeal'),
    },
  ],
};

export const evidenceSchema = groundsSchema.extend({
  photoUrls: groundsSchema.shape.photoUrls.min(1),
});

export const fileClaim = contract({
  name: 'shop.fileClaim',
  access: 'rider',
  input: evidenceSchema.extend({ orderId: idSchema, position: z.int().min(0) }),
  result: z.void(),
});

export const stepClaim = contract({
  name: 'shop.stepClaim',
  access: 'rider',
  input: stepRequestSchema,
  result: z.void(),
});
