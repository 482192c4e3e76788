import { saveSearch } from '../../../domain/market/browsing';
import { marketMakers } from '../../support/market';

export const access = {
  'market.saveListing': 'verified',
  'market.cutPrice': 'verified',
  'market.stepListing': 'rider',
  'market.saveSearch': 'rider',
  'market.chat': 'verified',
  'market.startOrder': 'verified',
  'market.stepOrder': 'rider',
};

export async function useEverything(kit, leaver, other) {
  const market = marketMakers(kit);
  const theirs = await market.newSeller(other);
  const sale = await market.newPaidOrder({
    listing: await market.newListing({}, await market.newSeller(leaver)),
    buyer: other,
  });
  await market.stepOrder(leaver, sale.id, 'ship', { reason: `Ring me on ${leaver.phone}` });
  await market.stepOrder(other, sale.id, 'confirm');

  const purchase = await market.newPaidOrder({
    listing: await market.newListing({}, theirs),
    buyer: leaver,
  });
  await market.stepOrder(leaver, purchase.id, 'dispute', {
    reason: `I am ${leaver.displayName}`,
    photoUrls: [await kit.newPhoto(leaver.uid, 'private')],
  });
  await market.stepOrder(other, purchase.id, 'respond', {
    reason: 'It was fine',
    photoUrls: [await kit.newPhoto(other.uid, 'private')],
  });
  await market.stepOrder(theirs.staff, purchase.id, 'release', { reason: 'As described' });

  const held = await market.newListing({}, theirs);
  await market.hold(leaver, held);
  await kit.call(leaver, saveSearch, { brandId: 'honda' });

  return async () => {
    expect(await market.order(sale.id)).toMatchObject({
      status: 'completed',
      amount: 15_000,
      sellerId: null,
      partyIds: [other.uid],
    });
    expect(await market.order(purchase.id)).toMatchObject({
      status: 'completed',
      buyerId: null,
      evidenceUrls: [expect.stringContaining(other.uid)],
    });
    expect(await market.listing(held.id)).toMatchObject({ status: 'live', heldUntil: null });
  };
}
