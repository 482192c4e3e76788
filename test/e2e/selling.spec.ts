import { randomInt } from 'node:crypto';
import { yuan } from '../../domain/core/figures';
import { unique } from '../support/makers';
import { backEnd, expect, test } from './support/journey';
import { describeBike, market, queueCard } from './support/market';

test.describe('@market', () => {
  test('@check-04 a listing is under review, and absent from the list until staff approve it', async ({
    phone,
    newPhone,
  }) => {
    const [description, price] = [unique('Kept indoors '), randomInt(61_001, 61_999)];
    await phone.signIn(await backEnd.newRider(), '/market');
    await phone.tap('Sell');
    await describeBike(phone, { description, price: String(price) });
    await phone.restart();
    await expect(phone.field('Description')).toHaveValue(description);

    await phone.tap(/^No payout account yet/);
    await phone.fill({ 'Account holder': 'Card Holder', 'Card number': '6200 0000 0000 0006' });
    await phone.tap('Save');
    await phone.sees('That card number is not right');
    await phone.fill({ 'Card number': '6200 0000 0000 0005' });
    await phone.tap('Save');
    await phone.tap('Submit for review');
    await phone.sees('Under review');
    await phone.sees('12,000 km');

    const other = await newPhone();
    await other.open('/market');
    await other.sees(/^\d{4} · [\d,]+ km$/);
    await other.seesNo(yuan(price));

    await other.signIn(await backEnd.newRider({ role: 'staff' }));
    await other.tap(/^Staff queue/);
    await other.find('button', 'Approve', await queueCard(other, description)).click();
    await other.seesNo(description);
    await phone.sees(/^For sale$/);
    await other.open('/market');
    await other.sees(yuan(price));
  });

  test('a rejected listing is edited and submitted again', async ({ phone, newPhone }) => {
    const { id, seller, staff, title } = await market.submit();
    const desk = await newPhone();
    await desk.signIn(staff, '/staff');
    await desk.find('button', 'Reject', await queueCard(desk, title)).click();
    await desk.fill({ Reason: 'The odometer shows 9,000.' });
    await desk.choose('Reject');

    await phone.signIn(seller, '/inbox');
    await phone.tap(/Your listing needs changes/);
    await phone.sees('Staff said: The odometer shows 9,000.');
    await phone.tap('Edit');
    await phone.fill({ Mileage: '9000' });
    await phone.tap('Submit for review');
    await phone.sees('Under review');
    await market.stepListing(staff, id, 'approve');
    await phone.sees(/^For sale$/);
    await phone.sees('9,000 km');
  });

  test('a price cut stays live and reaches whoever hearted it; withdrawing hides it until it is relisted', async ({
    phone,
    newPhone,
  }) => {
    const [{ id, seller, title }, admirer, buyer] = [
      await market.newListing(),
      await backEnd.newRider(),
      await newPhone(),
    ];
    await buyer.signIn(admirer, `/listings/${id}`);
    await buyer.tap('Add to favourites');

    await phone.signIn(seller);
    await phone.tap('My listings');
    await phone.tap(new RegExp(title));
    await phone.tap('Cut price');
    await phone.fill({ 'New price': '1.6万' });
    await phone.find('button', 'Cut price', phone.find('dialog')).click();
    await phone.sees('It must be below ¥15,000');
    await phone.fill({ 'New price': '1万4' });
    await phone.choose('Cut price');
    await buyer.sees('¥1,000 off');
    await expect.poll(() => market.noticesOf(admirer)).toEqual(['priceCut']);

    await phone.tap('Withdraw');
    await phone.choose('Withdraw');
    await buyer.sees('This is no longer here.');
    await buyer.open('/me/favourites');
    await buyer.find('tab', 'Used bikes').click();
    await buyer.sees('This bike is no longer listed');
    await phone.tap('Relist');
    await phone.sees(/^For sale$/);
  });
});
