import { countBy, range } from 'es-toolkit';
import { deleteAccount } from '../../../../domain/accounts/profile';
import { MINUTE, SECOND } from '../../../../domain/core/time';
import { archiveEntry, openEntry, saveEntry } from '../../../../domain/staff/editing';
import { outcome, useTestServer } from '../../../../test/support/server';
import { HOME, shopMakers } from '../../../../test/support/shop';
import { eraseRider } from '../../accounts/erasure';

const kit = useTestServer();
const { server, call, advance, runJob } = kit;
const shop = shopMakers(kit);

let product, buyer, staff;
beforeEach(async () => {
  [product, buyer] = await Promise.all([
    shop.newProduct({ stock: { M: 3, L: 5 } }),
    shop.newBuyer(),
  ]);
  staff = product.staff;
});
afterEach(() => jest.restoreAllMocks());

const paidOrder = async () => {
  const id = await shop.place(buyer, [product.line('M', 2)]);
  await shop.pay(buyer, id);
  return id;
};

test('20 buyers of the last 3 helmets give 3 orders', async () => {
  const buyers = await Promise.all(range(20).map(() => shop.newBuyer()));
  const outcomes = await Promise.all(buyers.map(one => outcome(shop.place(one, [product.line()]))));
  expect(countBy(outcomes, String)).toEqual({ accepted: 3, cartChanged: 17 });
  expect((await server.db.collection('gearOrders').get()).size).toBe(3);
  expect(await shop.stockOf(product)).toEqual({ M: 0, L: 5 });
});

test('repeats of a call make one order, even when it takes the last of the stock', async () => {
  const place = who => outcome(shop.place(who, [product.line('M', 3), product.line('L')], 'o'));
  expect([...(await Promise.all(range(3).map(() => place(buyer)))), await place(buyer)]).toEqual(
    Array(4).fill('accepted'),
  );
  expect(await place(await shop.newBuyer())).toBe('notAllowed');
  expect(await shop.ordersOf(buyer)).toMatchObject([
    { status: 'pending', total: 4000, address: HOME },
  ]);
  expect(await shop.stockOf(product)).toEqual({ M: 0, L: 4 });
});

test('an order that is refused holds nothing', async () => {
  const withdrawn = await shop.newProduct();
  await call(staff, archiveEntry, { kind: 'product', id: withdrawn.id, archived: true });
  const good = product.line('L');
  for (const [line, code] of [
    [{ ...product.line(), price: 1 }, 'cartChanged'],
    [product.line('M', 4), 'cartChanged'],
    [product.line('XS'), 'cartChanged'],
    [withdrawn.line(), 'cartChanged'],
    [{ ...good, productId: 'none' }, 'cartChanged'],
    [product.line('M', -1), 'invalidInput'],
    [good, 'invalidInput'],
  ])
    expect(await outcome(shop.place(buyer, [good, line]))).toBe(code);
  const { addressId } = await shop.newBuyer();
  expect(await outcome(shop.place({ ...buyer, addressId }, [good]))).toBe('addressGone');
  jest.replaceProperty(server, 'gateway', undefined);
  expect(await outcome(shop.place(buyer, [good]))).toBe('paymentsClosed');
  expect([await shop.stockOf(product), await shop.ordersOf(buyer)]).toEqual([{ M: 3, L: 5 }, []]);
});

test('a rider has at most three unpaid orders', async () => {
  const outcomes = [];
  while (outcomes.length < 4) outcomes.push(await outcome(shop.place(buyer, [product.line('L')])));
  expect(outcomes).toEqual(['accepted', 'accepted', 'accepted', 'unpaidOrders']);
});

test('an unpaid order expires after 15 minutes and returns its stock', async () => {
  const id = await shop.place(buyer, [product.line('M', 2)]);
  advance(15 * MINUTE - SECOND);
  await runJob('expireGearOrders');
  expect((await shop.stockOf(product)).M).toBe(1);
  advance(SECOND);
  await Promise.all([runJob('expireGearOrders'), outcome(shop.pay(buyer, id))]);
  expect([(await shop.order(id)).status, (await shop.stockOf(product)).M]).toEqual([
    'cancelled',
    3,
  ]);
  expect(await shop.noticesOf(buyer)).toEqual(['gearExpired']);
});

