import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { stepRequestSchema, trackedFields, type StateTable, type Step } from '../core/stateTable';
import { DAY, MINUTE } from '../core/time';

const HOLD_MS = 15 * MINUTE;
/** How often one buyer may order one bike. */
export const HOLDS_PER_BIKE = { max: 2, perMs: DAY };
const HANDOVER_MS = 7 * DAY;
export const INSPECTION_MS = 7 * DAY;
export const REMINDER_LEAD_MS = 2 * DAY;

export const escrowOrderSchema = z.object({
  ...trackedFields(
    ['awaiting_payment', 'paid', 'handed_over', 'completed', 'disputed', 'refunded', 'cancelled'],
    [
      'order',
      'pay',
      'giveUp',
      'expire',
      'payLate',
      'cancel',
      'lapse',
      'ship',
      'handOver',
      'confirm',
      'autoRelease',
      'dispute',
      'respond',
      'release',
      'refund',
    ],
    ['seller', 'buyer'],
  ),
  listingId: idSchema,
  title: bilingualSchema,
  photoUrl: z.string().nullable(),
  /** Null once that account is deleted. */
  buyerId: idSchema.nullable(),
  sellerId: idSchema.nullable(),
  partyIds: z.array(idSchema),
  threadId: idSchema,
  amount: z.int(),
  chargeId: z.string().nullable(),
  paidAt: timeSchema.nullable(),
  handedOverAt: timeSchema.nullable(),
  remindAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type EscrowOrder = z.infer<typeof escrowOrderSchema>;

export function holdsMoney({ status }: EscrowOrder): boolean {
  return status === 'paid' || status === 'handed_over' || status === 'disputed';
}

export function escrowLink(id: string): string {
  return `/trades/${id}`;
}

const after =
  (ms: number) =>
  (order: EscrowOrder): number =>
    order.enteredAt + ms;

/** The side that did not open a dispute gives its account once. */
const response = (side: 'buyer' | 'seller'): Step<EscrowOrder> => ({
  from: ['disputed'],
  action: 'respond',
  who: [side],
  to: 'disputed',
  needs: 'evidence',
  when: order =>
    !order.timeline.some(
      ({ action, by }) => by === side && (action === 'dispute' || action === 'respond'),
    ),
});

export const ESCROW_TABLE: StateTable<EscrowOrder> = {
  parties: order => [
    ['seller', order.sellerId],
    ['buyer', order.buyerId],
  ],
  steps: [
    { from: ['awaiting_payment'], action: 'pay', who: ['system'], to: 'paid' },
    { from: ['awaiting_payment'], action: 'giveUp', who: ['buyer', 'system'], to: 'cancelled' },
    {
      from: ['awaiting_payment'],
      action: 'expire',
      who: ['system'],
      to: 'cancelled',
      deadline: after(HOLD_MS),
    },
    { from: ['awaiting_payment', 'cancelled'], action: 'payLate', who: ['system'], to: 'refunded' },
    { from: ['paid'], action: 'cancel', who: ['buyer', 'seller'], to: 'refunded', needs: 'reason' },
    { from: ['paid'], action: 'cancel', who: ['system'], to: 'refunded' },
    {
      from: ['paid'],
      action: 'lapse',
      who: ['system'],
      to: 'refunded',
      deadline: after(HANDOVER_MS),
    },
    { from: ['paid'], action: 'ship', who: ['seller'], to: 'handed_over', needs: 'reason' },
    { from: ['paid'], action: 'handOver', who: ['seller'], to: 'handed_over' },
    { from: ['handed_over'], action: 'confirm', who: ['buyer'], to: 'completed' },
    {
      from: ['handed_over'],
      action: 'autoRelease',
      who: ['system'],
      to: 'completed',
      deadline: after(INSPECTION_MS),
    },
    {
      from: ['paid', 'handed_over'],
      action: 'dispute',
      who: ['buyer', 'seller'],
      to: 'disputed',
      needs: 'evidence',
    },
    response('buyer'),
    response('seller'),
    { from: ['disputed'], action: 'refund', who: ['staff'], to: 'refunded', needs: 'reason' },
    { from: ['disputed'], action: 'release', who: ['staff'], to: 'completed', needs: 'reason' },
  ],
};

/** Holds a bike at the price that the buyer saw. If they already hold it, it gives that order. */
export const startEscrow = contract({
  name: 'market.startOrder',
  access: 'verified',
  input: z.object({ id: idSchema, listingId: idSchema, price: z.int() }),
  result: z.object({ orderId: idSchema }),
  limit: { max: 20, perMs: DAY },
});

export const stepEscrow = contract({
  name: 'market.stepOrder',
  access: 'rider',
  input: stepRequestSchema,
  result: z.void(),
});

/** Gives the caller's one thread with the seller about a listing. */
export const chatWithSeller = contract({
  name: 'market.chat',
  access: 'verified',
  input: z.object({ listingId: idSchema }),
  result: z.object({ threadId: idSchema }),
  limit: { max: 200, perMs: DAY },
});
