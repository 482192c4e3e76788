import { countBy, range } from 'es-toolkit';
import { answerCharge } from '../../../../dev/payments/sandboxGateway';
import { callAs } from '../../../../dev/seed/seeding';
import { DAY, MINUTE } from '../../../../domain/core/time';
import { startEscrow } from '../../../../domain/market/escrow';
import { checkPayment, startPayment } from '../../../../domain/payments/payment';
import { marketMakers } from '../../../../test/support/market';
import { outcome, useTestServer } from '../../../../test/support/server';
import { checkCharge } from '../../payments/charges';

const kit = useTestServer();
const { server, call, advance, runJob, newRider } = kit;
const market = marketMakers(kit);

let listing, buyer;
beforeEach(async () => ([listing, buyer] = await Promise.all([market.newListing(), newRider()])));

const orderCount = async () => (await server.db.collection('escrowOrders').get()).size;
const tally = async attempts => countBy(await Promise.all(attempts.map(outcome)), String);

test('30 buyers at once give one order', async () => {
  const buyers = await Promise.all(range(30).map(() => newRider()));
  expect(await tally(buyers.map(rider => market.hold(rider, listing)))).toEqual({
    accepted: 1,
    listingHeld: 29,
  });
  expect(await orderCount()).toBe(1);
});

test('one buyer going for four bikes at once holds one', async () => {
  const listings = [
    listing,
    ...(await Promise.all(range(3).map(() => market.newListing({}, listing)))),
  ];
  expect(await tally(listings.map(each => market.hold(buyer, each)))).toEqual({
    accepted: 1,
    holdElsewhere: 3,
  });
});

test('ordering again gives the same order and never extends the hold', async () => {
  const id = await market.hold(buyer, listing);
  const { heldUntil } = await market.listing(listing.id);
  expect(heldUntil.toMillis()).toBe(server.now() + 15 * MINUTE);
  advance(14 * MINUTE);
  expect([await market.hold(buyer, listing, id), await market.hold(buyer, listing)]).toEqual([
    id,
    id,
  ]);
  expect(await market.listing(listing.id)).toMatchObject({ heldUntil });

  advance(MINUTE);
  await market.stepOrder(buyer, await market.hold(buyer, listing), 'giveUp');
  expect(await market.listing(listing.id)).toMatchObject({ status: 'live', heldUntil: null });
  expect(await outcome(market.hold(buyer, listing))).toBe('holdsUsedUp');
  advance(DAY);
  expect(await outcome(market.hold(buyer, listing))).toBe('accepted');
});

test('nothing is held for the seller, at a price not seen, or without a gateway', async () => {
  const input = { id: 'o', listingId: listing.id, price: 15_000 };
  expect(await outcome(call(listing.seller, startEscrow, input))).toBe('ownListing');
  expect(await outcome(call(buyer, startEscrow, { ...input, price: 1 }))).toBe(
    'listingPriceChanged',
  );
  expect(await outcome(callAs({ ...server, gateway: undefined }, buyer, startEscrow, input))).toBe(
    'paymentsClosed',
  );
  expect([await orderCount(), (await market.listing(listing.id)).heldUntil]).toEqual([0, null]);
});

test('only the gateway’s word marks an order paid, and the job finds it with no callback', async () => {
  const order = { kind: 'escrow', orderId: await market.hold(buyer, listing) };
  expect(await outcome(call(listing.seller, startPayment, order))).toBe('notAllowed');
  await market.pay(buyer, order.orderId, 'decline');
  const { ticket } = await call(buyer, startPayment, order);
  expect(await call(buyer, startPayment, order)).toEqual({ ticket });
  expect(await call(buyer, checkPayment, order)).toEqual({ state: 'pending' });
  await answerCharge(server, ticket, 'succeed');
  await runJob('checkCharges');
  expect((await market.order(order.orderId)).status).toBe('paid');
  expect(await call(buyer, startPayment, order)).toEqual({ ticket: null });
});

test('a payment of the wrong amount is returned', async () => {
  const orderId = await market.hold(buyer, listing);
  const { ticket } = await call(buyer, startPayment, { kind: 'escrow', orderId });
  await server.db.doc(`sandboxCharges/${ticket}`).update({ amount: 1 });
  await answerCharge(server, ticket, 'succeed');
  expect(await checkCharge(server, ticket)).toBe('returned');
  expect([(await market.order(orderId)).status, await market.moneyOf(orderId)]).toEqual([
    'awaiting_payment',
    { taken: 1, refunded: 1, paidOut: 0 },
  ]);
});

test.each([true, false])(
  'a payment that lands late is refunded, and the next buyer keeps the bike (expired by the job: %s)',
  async jobRan => {
    const late = await market.hold(buyer, listing);
    await market.pay(buyer, late, 'hang');
    advance(15 * MINUTE);
    if (jobRan) await runJob('escrowDeadlines');
    const next = await market.newPaidOrder({ listing });
    advance(5 * MINUTE);
    await runJob('checkCharges');
    expect((await market.order(late)).status).toBe('refunded');
    expect(await market.moneyOf(late)).toEqual({ taken: 15_000, refunded: 15_000, paidOut: 0 });
    expect(await market.listing(listing.id)).toMatchObject({
      status: 'reserved',
      orderId: next.id,
    });
  },
);
