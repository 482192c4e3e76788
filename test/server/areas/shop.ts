import { shopMakers } from '../../support/shop';

export const access = {
  'shop.placeOrder': 'verified',
  'shop.stepOrder': 'rider',
  'shop.ship': 'staff',
  'shop.askReturn': 'rider',
  'shop.fileClaim': 'rider',
  'shop.stepClaim': 'rider',
};

export async function useEverything(kit, leaver) {
  const shop = shopMakers(kit);
  const product = await shop.newProduct();
  const buyer = await shop.newBuyer(leaver, { recipient: leaver.displayName, phone: leaver.phone });
  const id = await shop.deliver(buyer, product.staff, [product.line()]);
  await shop.askReturn(buyer, id, [1]);
  await shop.step(buyer, id, 'sendBack', { reason: `Sent by ${leaver.phone}` });
  await shop.step(product.staff, id, 'refund');
  const claimId = await shop.claim(buyer, id, 0, `I am ${leaver.displayName}`);
  await shop.stepClaim(product.staff, claimId, 'uphold');
  await shop.place(buyer, [product.line('L', 2)]);

  return async () => {
    expect(await shop.order(id)).toMatchObject({
      status: 'returned',
      total: 1000,
      userId: null,
      address: null,
      shipment: null,
    });
    expect(await kit.read(`gearClaims/${claimId}`)).toMatchObject({
      status: 'confirmed',
      evidenceUrls: [],
    });
    expect(await shop.stockOf(product)).toEqual({ M: 5, L: 5 });
  };
}