test.each([
  ['checkCharges', 'expireGearOrders'],
  ['expireGearOrders', 'checkCharges'],
])('a late payment is returned when %s runs before %s', async (first, second) => {
  const id = await shop.place(buyer, [product.line()]);
  await shop.pay(buyer, id, 'hang');
  advance(21 * MINUTE);
  await runJob(first);
  await runJob(second);
  expect(await shop.moneyOf(id)).toEqual({ taken: 1000, refunded: 1000, paidOut: 0 });
  expect((await shop.stockOf(product)).M).toBe(3);
  expect(await shop.noticesOf(buyer)).toEqual(['gearExpired', 'gearRefunded']);
});

test('a rider can cancel for a refund until it ships, and staff can refund a lost parcel', async () => {
  const cancelled = await paidOrder();
  await shop.step(buyer, cancelled, 'cancel');
  await shop.step(buyer, cancelled, 'cancel', { seen: 2 });
  expect((await shop.stockOf(product)).M).toBe(3);

  const lost = await paidOrder();
  await shop.ship(staff, lost);
  expect(await outcome(shop.step(buyer, lost, 'cancel'))).toBe('movedOn');
  await shop.step(staff, lost, 'cancel', { reason: 'Lost by the carrier' });
  expect((await shop.stockOf(product)).M).toBe(1);
  for (const id of [cancelled, lost])
    expect(await shop.moneyOf(id)).toEqual({ taken: 2000, refunded: 2000, paidOut: 0 });
});

test('shipping needs a tracking number, tells a second shipper, and can be corrected', async () => {
  const id = await paidOrder();
  const ship = trackingNumber => outcome(shop.ship(staff, id, { seen: 2, trackingNumber }));
  expect(await outcome(shop.step(staff, id, 'ship'))).toBe('invalidInput');
  expect([
    await ship('单号'),
    await ship('ｓｆ 1234 5678'),
    await ship('SF12345678'),
    await ship('SF99999999'),
  ]).toEqual(['trackingInvalid', 'accepted', 'accepted', 'movedOn']);
  await shop.ship(staff, id, { action: 'retrack', trackingNumber: 'SF12345679' });
  advance(MINUTE);
  await shop.step(staff, id, 'deliver');
  expect(await shop.order(id)).toMatchObject({
    status: 'delivered',
    deliveredAt: server.now(),
    shipment: { trackingNumber: 'SF12345679' },
  });
  const { docs } = await server.db.collection('auditLog').where('riderId', '==', buyer.uid).get();
  expect(docs.map(doc => doc.get('action')).sort()).toEqual([
    'shop.audit.delivered',
    'shop.audit.retracked',
    'shop.audit.shipped',
  ]);
});

test('saving a product keeps the sales made while its form was open, and a retry adds nothing', async () => {
  const entry = { kind: 'product', id: product.id };
  const { content, editId } = await call(staff, openEntry, entry);
  const id = await shop.place(buyer, [product.line('M', 2), product.line('L')]);
  const sizes = content.sizes.map((size, index) => ({ ...size, stock: ['13', '0'][index] }));
  const save = () =>
    call(staff, saveEntry, {
      ...entry,
      content: { ...content, sizes },
      editId: 'second',
      basedOn: editId,
    });
  await save();
  expect(await shop.stockOf(product)).toEqual({ M: 11, L: 0 });
  await shop.place(buyer, [product.line()]);
  await save();
  expect(await shop.stockOf(product)).toEqual({ M: 10, L: 0 });
  await shop.step(buyer, id, 'giveUp');
  expect(await shop.stockOf(product)).toEqual({ M: 12, L: 1 });
});

test('a paid order holds up account deletion, and is refunded if the user is deleted anyway', async () => {
  const id = await paidOrder();
  expect(await outcome(call(buyer, deleteAccount, {}))).toBe('gearInFlight');
  await eraseRider(server, buyer.uid);
  expect(await shop.order(id)).toMatchObject({ status: 'cancelled', userId: null, address: null });
  expect([(await shop.moneyOf(id)).refunded, (await shop.stockOf(product)).M]).toEqual([2000, 3]);
});
