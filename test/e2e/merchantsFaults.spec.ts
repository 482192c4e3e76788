import { stepBooking } from '../../domain/merchants/booking';
import { arriveAt, made, TYPED_CONTACT, TYPED_QUOTE } from './support/merchants';
import { backEnd, expect, test } from './support/journey';

/** Sends a form, loses the answer, restarts, and sends it again with a double tap. */
async function sendThroughFaults(phone, call, button) {
  await phone.loseNextAnswer(call);
  await phone.tap(button);
  await phone.sees('Hairpin cannot be reached');
  await phone.restart();
  await phone.button(button).dblclick();
}

test.describe('@merchants @faults', () => {
  test('lost answers and restarts make one enquiry and one quote', async ({ phone }) => {
    const dealer = await made.newMerchant('dealer', { brandIds: ['honda'] });
    const rider = await arriveAt(
      phone,
      dealer,
      `/ask-price?modelId=honda-cm300&merchantId=${dealer.id}`,
    );
    await phone.fill(TYPED_CONTACT);
    await sendThroughFaults(phone, 'merchants.ask', 'Send enquiry');
    await phone.sees('Compare quotes');
    const [{ id }] = await made.sentBy(rider, 'enquiries');

    await phone.signIn(dealer.owner, `/enquiries/${id}/quote`);
    await phone.fill(TYPED_QUOTE);
    await sendThroughFaults(phone, 'merchants.quote', /^Send quote/);
    await phone.sees('Quote sent');
    expect(await made.sentBy(rider, 'enquiries')).toMatchObject([
      { version: 2, quote: { bike: 26_000 } },
    ]);
  });

  test('a booking outlasts no network, a lost answer and a restart, and takes one slot', async ({
    phone,
  }) => {
    const shop = await made.newMerchant('repair');
    const rider = await arriveAt(phone, shop, `/book/${(await made.newOffer(shop)).id}`);
    await phone.find('radio', '11:00').click();
    await phone.fill(TYPED_CONTACT);
    await phone.goOffline();
    await phone.tap('Send request');
    await phone.sees('Hairpin cannot be reached');
    await phone.goOnline();
    await phone.restart();
    await sendThroughFaults(phone, 'merchants.book', 'Send request');
    await phone.sees('Waiting for the business');
    expect((await made.read(`merchants/${shop.id}`)).taken).toHaveLength(1);

    const [{ id }] = await made.sentBy(rider, 'bookings');
    await phone.signIn(shop.owner, `/bookings/${id}`);
    await phone.loseNextAnswer('merchants.stepBooking');
    await phone.tap('Accept');
    await phone.sees('Expect the rider');
    await backEnd.call(shop.owner, stepBooking, { id, action: 'accept', seen: 1 });
    expect(await made.sentBy(rider, 'bookings')).toMatchObject([
      { status: 'confirmed', version: 2 },
    ]);
  });

  test('a slot that goes while the form is open is refused, and nothing typed is lost', async ({
    phone,
  }) => {
    const shop = await made.newMerchant('repair');
    const offer = await made.newOffer(shop);
    await arriveAt(phone, shop, `/book/${offer.id}`);
    await phone.find('radio', '10:00').click();
    await phone.fill(TYPED_CONTACT);
    await made.book(await backEnd.newRider(), offer);
    phone.expectRefusals();
    await phone.tap('Send request');
    await phone.sees('That time is no longer free');
    await expect(phone.find('radio', '10:00')).toBeDisabled();
    await phone.find('radio', '12:00').click();
    await phone.tap('Send request');
    await phone.sees('Waiting for the business');
  });

  test('a lost answer and a restart add one service', async ({ phone }) => {
    const shop = await made.newMerchant('repair');
    await phone.signIn(shop.owner, '/business/offers/edit');
    await phone.fill({ Name: 'Tyres', Price: '90' });
    await sendThroughFaults(phone, 'merchants.saveOffer', 'Save');
    await phone.sees(/^Saved$/);
    expect(
      (await backEnd.server.db.collection('offers').where('merchantId', '==', shop.id).get()).size,
    ).toBe(1);
  });
});
