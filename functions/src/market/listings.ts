import { difference, isEqual } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import { yuan } from '../../../domain/core/figures';
import { openSteps } from '../../../domain/core/stateTable';
import {
  isPublic,
  LISTING_TABLE,
  listingLink,
  listingSchema,
  type Listing,
} from '../../../domain/market/listing';
import {
  cutPrice,
  datedContentSchema,
  saveListing,
  stepListing,
  submittedListing,
  type ListingContent,
  type ModelFacts,
} from '../../../domain/market/selling';
import { readNamedModel } from '../catalogue/namedModel';
import { accept, handle } from '../core/calls';
import type { Server } from '../core/server';
import {
  changeTracked,
  stepWithin,
  storedTracked,
  takeStep,
  type Process,
  type Within,
} from '../core/steps';
import { createOnce, parseIfPresent } from '../core/store';
import { claimUploads } from '../media/uploads';
import { payoutAccountRef } from '../payments/payoutAccounts';

export function listingRef({ db }: Server, id: string): DocumentReference {
  return db.doc(`listings/${id}`);
}

function onGoingLive(
  { price, livePrice, cutFrom, listedAt }: Listing,
  now: number,
): Partial<Listing> {
  const earlier = price === livePrice ? cutFrom : livePrice;
  return {
    approved: true,
    listedAt: listedAt ?? now,
    livePrice: price,
    cutFrom: earlier !== null && earlier > price ? earlier : null,
  };
}

export const listingProcess: Process<Listing> = {
  collection: 'listings',
  schema: listingSchema,
  table: LISTING_TABLE,
  // A live listing is public, and why it was once rejected is not.
  remembers: 1,
  describe: ({ id, title }) => ({ title, link: listingLink(id) }),
  tells: { approve: ['listingApproved', 'seller'], reject: ['listingRejected', 'seller'] },
  audits: { approve: 'market.audit.approved', reject: 'market.audit.rejected' },
  effects: (_, listing, { action, reason, at }) => ({
    rejectReason: listing.status === 'rejected' ? reason : null,
    ...((action === 'edit' || action === 'takeBack') && { approved: false }),
    ...(listing.status === 'live' && onGoingLive(listing, at)),
  }),
};

async function factsOf(server: Server, modelId: string): Promise<ModelFacts> {
  const { brandId, powertrain, title } = await readNamedModel(server, modelId);
  return { brandId, powertrain, title };
}

function checkSeller(listing: Listing, uid: string): void {
  if (listing.sellerId !== uid) throw new Refusal('notAllowed');
}

async function revise(
  within: Within,
  listing: Listing,
  content: Partial<ListingContent> & { price: number },
  facts?: ModelFacts,
): Promise<void> {
  const changed = (Object.keys(content) as (keyof ListingContent)[]).filter(
    field => !isEqual(content[field], listing[field]),
  );
  const resubmits = listing.status === 'rejected' || listing.status === 'withdrawn';
  if (changed.length === 0 && !resubmits) return;
  if (openSteps(LISTING_TABLE, listing, 'seller', within.server.now()).length === 0)
    throw new Refusal('listingLocked');
  const isCut = listing.status === 'live' && changed.length === 1 && content.price < listing.price;
  await stepWithin(within, listingProcess, listing, {
    action: isCut ? 'cutPrice' : 'edit',
    by: 'seller',
    fields: { ...content, ...facts },
  });
}

export const listingHandlers = [
  handle(saveListing, async (server, { id, ...typed }, { uid }) => {
    const content = accept(datedContentSchema(server.now()), typed);
    const ref = listingRef(server, id);
    const [facts, payoutAccount, snapshot] = await Promise.all([
      factsOf(server, content.modelId),
      payoutAccountRef(server, uid).get(),
      ref.get(),
    ]);
    if (!payoutAccount.exists) throw new Refusal('payoutAccountNeeded');
    const existing = parseIfPresent(snapshot, listingSchema);
    await claimUploads(server, difference(content.photoUrls, existing?.photoUrls ?? []), {
      ownerId: uid,
      visibility: 'public',
    });

    const submitted = submittedListing({ ...content, ...facts, id, sellerId: uid }, server.now());
    if (!existing && (await createOnce(ref, storedTracked(submitted)))) return;
    await changeTracked(server, listingProcess, id, (within, listing) => {
      checkSeller(listing, uid);
      return revise(within, listing, content, facts);
    });
  }),

  handle(cutPrice, (server, { id, price }, { uid }) =>
    changeTracked(server, listingProcess, id, (within, listing) => {
      checkSeller(listing, uid);
      if (!isPublic(listing)) throw new Refusal('movedOn');
      if (price > listing.price) throw new Refusal('priceNotLower', { price: yuan(listing.price) });
      return revise(within, listing, { price });
    }),
  ),

  handle(stepListing, (server, request, caller) =>
    takeStep(server, listingProcess, request, caller),
  ),
];
