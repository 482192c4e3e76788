import { community } from '../support/community';
import { backEnd, expect, test } from '../support/journey';
import { market } from '../support/market';
import { made as merchants, TYPED_CONTACT } from '../support/merchants';
import { countDocuments } from '../support/serverState';

test.describe('@faults drafts', () => {
  test('a prefilled form reuses its request id after a lost response and a reload', async ({
    phone,
  }) => {
    const rider = await backEnd.newRider();
    const dealer = await merchants.newMerchant('dealer', { brandIds: ['honda'] });
    const formPath = `/ask-price?modelId=honda-cm300&merchantId=${dealer.id}`;
    await phone.signIn(rider, formPath);
    await phone.fill(TYPED_CONTACT);
    await phone.tap('Send enquiry');
    await phone.sees('Compare quotes');

    // The first enquiry's contact details prefill the second, so no field is edited.
    await phone.open(formPath);
    await phone.dropResponse('merchants.ask', () => phone.tap('Send enquiry'));
    await phone.restart();
    await phone.tap('Send enquiry');
    await phone.sees('Compare quotes');
    expect(await countDocuments('enquiries', { userId: rider.uid })).toBe(2);
  });

  test('a post that is edited after a lost response has the edited text', async ({ phone }) => {
    const rider = await backEnd.newRider();
    const circle = await community.newCircle();
    await phone.signIn(rider, `/circles/${circle.id}/write`);
    await phone.fill({ 'Your post': 'First version' });
    await phone.dropResponse('posts', () => phone.tap('Publish'));
    await phone.fill({ 'Your post': 'Second version' });
    await phone.tap('Publish');
    await phone.sees('Your post is up');
    expect(await community.where('posts', 'userId', rider.uid)).toMatchObject([
      { text: 'Second version' },
    ]);
  });

  test('a sheet’s draft does not prefill the same sheet of another document', async ({ phone }) => {
    const firstListing = await market.newListing();
    const secondListing = await market.newListing({}, firstListing);
    await phone.signIn(firstListing.seller, `/listings/${firstListing.id}`);
    await phone.tap('Cut price');
    await phone.fill({ 'New price': '14000' });

    await phone.open(`/listings/${secondListing.id}`);
    await phone.tap('Cut price');
    await expect(phone.field('New price')).toHaveValue('');
  });

  test('a card number is never stored on the device', async ({ phone, page }) => {
    const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
    await phone.signIn(await backEnd.newRider(), '/me/payout');
    await phone.fill({ 'Card number': '6200000000000005', 'Account holder': 'Card Holder' });
    await expect.poll(readStorage).toContain('Card Holder');
    expect(await readStorage()).not.toContain('6200000000000005');
  });
});
