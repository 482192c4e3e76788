import { saveSearch } from '../../../../domain/market/browsing';
import { cutPrice, saveListing } from '../../../../domain/market/selling';
import { marketMakers } from '../../../../test/support/market';
import { outcome, useTestServer } from '../../../../test/support/server';
import { setSuspension } from '../../accounts/users';
import { announceListing } from '../watching';

const kit = useTestServer();
const { server, call, newRider, newPhoto } = kit;
const market = marketMakers(kit);

const save = ({ seller, id, content }, change = {}, who = seller) =>
  outcome(call(who, saveListing, { id, ...content, ...change }));
const statusOf = async ({ id }) => (await market.listing(id)).status;

test('selling needs a payout account and the seller’s own photos, and nobody edits another’s listing', async () => {
  const [listing, rival, stranger] = await Promise.all([
    market.submit(),
    market.newSeller(),
    newRider(),
  ]);
  expect(await save({ ...listing, id: 'new' }, {}, stranger)).toBe('payoutAccountNeeded');
  expect(
    await save(listing, {
      photoUrls: [...listing.content.photoUrls, await newPhoto(stranger.uid)],
    }),
  ).toBe('notAllowed');
  expect(await save(listing, { price: 1 }, rival.seller)).toBe('notAllowed');
  expect(await save(listing, { year: 2999 })).toBe('yearOutside');
  expect(await save(listing)).toBe('accepted');
  expect(await market.listing(listing.id)).toMatchObject({ status: 'pending_review', version: 1 });
});

test('staff approve the version that they saw, and never their own', async () => {
  const listing = await market.submit();
  await save(listing, { description: 'Changed meanwhile' });
  expect(await outcome(market.stepListing(listing.staff, listing.id, 'approve', { seen: 1 }))).toBe(
    'movedOn',
  );
  expect(await outcome(market.stepListing(listing.seller, listing.id, 'approve'))).toBe(
    'notAllowed',
  );

  const own = await market.submit({}, await market.newSeller(listing.staff));
  expect(await outcome(market.stepListing(listing.staff, own.id, 'approve'))).toBe('notAllowed');
});

test('two staff deciding at once give one decision', async () => {
  const [{ id, staff, seller }, colleague] = await Promise.all([
    market.submit(),
    newRider({ role: 'staff' }),
  ]);
  const outcomes = await Promise.all([
    outcome(market.stepListing(staff, id, 'approve', { seen: 1 })),
    outcome(market.stepListing(colleague, id, 'reject', { seen: 1, reason: 'Blurred' })),
  ]);
  expect(outcomes.sort()).toEqual(['accepted', 'movedOn']);
  expect((await server.db.collection('auditLog').get()).size).toBe(1);
  expect(await market.noticesOf(seller)).toHaveLength(1);
});

test('a rejection needs a reason, which is gone once the listing is public', async () => {
  const listing = await market.submit();
  const { id, staff } = listing;
  expect(await outcome(market.stepListing(staff, id, 'reject'))).toBe('required');
  await market.stepListing(staff, id, 'reject', { reason: 'Blurred' });
  expect(await market.listing(id)).toMatchObject({ status: 'rejected', rejectReason: 'Blurred' });
  await save(listing, { km: 9000 });
  await market.stepListing(staff, id, 'approve');
  expect(JSON.stringify(await market.listing(id))).not.toContain('Blurred');
});

test.each([
  [{ price: 14_000 }, 'live'],
  [{}, 'live'],
  [{ price: 16_000 }, 'pending_review'],
  [{ price: 14_000, km: 1 }, 'pending_review'],
  [{ faults: 'Leaks' }, 'pending_review'],
])('a live listing changed by %j is %s', async (change, status) => {
  const listing = await market.newListing();
  await save(listing, change);
  expect(await market.listing(listing.id)).toMatchObject({ ...change, status });
});

test('relisting skips review only for content that was approved', async () => {
  const listing = await market.newListing();
  const relisted = async () => {
    for (const action of ['withdraw', 'relist'])
      await market.stepListing(listing.seller, listing.id, action);
    return statusOf(listing);
  };
  expect(await relisted()).toBe('live');
  await save(listing, { description: 'Unreviewed' });
  expect(await relisted()).toBe('pending_review');
});

test('a held or reserved listing is locked', async () => {
  const [listing, buyer] = await Promise.all([market.newListing(), newRider()]);
  const { id, seller } = listing;
  const tries = async () => [
    await save(listing, { km: 1 }),
    await outcome(call(seller, cutPrice, { id, price: 1 })),
    await outcome(market.stepListing(seller, id, 'withdraw')),
  ];
  const orderId = await market.hold(buyer, listing);
  expect(await tries()).toEqual(['listingLocked', 'listingLocked', 'movedOn']);
  await market.pay(buyer, orderId);
  expect([await statusOf(listing), ...(await tries())]).toEqual([
    'reserved',
    'listingLocked',
    'listingLocked',
    'movedOn',
  ]);
});

test('saved searches hear once of a match, and favourites once of each cut', async () => {
  const [listing, searcher, thrifty, elsewhere, admirer] = await Promise.all([
    market.submit(),
    newRider(),
    newRider(),
    newRider(),
    newRider(),
  ]);
  const { id, seller, staff, brandId } = listing;
  await call(searcher, saveSearch, { brandId, city: '110100' });
  await call(searcher, saveSearch, { km: { max: 8000 } });
  await call(thrifty, saveSearch, { price: { max: 14_000 } });
  await call(elsewhere, saveSearch, { city: '310100' });
  await server.db.doc(`favourites/${admirer.uid}`).set({ listing: [id] });

  const heardAfter = async change => {
    const before = await market.listing(id);
    await change();
    const event = { id, before, after: await market.listing(id) };
    await Promise.all([announceListing(server, event), announceListing(server, event)]);
    return Promise.all([searcher, thrifty, elsewhere, admirer].map(market.noticesOf));
  };
  expect(await heardAfter(() => market.stepListing(staff, id, 'approve'))).toEqual([
    ['searchMatched'],
    [],
    [],
    [],
  ]);
  expect(await heardAfter(() => call(seller, cutPrice, { id, price: '1.4万' }))).toEqual([
    ['searchMatched'],
    ['searchMatched'],
    [],
    ['priceCut'],
  ]);
  expect(await market.listing(id)).toMatchObject({ price: 14_000, cutFrom: 15_000 });
});

test('a rider keeps at most ten searches, and saving one again is quiet', async () => {
  const rider = await newRider();
  const search = max => outcome(call(rider, saveSearch, { price: { max } }));
  for (let max = 1; max <= 10; max++) await search(max);
  expect([await search(10), await search(11)]).toEqual(['accepted', 'savedSearchesFull']);
});

test('a suspended seller’s listings are withdrawn, and can be relisted afterwards', async () => {
  const listing = await market.newListing();
  await setSuspension(server, listing.seller.uid, 'Fraud');
  expect(await statusOf(listing)).toBe('withdrawn');
  await setSuspension(server, listing.seller.uid, null);
  await market.stepListing(listing.seller, listing.id, 'relist');
  expect(await statusOf(listing)).toBe('live');
});
