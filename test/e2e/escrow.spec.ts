import { backEnd, expect, test } from './support/journey';
import { market, queueCard } from './support/market';

test.describe('@market', () => {
  test('@check-05 paying reserves the bike, and confirming completes the order and sells it', async ({
    phone,
    newPhone,
  }) => {
    const [{ id, seller }, sellers] = [await market.newListing(), await newPhone()];
    await sellers.signIn(seller, `/listings/${id}`);
    await phone.signIn(await backEnd.newRider(), `/listings/${id}`);
    await phone.tap('Buy with escrow');
    await phone.tap('Place order');
    await phone.sees('15 min left');
    await phone.tap('Pay ¥15,000');
    await phone.choose('Decline');
    await phone.sees('The payment was declined');
    await phone.tap('Pay ¥15,000');
    await phone.choose('Succeed and call back twice');
    await phone.sees('Hairpin holds your money');

    await sellers.sees(/^Reserved$/);
    await sellers.tap('View order');
    await sellers.tap('Mark handed over');
    await sellers.choose('Mark handed over');

    await phone.find('checkbox', /^Frame and engine numbers/).click();
    await phone.restart();
    await expect(phone.find('checkbox', /^Frame and engine numbers/)).toBeChecked();
    await phone.tap('Confirm receipt');
    await phone.choose('Confirm receipt');
    await phone.sees(/^Completed$/);
    await sellers.tap('Back');
    await sellers.sees(/^Sold$/);

    const { status, orderId } = await market.listing(id);
    expect([status, (await market.order(orderId)).status]).toEqual(['sold', 'completed']);
    await expect
      .poll(() => market.moneyOf(orderId))
      .toEqual({ taken: 15_000, refunded: 0, paidOut: 15_000 });
  });

  test('a payment that hangs can be cancelled, which frees the bike, and is returned when it lands', async ({
    phone,
    newPhone,
  }) => {
    const [listing, buyer, onlooker] = [
      await market.newListing(),
      await backEnd.newRider(),
      await newPhone(),
    ];
    const id = await market.hold(buyer, listing);
    await onlooker.open(`/listings/${listing.id}`);
    await expect(onlooker.button('On hold')).toBeDisabled();

    await phone.signIn(buyer, `/trades/${id}`);
    await phone.tap('Pay ¥15,000');
    await phone.choose('Hang for 20 minutes');
    await phone.sees('No payment has arrived yet');
    await phone.tap('Cancel order');
    await phone.choose('Cancel order');
    await expect(onlooker.button('Buy with escrow')).toBeEnabled();

    await backEnd.server.db.doc(`sandboxCharges/escrow_${id}.1`).update({ landsAt: new Date() });
    await backEnd.server.db.doc(`charges/escrow_${id}.1`).update({ checkAt: new Date() });
    await backEnd.runJobs();
    await phone.sees('Late payment returned');
  });

  test('a dispute is opened with photos, answered, and refunded by staff', async ({
    phone,
    newPhone,
  }) => {
    const { id, buyer, seller, staff, listing } = await market.newPaidOrder();
    await market.stepOrder(seller, id, 'ship', { reason: 'Farhill Freight 123' });
    await phone.signIn(buyer);
    await phone.tap('Escrow orders');
    await phone.tap(new RegExp(listing.title));
    await phone.sees('Farhill Freight 123');
    await phone.tap('Open a dispute');
    await phone.fill({ 'What happened': 'The fork leaks.' });
    await phone.addPhotos(1);
    await expect(phone.button('Remove photo 1')).toBeVisible();
    await phone.choose('Open a dispute');
    await phone.sees('all deadlines are frozen');

    const other = await newPhone();
    const photo = other.page.waitForResponse(
      response =>
        response.url().includes('/media/private/') && response.request().method() === 'GET',
      { timeout: 60_000 },
    );
    await other.signIn(seller, `/trades/${id}`);
    expect((await photo).status()).toBe(200);
    await other.tap('Give your side');
    await other.fill({ 'What happened': 'It left here dry.' });
    await other.choose('Give your side');
    await other.open('/me/delete');
    await other.fill({ 'Type DELETE to confirm': 'DELETE' });
    other.expectRefusals();
    await other.tap('Delete my account');
    await other.sees(`Your order for the ${listing.title} has ¥15,000 in escrow`);

    await other.signIn(staff, '/staff');
    await other.find('tab', /^Disputes/).click();
    const card = await queueCard(other, listing.title);
    await expect(card).toContainText(/It left here dry.*The fork leaks/);
    await other.find('button', 'Refund buyer', card).click();
    await other.fill({ Reason: 'The leak was not declared.' });
    await other.choose('Refund buyer');
    await phone.sees('The leak was not declared.');
    await expect
      .poll(() => market.moneyOf(id))
      .toEqual({ taken: 15_000, refunded: 15_000, paidOut: 0 });
  });
});
