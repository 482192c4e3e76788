import { Refusal } from '../../../domain/core/errors';
import { chatWithSeller } from '../../../domain/market/escrow';
import { isPublic, listingLink, listingSchema, type Listing } from '../../../domain/market/listing';
import { openThread, type NewThread } from '../chat/threads';
import { handle } from '../core/calls';
import { fingerprint } from '../core/limits';
import type { Server } from '../core/server';
import { parseDoc } from '../core/store';
import { listingRef } from './listings';

/** The one thread of a buyer and a listing, before and during an order. */
export function tradeThread(server: Server, listing: Listing, buyerId: string): NewThread {
  return {
    id: fingerprint(server, 'listing', listing.id, buyerId),
    memberIds: [buyerId, listing.sellerId],
    title: listing.title,
    photoUrl: listing.photoUrls[0] ?? null,
    link: listingLink(listing.id),
    cautions: true,
  };
}

export const chatWithSellerHandler = handle(
  chatWithSeller,
  async (server, { listingId }, { uid }) => {
    const listing = parseDoc(await listingRef(server, listingId).get(), listingSchema);
    if (listing.sellerId === uid) throw new Refusal('ownListing');
    if (!isPublic(listing)) throw new Refusal('notFound');
    const thread = tradeThread(server, listing, uid);
    await openThread(server, thread);
    return { threadId: thread.id };
  },
);
