import { Refusal } from '../../../domain/core/errors';
import { yuan } from '../../../domain/core/figures';
import { opened } from '../../../domain/core/stateTable';
import { lineSchema } from '../../../domain/shop/cart';
import {
  awardFor,
  CLAIM_TABLE,
  claimIdOf,
  claimSchema,
  fileClaim,
  orderIdOf,
  stepClaim,
  type Claim,
} from '../../../domain/shop/claim';
import { compensatedOf, refundedOf, type GearOrder } from '../../../domain/shop/order';
import { handle } from '../core/calls';
import { changeTracked, storedTracked, takeStep, type Process, type Within } from '../core/steps';
import { claimUploads } from '../media/uploads';
import { settleOrder } from '../payments/settling';
import { orderProcess, orderRef, orderWithin, oweBuyer } from './orders';

/** Copies a claim's status to its item, and owes whatever the buyer is now due and has not had. */
function applyToOrder(within: Within, before: GearOrder, { position, status }: Claim): void {
  const items = before.items.map((item, at) =>
    at === position ? { ...item, claim: status } : item,
  );
  const after = { ...before, items };
  within.transaction.update(orderRef(within.server, before.id), { items });
  oweBuyer(within, after, {
    type: 'refund',
    amount: refundedOf(after) - refundedOf(before),
    occasion: `claim-${position}`,
  });
  oweBuyer(within, after, {
    type: 'compensation',
    amount: compensatedOf(after) - compensatedOf(before),
    occasion: `award-${position}`,
  });
}

export const claimProcess: Process<Claim> = {
  collection: 'gearClaims',
  schema: claimSchema,
  table: CLAIM_TABLE,
  describe: ({ id, item }) => ({
    title: item.title,
    link: `/claims/${id}`,
    values: { amount: yuan(awardFor(item)) },
  }),
  tells: { uphold: ['claimConfirmed', 'buyer'], reject: ['claimRejected', 'buyer'] },
  audits: { uphold: 'shop.audit.upheld', reject: 'shop.audit.rejected' },
  async effects(within, claim) {
    applyToOrder(within, await orderWithin(within, claim.orderId), claim);
    return {};
  },
  afterwards: (server, id) => settleOrder(server, orderIdOf(id)),
};

export const claimHandlers = [
  handle(fileClaim, async (server, { orderId, position, ...evidence }, { uid }) => {
    await claimUploads(server, evidence.photoUrls, { ownerId: uid, visibility: 'private' });
    await changeTracked(server, orderProcess, orderId, async (within, order) => {
      const id = claimIdOf(orderId, position);
      const ref = server.db.doc(`gearClaims/${id}`);
      const item = order.items[position];
      if (order.userId !== uid) throw new Refusal('notAllowed');
      if (!item) throw new Refusal('notFound');
      if (order.deliveredAt === null) throw new Refusal('notDelivered');
      if ((await within.transaction.get(ref)).exists) return;

      const claim = opened(
        CLAIM_TABLE,
        { action: 'claim', by: 'buyer', at: server.now() },
        { id, status: 'open', userId: uid, orderId, position, item: lineSchema.parse(item) },
      );
      const timeline = claim.timeline.map(entry => ({ ...entry, ...evidence }));
      within.transaction.create(ref, storedTracked({ ...claim, timeline }));
      applyToOrder(within, order, claim);
    });
  }),

  handle(stepClaim, (server, request, caller) => takeStep(server, claimProcess, request, caller)),
];
