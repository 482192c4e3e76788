import { DAY, MINUTE, SECOND } from '../../../../domain/core/time';
import { fileClaim } from '../../../../domain/shop/claim';
import { outcome, useTestServer } from '../../../../test/support/server';
import { shopMakers } from '../../../../test/support/shop';

jest.mock('firebase-functions/logger');

const kit = useTestServer();
const { server, call, advance, newPhoto, newRider } = kit;
const shop = shopMakers(kit);

let id, product, buyer, staff;
beforeEach(async () => void ({ id, product, buyer, staff } = await shop.newDelivery(2)));

describe('a return', () => {
  test.each([
    ['in the last second of the window', -SECOND, 'accepted'],
    ['as 7 days have passed', 0, 'returnWindowClosed'],
    ['a second later', SECOND, 'returnWindowClosed'],
  ])('%s', async (_, offset, expected) => {
    advance(7 * DAY + offset);
    expect(await outcome(shop.askReturn(buyer, id, [2]))).toBe(expected);
  });

  test('can come in parts, each refunded and restocked once', async () => {
    for (const [status, refunded, stock] of [
      ['delivered', 1000, 4],
      ['returned', 2000, 5],
    ]) {
      const { version: seen } = await shop.order(id);
      for (let tries = 0; tries < 2; tries++) {
        await shop.askReturn(buyer, id, [1], { seen });
        await shop.step(staff, id, 'refund', { seen: seen + 1 });
      }
      expect([
        (await shop.order(id)).status,
        (await shop.moneyOf(id)).refunded,
        (await shop.stockOf(product)).M,
      ]).toEqual([status, refunded, stock]);
      expect(await outcome(shop.askReturn(buyer, id, [2]))).toBe('movedOn');
    }
  });

  test('is only for the buyer, and for what they bought', async () => {
    for (const [who, quantities, code] of [
      [staff, [1], 'notAllowed'],
      [buyer, [0], 'nothingToReturn'],
      [buyer, [0, 1], 'invalidInput'],
      [buyer, [3], 'movedOn'],
    ])
      expect(await outcome(shop.askReturn(who, id, quantities))).toBe(code);
  });

  test('is refused with a reason, which moves no money and does not reopen the window', async () => {
    await shop.askReturn(buyer, id, [2]);
    advance(8 * DAY);
    expect(await outcome(shop.step(buyer, id, 'refund'))).toBe('notAllowed');
    expect(await outcome(shop.step(staff, id, 'refuse'))).toBe('required');
    await shop.step(staff, id, 'refuse', { reason: 'It has been dropped' });
    expect(await outcome(shop.askReturn(buyer, id, [2]))).toBe('returnWindowClosed');
    expect((await shop.moneyOf(id)).refunded).toBe(0);
    expect(await shop.noticesOf(buyer)).toContain('returnRefused');
  });
});

describe('a counterfeit claim', () => {
  const TRIPLE = { taken: 2000, refunded: 2000, paidOut: 4000 };

  test('pays three times the price paid, once, long after the window', async () => {
    advance(200 * DAY);
    await server.db.doc(`products/${product.id}`).update({ price: 5 });
    const claimId = await shop.claim(buyer, id);
    const colleague = await newRider({ role: 'staff' });
    await Promise.all(
      [staff, colleague].map(who => shop.stepClaim(who, claimId, 'uphold', { seen: 1 })),
    );
    await shop.claim(buyer, id);
    expect(await outcome(shop.stepClaim(staff, claimId, 'uphold'))).toBe('movedOn');
    expect(await shop.moneyOf(id)).toEqual(TRIPLE);
    expect((await kit.read(`sandboxPayouts/gear_${id}.award-0`)).to).toBe(`gear_${id}.1`);
  });

  test.each([1, 2])('counts the refund for %i returned', async qty => {
    await shop.askReturn(buyer, id, [qty]);
    await shop.step(staff, id, 'refund');
    await shop.stepClaim(staff, await shop.claim(buyer, id), 'uphold');
    expect(await shop.moneyOf(id)).toEqual(TRIPLE);
  });

  test('leaves nothing to refund or restock for a return that was under way', async () => {
    await shop.askReturn(buyer, id, [2]);
    await shop.stepClaim(staff, await shop.claim(buyer, id), 'uphold');
    await shop.step(staff, id, 'refund');
    expect([await shop.moneyOf(id), (await shop.stockOf(product)).M]).toEqual([TRIPLE, 3]);
  });

  test('concerns one item, and the others can still be returned', async () => {
    const both = await shop.deliver(buyer, staff, [product.line('M', 2), product.line('L')]);
    await shop.stepClaim(staff, await shop.claim(buyer, both, 1), 'uphold');
    expect(await shop.moneyOf(both)).toEqual({ taken: 3000, refunded: 1000, paidOut: 2000 });
    expect([
      await outcome(shop.askReturn(buyer, both, [0, 1])),
      await outcome(shop.askReturn(buyer, both, [2, 0])),
    ]).toEqual(['movedOn', 'accepted']);
  });

  test('is paid by the job if the gateway fails at first', async () => {
    jest.spyOn(server.gateway, 'payOut').mockRejectedValueOnce(new Error('Outage'));
    await shop.stepClaim(staff, await shop.claim(buyer, id), 'uphold');
    expect((await shop.moneyOf(id)).paidOut).toBe(0);
    advance(MINUTE);
    await kit.runJob('settleDebts');
    expect(await shop.moneyOf(id)).toEqual(TRIPLE);
  });

  test('can be appealed once', async () => {
    const claimId = await shop.claim(buyer, id);
    for (const expected of ['accepted', 'movedOn']) {
      await shop.stepClaim(staff, claimId, 'reject', { reason: 'It is genuine' });
      expect(
        await outcome(shop.stepClaim(buyer, claimId, 'appeal', { reason: 'Look again' })),
      ).toBe(expected);
    }
    expect(await shop.moneyOf(id)).toEqual({ taken: 2000, refunded: 0, paidOut: 0 });
  });

  test('needs the buyer, a delivery and private photos, and is never decided by its maker', async () => {
    const file = photoUrls =>
      outcome(call(buyer, fileClaim, { orderId: id, position: 0, reason: 'Fake', photoUrls }));
    expect([await file([]), await file([await newPhoto(buyer.uid)])]).toEqual([
      'invalidInput',
      'notAllowed',
    ]);
    expect(await outcome(shop.claim(staff, id))).toBe('notAllowed');
    expect(await outcome(shop.claim(buyer, await shop.place(buyer, [product.line()])))).toBe(
      'notDelivered',
    );
    const insider = await shop.newBuyer(await newRider({ role: 'staff' }));
    const own = await shop.claim(insider, await shop.deliver(insider, staff, [product.line('L')]));
    expect(await outcome(shop.stepClaim(insider, own, 'uphold'))).toBe('notAllowed');
  });
});
