import type { WriteBatch } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import { isOverdue, opened } from '../../../domain/core/stateTable';
import {
  ESCROW_TABLE,
  escrowOrderSchema,
  HOLDS_PER_BIKE,
  startEscrow,
  type EscrowOrder,
} from '../../../domain/market/escrow';
import { isHeld, listingSchema, type Listing } from '../../../domain/market/listing';
import { openThread } from '../chat/threads';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { storedTracked } from '../core/steps';
import { amend, parseDoc } from '../core/store';
import { gatewayOf } from '../payments/payable';
import { listingRef } from './listings';
import { tradeThread } from './threads';

async function recentOrders(server: Server, buyerId: string): Promise<EscrowOrder[]> {
  const since = new Date(server.now() - HOLDS_PER_BIKE.perMs);
  const { docs } = await server.db
    .collection('escrowOrders')
    .where('buyerId', '==', buyerId)
    .where('createdAt', '>', since)
    .get();
  return docs.map(doc => parseDoc(doc, escrowOrderSchema));
}

async function checkForSale(
  server: Server,
  listing: Listing,
  buyerId: string,
  price: number,
): Promise<void> {
  if (listing.sellerId === buyerId) throw new Refusal('ownListing');
  if (listing.status !== 'live') throw new Refusal('listingUnavailable');
  if (isHeld(listing, server.now())) throw new Refusal('listingHeld');
  if (listing.price !== price) throw new Refusal('listingPriceChanged');
  const seller = await server.db.doc(`accounts/${listing.sellerId}`).get();
  if (seller.get('status') !== 'active') throw new Refusal('listingUnavailable');
}

function addOrder(
  server: Server,
  batch: WriteBatch,
  listing: Listing,
  { id, buyerId }: { id: string; buyerId: string },
): EscrowOrder {
  const at = server.now();
  const order = opened(
    ESCROW_TABLE,
    { action: 'order', by: 'buyer', at },
    {
      id,
      status: 'awaiting_payment',
      listingId: listing.id,
      title: listing.title,
      photoUrl: listing.photoUrls[0] ?? null,
      buyerId,
      sellerId: listing.sellerId,
      partyIds: [buyerId, listing.sellerId],
      threadId: tradeThread(server, listing, buyerId).id,
      amount: listing.price,
      chargeId: null,
      paidAt: null,
      handedOverAt: null,
      remindAt: null,
      createdAt: at,
    },
  );
  batch.create(server.db.doc(`escrowOrders/${id}`), storedTracked(order));
  return order;
}

/**
 * Many buyers want one listing, and one buyer may try many, so the order commits only if neither
 * the listing nor the buyer's `holds` document has changed since they were read.
 */
export const startEscrowHandler = handle(
  startEscrow,
  async (server, { id, listingId, price }, { uid }) => {
    gatewayOf(server);
    const { db } = server;
    let orderId = id;
    const snapshot = await amend(listingRef(server, listingId), async (current, batch) => {
      const listing = parseDoc(current, listingSchema);
      const hold = await db.doc(`holds/${uid}`).get();
      const [earlier, recent] = await Promise.all([
        db.doc(`escrowOrders/${id}`).get(),
        recentOrders(server, uid),
      ]);
      if (earlier.exists) {
        if (earlier.get('buyerId') !== uid || earlier.get('listingId') !== listingId)
          throw new Refusal('notAllowed');
        return null;
      }
      const unpaid = recent.find(
        order => order.status === 'awaiting_payment' && !isOverdue(order, server.now()),
      );
      if (unpaid) {
        if (unpaid.listingId !== listingId) throw new Refusal('holdElsewhere');
        orderId = unpaid.id;
        return null;
      }
      await checkForSale(server, listing, uid, price);
      if (recent.filter(order => order.listingId === listingId).length >= HOLDS_PER_BIKE.max)
        throw new Refusal('holdsUsedUp');

      if (hold.exists) batch.update(hold.ref, { orderId }, { lastUpdateTime: hold.updateTime });
      else batch.create(hold.ref, { orderId });
      return { orderId, heldUntil: addOrder(server, batch, listing, { id, buyerId: uid }).dueAt };
    });
    await openThread(server, tradeThread(server, parseDoc(snapshot, listingSchema), uid));
    return { orderId };
  },
);
