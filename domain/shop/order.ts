import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import type { Bilingual } from '../core/language';
import { trackedFields, type StateTable } from '../core/stateTable';
import { DAY, MINUTE } from '../core/time';
import { destinationSchema } from './address';
import { lineSchema, totalOf } from './cart';
import { awardFor, claimSchema } from './claim';

const PAYMENT_MS = 15 * MINUTE;
const RETURN_MS = 7 * DAY;

const itemSchema = lineSchema.extend({
  /** Units in the return that is under way. */
  returning: z.int(),
  returned: z.int(),
  claim: claimSchema.shape.status.nullable(),
});
export type OrderItem = z.infer<typeof itemSchema>;

export const gearOrderSchema = z.object({
  ...trackedFields(
    ['pending', 'paid', 'shipped', 'delivered', 'return_requested', 'returned', 'cancelled'],
    [
      'order',
      'pay',
      'giveUp',
      'expire',
      'payLate',
      'cancel',
      'ship',
      'retrack',
      'confirm',
      'deliver',
      'askReturn',
      'sendBack',
      'keep',
      'refuse',
      'refund',
    ],
    ['buyer'],
  ),
  /** Null, like the address and the shipment, once that account is deleted. */
  userId: idSchema.nullable(),
  address: destinationSchema.nullable(),
  shipment: z.object({ carrier: z.string(), trackingNumber: z.string() }).nullable(),
  items: z.array(itemSchema),
  total: z.int(),
  chargeId: z.string().nullable(),
  deliveredAt: timeSchema.nullable(),
  createdAt: timeSchema,
});
export type GearOrder = z.infer<typeof gearOrderSchema>;

export function orderTitle({ items }: GearOrder): Bilingual {
  const { zh = '', en = '' } = items[0]?.title ?? {};
  return items.length > 1
    ? { zh: `${zh} 等 ${items.length} 款`, en: `${en} and ${items.length - 1} more` }
    : { zh, en };
}

export const isCounterfeit = (item: OrderItem): boolean => item.claim === 'confirmed';

/** How much of what was paid for the order has been given back. */
export function refundedOf({ status, chargeId, total, items }: GearOrder): number {
  if (status === 'cancelled') return chargeId === null ? 0 : total;
  return sumBy(items, item => item.price * (isCounterfeit(item) ? item.qty : item.returned));
}

/** What Hairpin has paid on top of refunds. */
export function compensatedOf({ items }: GearOrder): number {
  return sumBy(items.filter(isCounterfeit), item => awardFor(item) - totalOf([item]));
}

/** What the return that is under way will refund. A counterfeit is refunded already. */
export function refundDue({ items }: Pick<GearOrder, 'items'>): number {
  return sumBy(items, item => (isCounterfeit(item) ? 0 : item.price * item.returning));
}

export function returnable(item: OrderItem): number {
  return isCounterfeit(item) ? 0 : item.qty - item.returned;
}

export function withReturning(
  { items }: GearOrder,
  quantities: readonly number[],
): Pick<GearOrder, 'items'> {
  return {
    items: items.map((item, position) => ({ ...item, returning: quantities[position] ?? 0 })),
  };
}

/** The first moment at which a return is refused. */
export function returnsCloseAt({ deliveredAt }: GearOrder): number {
  return (deliveredAt ?? Infinity) + RETURN_MS;
}

export function mayReturn(order: GearOrder, now: number): boolean {
  return (
    order.status === 'delivered' &&
    now < returnsCloseAt(order) &&
    order.items.some(item => returnable(item) > 0)
  );
}

const keepsSome = ({ items }: GearOrder): boolean =>
  items.some(item => item.returned + item.returning < item.qty);

export const GEAR_ORDER_TABLE: StateTable<GearOrder> = {
  parties: order => [['buyer', order.userId]],
  steps: [
    { from: ['pending'], action: 'pay', who: ['system'], to: 'paid' },
    { from: ['pending'], action: 'giveUp', who: ['buyer', 'system'], to: 'cancelled' },
    {
      from: ['pending'],
      action: 'expire',
      who: ['system'],
      to: 'cancelled',
      deadline: order => order.createdAt + PAYMENT_MS,
    },
    { from: ['cancelled'], action: 'payLate', who: ['system'], to: 'cancelled' },
    { from: ['paid'], action: 'cancel', who: ['buyer', 'system'], to: 'cancelled' },
    {
      from: ['paid', 'shipped'],
      action: 'cancel',
      who: ['staff'],
      to: 'cancelled',
      needs: 'reason',
    },
    { from: ['paid'], action: 'ship', who: ['staff'], to: 'shipped' },
    { from: ['shipped'], action: 'retrack', who: ['staff'], to: 'shipped' },
    { from: ['shipped'], action: 'confirm', who: ['buyer'], to: 'delivered' },
    { from: ['shipped'], action: 'deliver', who: ['staff'], to: 'delivered' },
    {
      from: ['delivered'],
      action: 'askReturn',
      who: ['buyer'],
      to: 'return_requested',
      when: mayReturn,
    },
    { from: ['return_requested'], action: 'keep', who: ['buyer'], to: 'delivered' },
    {
      from: ['return_requested'],
      action: 'sendBack',
      who: ['buyer'],
      to: 'return_requested',
      needs: 'reason',
    },
    {
      from: ['return_requested'],
      action: 'refuse',
      who: ['staff'],
      to: 'delivered',
      needs: 'reason',
    },
    {
      from: ['return_requested'],
      action: 'refund',
      who: ['staff'],
      to: 'delivered',
      when: keepsSome,
    },
    {
      from: ['return_requested'],
      action: 'refund',
      who: ['staff'],
      to: 'returned',
      when: order => !keepsSome(order),
    },
  ],
};
