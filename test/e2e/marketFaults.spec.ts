import { backEnd, expect, test } from './support/journey';
import { describeBike, market, say } from './support/market';

const { db } = backEnd.server;
const UNREACHED = 'Hairpin cannot be reached';

test.describe('@market @faults', () => {
  test('a lost answer and a restart submit one listing', async ({ phone }) => {
    const { seller } = await market.newSeller();
    await phone.signIn(seller, '/sell');
    await describeBike(phone, { description: 'Once only' });
    await phone.loseNextAnswer('market.saveListing');
    await phone.tap('Submit for review');
    await phone.sees(UNREACHED);
    await phone.restart();
    await phone.button('Submit for review').dblclick();
    await phone.sees('Under review');
    const { docs } = await db.collection('listings').where('sellerId', '==', seller.uid).get();
    expect(docs.map(doc => [doc.get('price'), doc.get('version')])).toEqual([[61_800, 1]]);
  });

  test('lost answers make one order, one charge and one payout', async ({ phone }) => {
    const [listing, buyer] = [await market.newListing(), await backEnd.newRider()];
    await phone.signIn(buyer, `/listings/${listing.id}/buy`);
    for (const [name, button] of [
      ['market.startOrder', 'Place order'],
      ['payments.start', 'Pay ¥15,000'],
    ]) {
      await phone.loseNextAnswer(name);
      await phone.tap(button);
      await phone.sees(UNREACHED);
      await phone.restart();
      await phone.tap(button);
    }
    await phone.choose('Succeed');
    await phone.sees('Hairpin holds your money');

    const { docs } = await db.collection('escrowOrders').where('buyerId', '==', buyer.uid).get();
    expect(docs).toHaveLength(1);
    await market.stepOrder(listing.seller, docs[0].id, 'handOver');
    await phone.loseNextAnswer('market.stepOrder');
    await phone.tap('Confirm receipt');
    await phone.choose('Confirm receipt');
    await phone.sees(/^Completed$/);
    await market.stepOrder(buyer, docs[0].id, 'confirm', { seen: 3 });
    expect(await market.moneyOf(docs[0].id)).toEqual({
      taken: 15_000,
      refunded: 0,
      paidOut: 15_000,
    });
  });

  test('messages written offline show as sending, outlast a restart, and arrive once and in order', async ({
    phone,
    page,
  }) => {
    const [listing, buyer] = [await market.newListing(), await backEnd.newRider()];
    const arrived = async () =>
      (await db.collectionGroup('messages').where('userId', '==', buyer.uid).get()).docs
        .map(doc => doc.data())
        .sort((a, b) => a.sentAt - b.sentAt)
        .map(({ text }) => text);
    const outbox = () =>
      page.evaluate(
        uid =>
          Object.entries(localStorage).find(([key]) => key.includes(uid) && key.endsWith('outbox')),
        buyer.uid,
      );
    await phone.signIn(buyer, `/listings/${listing.id}/chat`);
    await phone.sees('No messages yet');

    await phone.goOffline();
    await say(phone, 'One');
    await say(phone, 'Two');
    await phone.restart();
    await expect(phone.text('Sending…')).toHaveCount(2);
    const unconfirmed = await outbox();
    await phone.goOnline();
    await phone.seesNo('Sending…');
    expect(await arrived()).toEqual(['One', 'Two']);

    // As if the app had been killed after both were written and before it heard so.
    await page.evaluate(
      ([key, text]) => localStorage.setItem(key, text.replace('"new"', '"tried"')),
      unconfirmed,
    );
    await phone.restart();
    await say(phone, 'Three');
    await phone.seesNo('Sending…');
    expect(await arrived()).toEqual(['One', 'Two', 'Three']);
    await expect(phone.find('article')).toHaveCount(3);
  });
});
