import { yuan } from '../../../domain/core/figures';
import { isOverdue, type ActionOf } from '../../../domain/core/stateTable';
import {
  ESCROW_TABLE,
  escrowLink,
  escrowOrderSchema,
  INSPECTION_MS,
  REMINDER_LEAD_MS,
  type EscrowOrder,
} from '../../../domain/market/escrow';
import { listingSchema, type Listing } from '../../../domain/market/listing';
import type { Server } from '../core/server';
import { stepWithin, type Process, type Within } from '../core/steps';
import { amend, parseDoc, parseIfPresent } from '../core/store';
import { forEachDoc } from '../core/walk';
import { notifyWithin } from '../inbox/notify';
import { oweWithin } from '../payments/ledger';
import type { Payable } from '../payments/payable';
import { keptAccountRef } from '../payments/payoutAccounts';
import { settleOrder } from '../payments/settling';
import { listingProcess, listingRef } from './listings';

/** What each step of an order does to its listing. `unhold` leaves it live. */
const LISTING_FOLLOWS: Partial<Record<ActionOf<EscrowOrder>, ActionOf<Listing> | 'unhold'>> = {
  giveUp: 'unhold',
  expire: 'unhold',
  payLate: 'unhold',
  pay: 'reserve',
  cancel: 'reopen',
  lapse: 'reopen',
  confirm: 'sell',
  autoRelease: 'sell',
  release: 'sell',
  refund: 'takeBack',
};

async function moveListing(
  within: Within,
  order: EscrowOrder,
  after: ActionOf<EscrowOrder>,
): Promise<void> {
  const action = LISTING_FOLLOWS[after];
  if (!action) return;
  const ref = listingRef(within.server, order.listingId);
  const listing = parseIfPresent(await within.transaction.get(ref), listingSchema);
  // Once a hold has run out, the bike may be another buyer's. A deleted seller's listing is gone.
  if (listing?.orderId !== order.id) return;
  const fields = {
    heldUntil: null,
    orderId: action === 'reserve' || action === 'sell' ? order.id : null,
  };
  if (action === 'unhold') within.transaction.update(ref, fields);
  else await stepWithin(within, listingProcess, listing, { action, by: 'system', fields });
}

/** A release and a refund are the same occasion, so the ledger takes only one of them. */
function closeAccount(
  within: Within,
  { id, status, amount, chargeId, sellerId }: EscrowOrder,
): void {
  if (chargeId === null) return;
  const debt = { kind: 'escrow', orderId: id, occasion: 'close', amount, chargeId } as const;
  if (status === 'completed') oweWithin(within, { ...debt, type: 'release', payeeId: sellerId });
  if (status === 'refunded') {
    oweWithin(within, { ...debt, type: 'refund' });
    within.transaction.delete(keptAccountRef(within.server, debt));
  }
}

export const escrowProcess: Process<EscrowOrder> = {
  collection: 'escrowOrders',
  schema: escrowOrderSchema,
  table: ESCROW_TABLE,
  describe: ({ id, title, amount }) => ({
    title,
    link: escrowLink(id),
    values: { amount: yuan(amount) },
  }),
  tells: {
    pay: ['escrowPaid', 'seller'],
    expire: ['escrowExpired', 'buyer'],
    payLate: ['escrowPaidLate', 'buyer'],
    cancel: ['escrowCancelled', 'buyer', 'seller'],
    lapse: ['escrowCancelled', 'buyer', 'seller'],
    ship: ['escrowHandedOver', 'buyer'],
    handOver: ['escrowHandedOver', 'buyer'],
    confirm: ['escrowReleased', 'seller'],
    autoRelease: ['escrowReleased', 'buyer', 'seller'],
    dispute: ['escrowDisputed', 'buyer', 'seller'],
    release: ['disputeReleased', 'buyer', 'seller'],
    refund: ['disputeRefunded', 'buyer', 'seller'],
  },
  audits: { release: 'market.audit.released', refund: 'market.audit.refunded' },
  async effects(within, order, { action, at }) {
    await moveListing(within, order, action);
    closeAccount(within, order);
    return order.status === 'handed_over'
      ? { handedOverAt: at, remindAt: at + INSPECTION_MS - REMINDER_LEAD_MS }
      : { remindAt: null };
  },
  afterwards: settleOrder,
};

export const escrowPayable: Payable = {
  kind: 'escrow',
  async bill({ db }, id) {
    const order = parseDoc(await db.doc(`escrowOrders/${id}`).get(), escrowOrderSchema);
    return {
      payerId: order.buyerId,
      amount: order.amount,
      description: order.title.zh,
      expiresAt: order.status === 'awaiting_payment' ? order.dueAt : null,
    };
  },
  async receive(within, id, chargeId) {
    const { server, transaction } = within;
    const order = parseDoc(
      await transaction.get(server.db.doc(`escrowOrders/${id}`)),
      escrowOrderSchema,
    );
    if (order.status !== 'awaiting_payment' && order.status !== 'cancelled') return false;
    const paidAt = server.now();
    const inTime = order.status === 'awaiting_payment' && !isOverdue(order, paidAt);
    // The listing has the last word: another server's clock may have let the next buyer in.
    const taken =
      inTime && (await transaction.get(listingRef(server, order.listingId))).get('orderId') === id;
    await stepWithin(
      within,
      escrowProcess,
      order,
      taken
        ? { action: 'pay', by: 'system', fields: { chargeId, paidAt } }
        : { action: 'payLate', by: 'system' },
    );
    return taken;
  },
};

export function remindBuyers(server: Server): Promise<void> {
  return forEachDoc(
    server.db.collection('escrowOrders').where('remindAt', '<=', new Date(server.now())),
    ({ ref }) =>
      amend(ref, (current, batch) => {
        const order = parseDoc(current, escrowOrderSchema);
        const { title, link, values } = escrowProcess.describe(order);
        if (order.buyerId && order.remindAt !== null && !isOverdue(order, server.now()))
          notifyWithin(batch, server, {
            userId: order.buyerId,
            key: 'escrowReminder',
            link,
            about: order.id,
            values: { title, ...values },
          });
        return { remindAt: null };
      }),
  );
}
