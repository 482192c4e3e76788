import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { yuan } from '../../../domain/core/figures';
import { isOverdue, type ActionOf } from '../../../domain/core/stateTable';
import {
  GEAR_ORDER_TABLE,
  gearOrderSchema,
  isCounterfeit,
  orderTitle,
  refundDue,
  withReturning,
  type GearOrder,
} from '../../../domain/shop/order';
import type { Server } from '../core/server';
import { stepWithin, type Process, type Within } from '../core/steps';
import { parseDoc } from '../core/store';
import { oweWithin, type Debt } from '../payments/ledger';
import type { Payable } from '../payments/payable';
import { settleOrder } from '../payments/settling';
import { restock } from './stock';

export const orderRef = ({ db }: Server, id: string): DocumentReference =>
  db.doc(`gearOrders/${id}`);

export const ordersOf = ({ db }: Server, uid: string): Query =>
  db.collection('gearOrders').where('userId', '==', uid);

export async function readOrder(server: Server, id: string): Promise<GearOrder> {
  return parseDoc(await orderRef(server, id).get(), gearOrderSchema);
}

export async function orderWithin({ server, transaction }: Within, id: string): Promise<GearOrder> {
  return parseDoc(await transaction.get(orderRef(server, id)), gearOrderSchema);
}

export function oweBuyer(
  within: Within,
  { id, chargeId }: GearOrder,
  debt: Pick<Debt, 'type' | 'amount'> & { occasion: string },
): void {
  if (chargeId !== null && debt.amount > 0)
    oweWithin(within, { kind: 'gear', orderId: id, chargeId, ...debt });
}

async function follow(
  within: Within,
  order: GearOrder,
  action: ActionOf<GearOrder>,
): Promise<Partial<GearOrder>> {
  const { items, version } = order;
  if (action === 'giveUp' || action === 'expire' || action === 'cancel') {
    // A parcel that was lost on its way is not on the shelf.
    if (!order.timeline.some(entry => entry.action === 'ship')) await restock(within, items);
    oweBuyer(within, order, { type: 'refund', amount: order.total, occasion: 'cancel' });
  }
  if (action === 'refund') {
    await restock(
      within,
      items.filter(item => !isCounterfeit(item)).map(item => ({ ...item, qty: item.returning })),
    );
    oweBuyer(within, order, {
      type: 'refund',
      amount: refundDue(order),
      occasion: `return-${version}`,
    });
    return {
      items: items.map(item => ({
        ...item,
        returning: 0,
        returned: item.returned + item.returning,
      })),
    };
  }
  if (action === 'keep' || action === 'refuse') return withReturning(order, []);
  return action === 'confirm' || action === 'deliver' ? { deliveredAt: order.enteredAt } : {};
}

export const orderProcess: Process<GearOrder> = {
  collection: 'gearOrders',
  schema: gearOrderSchema,
  table: GEAR_ORDER_TABLE,
  describe: order => ({
    title: orderTitle(order),
    link: `/orders/${order.id}`,
    values: {
      amount: yuan(order.total),
      shipment: order.shipment ? `${order.shipment.carrier} ${order.shipment.trackingNumber}` : '',
    },
  }),
  tells: {
    pay: ['gearPaid', 'buyer'],
    expire: ['gearExpired', 'buyer'],
    payLate: ['gearRefunded', 'buyer'],
    cancel: ['gearCancelled', 'buyer'],
    ship: ['gearShipped', 'buyer'],
    retrack: ['gearShipped', 'buyer'],
    deliver: ['gearDelivered', 'buyer'],
    refund: ['returnRefunded', 'buyer'],
    refuse: ['returnRefused', 'buyer'],
  },
  audits: {
    cancel: 'shop.audit.cancelled',
    ship: 'shop.audit.shipped',
    retrack: 'shop.audit.retracked',
    deliver: 'shop.audit.delivered',
    refund: 'shop.audit.refunded',
    refuse: 'shop.audit.refused',
  },
  effects: (within, order, { action }) => follow(within, order, action),
  afterwards: settleOrder,
};

export const gearPayable: Payable = {
  kind: 'gear',
  async bill(server, id) {
    const order = await readOrder(server, id);
    return {
      payerId: order.userId,
      amount: order.total,
      description: orderTitle(order).zh,
      expiresAt: order.status === 'pending' ? order.dueAt : null,
    };
  },
  async receive(within, id, chargeId) {
    const step = (
      order: GearOrder,
      action: ActionOf<GearOrder>,
      fields?: Partial<GearOrder>,
    ): Promise<GearOrder> =>
      stepWithin(within, orderProcess, order, { action, by: 'system', fields });
    const found = await orderWithin(within, id);
    const order = isOverdue(found, within.server.now()) ? await step(found, 'expire') : found;
    if (order.status === 'cancelled') await step(order, 'payLate');
    if (order.status === 'pending') await step(order, 'pay', { chargeId });
    return order.status === 'pending';
  },
};
