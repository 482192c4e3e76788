import { range } from 'es-toolkit';
import { DAY, HOUR, MINUTE, startOfDay } from '../../../../domain/core/time';
import { requestTow } from '../../../../domain/merchants/booking';
import { WEEKDAYS } from '../../../../domain/merchants/hours';
import { removeOffer, saveOffer } from '../../../../domain/merchants/offer';
import { CONTACT, inDays, merchantMakers } from '../../../../test/support/merchants';
import { outcome, useTestServer } from '../../../../test/support/server';

const kit = useTestServer();
const { call, newRider, read, advance, runJob } = kit;
const made = merchantMakers(kit);
const { book, toldTo } = made;

async function open(kind, fields = {}) {
  const merchant = await made.newMerchant(kind, fields);
  return { ...merchant, offer: await made.newOffer(merchant), rider: await newRider() };
}

test.each([
  ['repair', 1, 'slotTaken'],
  ['repair', 3, 'slotTaken'],
  ['rental', 1, 'vehicleTaken'],
])('20 riders race at a %s with room for %i', async (kind, bays, refusal) => {
  const { owner, offer } = await open(kind, { bays });
  const riders = await Promise.all(range(20).map(() => newRider()));
  const outcomes = await Promise.all(
    riders.map((rider, index) =>
      outcome(
        book(rider, offer, { lastDay: inDays(1 + (index % 4)) }).then(id =>
          made.stepBooking(owner, id, 'accept'),
        ),
      ),
    ),
  );
  expect(outcomes.filter(code => code !== 'accepted')).toEqual(Array(20 - bays).fill(refusal));
  const { docs } = await kit.server.db.collection('bookings').get();
  expect(docs.map(doc => doc.get('status'))).toEqual(Array(bays).fill('confirmed'));
});

test('a vehicle is held for each of its days, through an edit, until the booking is over', async () => {
  const { owner, offer, rider } = await open('rental');
  const days = (first, last) => ({ firstDay: inDays(first), lastDay: inDays(last) });
  const id = await book(rider, offer, days(3, 5));
  expect(await read(`bookings/${id}`)).toMatchObject({ total: 600, deposit: 2000 });
  await call(owner, saveOffer, { ...offer, details: 'With panniers' });
  for (const wanted of [days(1, 3), days(5, 6), days(4, 4), days(1, 9)])
    expect(await outcome(book(rider, offer, wanted))).toBe('vehicleTaken');
  expect(await outcome(call(owner, removeOffer, offer))).toBe('offerBooked');
  await book(rider, offer, days(6, 7));
  await made.stepBooking(rider, id, 'cancel');
  expect(await toldTo(owner)).toContain('bookingCancelled');
  expect(await read(`riderContacts/bookings_${id}`)).toBeUndefined();

  const next = await book(rider, offer, days(1, 5));
  await made.stepBooking(owner, next, 'accept');
  expect(await outcome(made.stepBooking(owner, next, 'finish'))).toBe('movedOn');
  advance(2 * DAY);
  expect(await outcome(made.stepBooking(rider, next, 'cancel'))).toBe('movedOn');
});

test('declining gives back one place of a slot, and needs a reason', async () => {
  const { owner, offer, rider, id: shopId } = await open('repair', { bays: 2 });
  const id = await book(rider, offer);
  await book(await newRider(), offer);
  expect(await outcome(made.stepBooking(owner, id, 'decline'))).toBe('required');
  expect(await outcome(made.stepBooking(rider, id, 'accept'))).toBe('notAllowed');
  await made.stepBooking(owner, id, 'decline', 'No parts');
  expect((await read(`merchants/${shopId}`)).taken).toEqual([`${inDays(1)}/10`]);
  expect(await toldTo(rider)).toContain('bookingDeclined');
});

test('what cannot be booked is refused by name', async () => {
  const shop = await open('repair');
  const dayOff = new Date(inDays(3)).getUTCDay() || 7;
  const firm = await open('rental', {
    hours: { days: WEEKDAYS.filter(day => day !== dayOff), opens: '09:00', closes: '18:00' },
  });
  for (const [{ rider, offer }, fields, code] of [
    [shop, { hour: 8 }, 'slotTaken'],
    [shop, { hour: 18 }, 'slotTaken'],
    [shop, { firstDay: inDays(-1) }, 'dayOutsideWindow'],
    [shop, { firstDay: inDays(15) }, 'dayOutsideWindow'],
    [shop, { price: 1 }, 'offerRepriced'],
    [shop, { phone: '12345' }, 'mobileInvalid'],
    [{ ...shop, rider: shop.owner }, {}, 'ownBusiness'],
    [firm, { deposit: 1 }, 'offerRepriced'],
    [firm, { lastDay: inDays(0) }, 'rentalLength'],
    [firm, { lastDay: '9999-01-01' }, 'rentalLength'],
    [firm, { lastDay: inDays(3) }, 'closedThatDay'],
  ])
    expect([fields, await outcome(book(rider, offer, fields))]).toEqual([fields, code]);
  expect(
    await outcome(
      call(shop.rider, requestTow, {
        ...CONTACT,
        note: 'Flat',
        id: 't',
        merchantId: shop.id,
        pickup: shop.form.place,
      }),
    ),
  ).toBe('noTowing');
  for (const hour of range(9, 14)) await book(shop.rider, shop.offer, { hour });
  expect(await outcome(book(shop.rider, shop.offer, { hour: 15 }))).toBe('tooManyUnanswered');
});

test('a sign-up records its discount, and is made once however it is repeated', async () => {
  const { offer, rider } = await open('school');
  await Promise.all([book(rider, offer, { id: 'b' }), book(rider, offer, { id: 'b' })]);
  expect(await book(rider, offer)).toBe('b');
  expect(await made.sentBy(rider, 'bookings')).toMatchObject([
    { kind: 'school', total: 200, discount: 100 },
  ]);
  expect(await outcome(book(await newRider(), offer, { id: 'b' }))).toBe('notAllowed');
});

test('an unanswered request lapses at its start, and a tow after half an hour', async () => {
  const {
    owner,
    offer,
    rider,
    id: merchantId,
    form,
  } = await open('repair', { offersTowing: true });
  const id = await book(rider, offer);
  await call(rider, requestTow, {
    ...CONTACT,
    note: 'Flat',
    id: 'tow',
    merchantId,
    pickup: form.place,
  });
  const statusesAfter = async ms => {
    advance(ms);
    await runJob('bookingDeadlines');
    return [(await read('bookings/tow')).status, (await read(`bookings/${id}`)).status];
  };
  expect(await statusesAfter(29 * MINUTE)).toEqual(['requested', 'requested']);
  expect(await statusesAfter(MINUTE)).toEqual(['cancelled', 'requested']);
  expect((await read('bookings/tow')).pickup).toBeNull();
  advance(startOfDay(inDays(1)) + 10 * HOUR - kit.server.now());
  expect(await outcome(made.stepBooking(owner, id, 'accept'))).toBe('movedOn');
  expect(await statusesAfter(0)).toEqual(['cancelled', 'cancelled']);
  expect(await toldTo(rider)).toContain('bookingLapsed');
});
