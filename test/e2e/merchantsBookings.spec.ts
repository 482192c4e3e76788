import { haversineKm } from '../../domain/places/geo';
import { inDays } from '../support/merchants';
import { arriveAt, chooseCity, made, rowOf, TYPED_CONTACT } from './support/merchants';
import { backEnd, expect, test } from './support/journey';

test.describe('@merchants', () => {
  test('a free repair slot is booked, accepted and cancelled', async ({ phone, newPhone }) => {
    const shop = await made.newMerchant('repair');
    await made.book(await backEnd.newRider(), await made.newOffer(shop), { hour: 15 });
    await arriveAt(phone, shop, '/');
    await phone.tap('Repair');
    await expect(phone.button(/Sample Road/).first()).toContainText(
      new RegExp(`${shop.name}.*300 m`),
    );
    await phone.tap(rowOf(shop));
    await phone.tap(/Oil change/);
    await expect(phone.find('radio', '15:00')).toBeDisabled();
    await phone.fill(TYPED_CONTACT);
    await phone.tap('Send request');
    await phone.sees('Choose a time.');
    await phone.find('radio', '11:00').click();
    await phone.tap('Send request');
    await phone.sees('Waiting for the business');

    const counter = await newPhone();
    await counter.signIn(shop.owner, '/business');
    await counter.tap('Accept');
    await phone.sees('You are booked in');
    await expect(counter.find('article')).toHaveCount(1);
    await counter.tap('Decline');
    await counter.fill({ Reason: 'No parts' });
    await counter.choose('Decline');
    await phone.open('/me');
    await phone.tap('My bookings');
    await phone.tap(/Oil change.*11:00/);
    await phone.tap('Cancel booking');
    await phone.choose('Cancel booking');
    await phone.sees('Cancelled by the rider');
    await counter.find('tab', 'Over').click();
    await expect(counter.find('article')).toHaveText([/Cancelled/, /Declined/]);
  });

  test('a tow is called for from where the rider stands', async ({ phone, newPhone }) => {
    const shop = await made.newMerchant('repair', { offersTowing: true });
    const plain = await made.newMerchant('repair', { place: shop.form.place });
    const rider = await arriveAt(phone, shop, '/repair');
    await phone.sees(plain.name);
    await phone.find('checkbox', 'Towing').click();
    await phone.button(rowOf(shop)).waitFor();
    await phone.seesNo(plain.name);
    await phone.tap(rowOf(shop));
    await phone.tap('Request a tow');
    await phone.tap('Call 400 000 0000');
    await phone.sees('would now dial 4000000000');
    await phone.fill({ ...TYPED_CONTACT, 'What happened': 'Flat tyre by the bridge' });
    await phone.tap('Send request');
    await phone.sees(/(29|30) min left/);
    const [tow] = await made.sentBy(rider, 'bookings');
    expect(haversineKm(tow.pickup, shop.form.place)).toBeCloseTo(0.295, 2);

    const truck = await newPhone();
    await truck.signIn(shop.owner, '/business');
    await truck.tap(/Flat tyre by the bridge/);
    await truck.sees('Call 139 0013 9000');
    await truck.tap('Accept');
    await phone.sees('The shop is coming');
    await truck.tap('Mark as done');
    await truck.choose('Mark as done');
    await phone.sees('This booking is complete');
  });

  test('a rental search shows only free bikes, and one is booked', async ({ phone }) => {
    const firm = await made.newMerchant('rental', { city: '620100' });
    const [free, out] = [await made.newOffer(firm), await made.newOffer(firm)];
    await made.book(await backEnd.newRider(), out, { firstDay: inDays(2), lastDay: inDays(4) });
    const rider = await arriveAt(phone, firm, '/');
    await phone.tap('Rental');
    await chooseCity(phone, 'Beijing', 'Lanzhou');
    await phone.sees(free.title);
    await phone.seesNo(out.title);
    await phone.tap(/^Return/);
    if (inDays(2).endsWith('-01')) await phone.tap('Previous month');
    await phone.choose(new RegExp(`^${Number(inDays(1).slice(8))} `));
    await phone.tap(new RegExp(out.title));
    await phone.sees('Licence E or D');
    await phone.sees('¥2,000');
    await phone.tap('Book for ¥200');
    await phone.fill(TYPED_CONTACT);
    await phone.tap('Send request');
    await phone.sees('Waiting for the business');
    expect(await made.sentBy(rider, 'bookings')).toMatchObject([
      { offerId: out.id, total: 200, units: [inDays(1)] },
    ]);
  });

  test('a school sign-up records its discount', async ({ phone }) => {
    const school = await made.newMerchant('school');
    await made.newOffer(school, { name: 'Licence D', price: 1080, listPrice: 1380 });
    const rider = await arriveAt(phone, school, '/schools');
    await phone.tap(rowOf(school));
    await phone.tap(/Licence D.*¥1,080.*Save ¥300.*¥1,380/);
    await phone.fill(TYPED_CONTACT);
    await phone.tap('Send request');
    await phone.sees('Waiting for the business');
    await phone.sees('−¥300');
    expect(await made.sentBy(rider, 'bookings')).toMatchObject([
      { kind: 'school', total: 1080, discount: 300 },
    ]);
  });
});
