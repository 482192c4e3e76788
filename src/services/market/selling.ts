import type { Listing } from '../../../domain/market/listing';
import { cutPrice, saveListing, type ListingContent } from '../../../domain/market/selling';
import { call } from '../firebase/call';
import { readPage, type Cursor, type Page, type Selection } from '../firebase/read';
import { LISTINGS } from './browsing';

export const LISTINGS_TO_REVIEW: Selection<Listing> = {
  ...LISTINGS,
  where: [['status', '==', 'pending_review']],
  orderBy: [['enteredAt', 'asc']],
};

export function readOwnListings(uid: string, after: Cursor | null): Promise<Page<Listing>> {
  return readPage(
    { ...LISTINGS, where: [['sellerId', '==', uid]], orderBy: [['createdAt', 'desc']] },
    after,
  );
}

export function sendListing(id: string, content: ListingContent): Promise<void> {
  return call(saveListing, { id, ...content });
}

export function sendPriceCut(id: string, price: number): Promise<void> {
  return call(cutPrice, { id, price });
}
