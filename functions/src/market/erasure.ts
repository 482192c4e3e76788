import type { Query } from 'firebase-admin/firestore';
import { preferencesSchema } from '../../../domain/accounts/profile';
import { Refusal } from '../../../domain/core/errors';
import { yuan } from '../../../domain/core/figures';
import { escrowOrderSchema, holdsMoney, type EscrowOrder } from '../../../domain/market/escrow';
import type { Server } from '../core/server';
import {
  changeTracked,
  stepWithin,
  storedTracked,
  withoutWordsOf,
  type Within,
} from '../core/steps';
import { parseDoc, parseIfPresent } from '../core/store';
import { deleteAll, forEachDoc, pagesOf } from '../core/walk';
import { keepAccountFor } from '../payments/payoutAccounts';
import { escrowProcess } from './escrow';

const ordersOf = ({ db }: Server, uid: string): Query =>
  db.collection('escrowOrders').where('partyIds', 'array-contains', uid);

export async function checkNoMoneyHeld(server: Server, uid: string): Promise<void> {
  for await (const page of pagesOf(ordersOf(server, uid))) {
    const order = page.map(doc => parseDoc(doc, escrowOrderSchema)).find(holdsMoney);
    if (!order) continue;
    const preferences = parseIfPresent(
      await server.db.doc(`preferences/${uid}`).get(),
      preferencesSchema,
    );
    throw new Refusal('tradeInFlight', {
      title: order.title[preferences?.language ?? 'zh'],
      amount: yuan(order.amount),
    });
  }
}

async function callOff(within: Within, order: EscrowOrder): Promise<void> {
  if (order.status !== 'awaiting_payment' && order.status !== 'paid') return;
  await stepWithin(within, escrowProcess, order, {
    action: order.status === 'paid' ? 'cancel' : 'giveUp',
    by: 'system',
  });
}

async function anonymise(within: Within, order: EscrowOrder, uid: string): Promise<void> {
  const sold = order.sellerId === uid;
  if (sold && holdsMoney(order))
    await keepAccountFor(within, { kind: 'escrow', orderId: order.id }, uid);
  if (!sold && order.buyerId !== uid) return;
  const anonymous: EscrowOrder = {
    ...withoutWordsOf(order, sold ? 'seller' : 'buyer'),
    ...(sold ? { sellerId: null, photoUrl: null } : { buyerId: null }),
    partyIds: order.partyIds.filter(other => other !== uid),
  };
  within.transaction.update(
    within.server.db.doc(`escrowOrders/${order.id}`),
    storedTracked(anonymous),
  );
}

/**
 * An Auth user can be deleted with money in flight. An order whose bike has not changed hands is
 * then called off, and any other runs to its end without them.
 */
export async function eraseTrades(server: Server, uid: string): Promise<void> {
  const { db } = server;
  // Listings go first, so that no new order can begin.
  await deleteAll(db.collection('listings').where('sellerId', '==', uid));
  await forEachDoc(ordersOf(server, uid), async ({ id }) => {
    await changeTracked(server, escrowProcess, id, callOff);
    await changeTracked(server, escrowProcess, id, (within, order) =>
      anonymise(within, order, uid),
    );
  });
  await deleteAll(db.collection('savedSearches').where('userId', '==', uid));
  await db.doc(`holds/${uid}`).delete();
}
