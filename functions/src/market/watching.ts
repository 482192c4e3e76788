import { Refusal } from '../../../domain/core/errors';
import { yuan } from '../../../domain/core/figures';
import {
  MAX_SAVED_SEARCHES,
  passesFilters,
  savedSearchSchema,
  saveSearch,
} from '../../../domain/market/browsing';
import { listingLink, listingSchema, type Listing } from '../../../domain/market/listing';
import { handle } from '../core/calls';
import { fingerprint } from '../core/limits';
import type { Change, Server } from '../core/server';
import { parseDoc, parseIfPresent, stored } from '../core/store';
import { forEachDoc } from '../core/walk';
import { notify } from '../inbox/notify';
import { listingRef } from './listings';

/** A search's brand and city in one field, so that a listing reads only the searches that could match it. */
const scopeOf = (brandId = '*', city = '*'): string => `${brandId}/${city}`;

export const saveSearchHandler = handle(saveSearch, (server, filters, { uid }) => {
  const searches = server.db.collection('savedSearches');
  const ref = searches.doc(fingerprint(server, uid, JSON.stringify(filters)));
  return server.db.runTransaction(async transaction => {
    const { docs } = await transaction.get(searches.where('userId', '==', uid).select());
    if (docs.some(saved => saved.id === ref.id)) return;
    if (docs.length >= MAX_SAVED_SEARCHES)
      throw new Refusal('savedSearchesFull', { max: MAX_SAVED_SEARCHES });
    transaction.set(
      ref,
      stored({
        userId: uid,
        filters,
        scope: scopeOf(filters.brandId, filters.city),
        createdAt: server.now(),
      }),
    );
  });
});

function tellSearchers(server: Server, listing: Listing): Promise<void> {
  const { id, title, price } = listing;
  const scopes = [listing.brandId, undefined].flatMap(brandId => [
    scopeOf(brandId, listing.city),
    scopeOf(brandId),
  ]);
  return forEachDoc(
    server.db.collection('savedSearches').where('scope', 'in', scopes),
    async saved => {
      const { userId, filters } = parseDoc(saved, savedSearchSchema);
      if (userId !== listing.sellerId && passesFilters(listing, filters))
        await notify(server, {
          userId,
          key: 'searchMatched',
          link: listingLink(id),
          about: id,
          values: { title, price: yuan(price) },
        });
    },
  );
}

function tellAdmirers(
  server: Server,
  { id, title, price, sellerId }: Listing,
  from: number,
): Promise<void> {
  return forEachDoc(
    server.db.collection('favourites').where('listing', 'array-contains', id).select(),
    async ({ id: userId }) => {
      if (userId !== sellerId)
        await notify(server, {
          userId,
          key: 'priceCut',
          link: listingLink(id),
          about: `${id}/${price}`,
          values: { title, price: yuan(price), from: yuan(from) },
        });
    },
  );
}

/** Tells of a listing that went live or got cheaper. A rider hears once of each listing, and once of each price. */
export async function announceListing(
  server: Server,
  { id, before, after }: Change,
): Promise<void> {
  const cheaper = Number(after?.livePrice) < Number(before?.livePrice);
  if (after?.status !== 'live' || (before?.status === 'live' && !cheaper)) return;
  const listing = parseIfPresent(await listingRef(server, id).get(), listingSchema);
  if (listing?.status !== 'live') return;
  await tellSearchers(server, listing);
  if (cheaper && listing.cutFrom !== null) await tellAdmirers(server, listing, listing.cutFrom);
}
