import {
  chatWithSeller,
  escrowOrderSchema,
  startEscrow,
  type EscrowOrder,
} from '../../../domain/market/escrow';
import type { Listing } from '../../../domain/market/listing';
import { call } from '../firebase/call';
import { requiredDocFeed, type Feed } from '../firebase/listen';
import { readIfAllowed, readPage, type Cursor, type Page, type Selection } from '../firebase/read';

const ORDERS = { from: 'escrowOrders', schema: escrowOrderSchema };

export const DISPUTES: Selection<EscrowOrder> = {
  ...ORDERS,
  where: [['status', '==', 'disputed']],
  orderBy: [['enteredAt', 'asc']],
};

export function readTrades(uid: string, after: Cursor | null): Promise<Page<EscrowOrder>> {
  return readPage(
    { ...ORDERS, where: [['partyIds', 'array-contains', uid]], orderBy: [['createdAt', 'desc']] },
    after,
  );
}

export function tradeFeed(id: string): Feed<EscrowOrder> {
  return requiredDocFeed(`escrowOrders/${id}`, escrowOrderSchema);
}

export async function isPartyTo(orderId: string, uid: string): Promise<boolean> {
  return (
    (await readIfAllowed(`escrowOrders/${orderId}`, escrowOrderSchema))?.partyIds.includes(uid) ??
    false
  );
}

export async function placeOrder(id: string, { id: listingId, price }: Listing): Promise<string> {
  return (await call(startEscrow, { id, listingId, price })).orderId;
}

export async function threadAbout(listingId: string): Promise<string> {
  return (await call(chatWithSeller, { listingId })).threadId;
}
