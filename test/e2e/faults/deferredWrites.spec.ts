import { DEMO_PASSWORD } from '../../../dev/logins';
import { community } from '../support/community';
import { backEnd, expect, test } from '../support/journey';
import { market, say } from '../support/market';
import { openRecorder, recordAndSave } from '../support/riding';
import { countDocuments } from '../support/serverState';

const { db } = backEnd.server;

test.describe('@faults', () => {
  test('@community a like tapped while signed out is written after sign-in', async ({ phone }) => {
    const [author, rider] = await community.riders(2);
    await phone.open(`/circles/${(await community.newPost(author)).circleId}`);
    await phone.tap('Like, 0 likes');
    await phone.find('tab', 'Password').click();
    await phone.fill({ 'E-mail': rider.email, Password: DEMO_PASSWORD });
    await phone.tap('Sign in');
    await expect(phone.button('Unlike, 1 like')).toBeVisible();
    await expect.poll(() => countDocuments('likes', { userId: rider.uid })).toBe(1);
  });

  test('@market messages written offline arrive in order', async ({ phone }) => {
    const [buyer, listing] = await Promise.all([backEnd.newRider(), market.newListing()]);
    await phone.signIn(buyer, `/listings/${listing.id}/chat`);
    await phone.sees('No messages yet');
    await phone.goOffline();
    await say(phone, 'One');
    await say(phone, 'Two');
    await phone.restart();
    await expect(phone.text('Sending…')).toHaveCount(2);

    await phone.goOnline();
    await phone.seesNo('Sending…');
    const { docs } = await db.collectionGroup('messages').where('userId', '==', buyer.uid).get();
    const messages = docs.map(doc => doc.data()).sort((a, b) => a.sentAt - b.sentAt);
    expect(messages.map(message => message.text)).toEqual(['One', 'Two']);
  });

  test('@market an outbox entry that the server already has is not sent again', async ({
    phone,
    page,
  }) => {
    const [buyer, listing] = await Promise.all([backEnd.newRider(), market.newListing()]);
    const outboxKey = `v1/riders/${buyer.uid}/outbox`;
    await phone.signIn(buyer, `/listings/${listing.id}/chat`);
    await phone.sees('No messages yet');
    const route = await phone.interceptRequest('messages', () => say(phone, 'One'));
    const unconfirmedOutbox = await page.evaluate(key => localStorage.getItem(key), outboxKey);
    await route.continue();
    await phone.seesNo('Sending…');

    // Restores the state of an app that was killed before it received the confirmation.
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [outboxKey, unconfirmedOutbox],
    );
    await phone.restart();
    await say(phone, 'Two');
    await phone.seesNo('Sending…');
    const messages = await db.collectionGroup('messages').where('userId', '==', buyer.uid).get();
    expect(messages.size).toBe(2);
  });

  test('@rides an unsent ride is uploaded only to the account that recorded it', async ({
    phone,
    page,
  }) => {
    const [rider, otherRider] = [await openRecorder(phone), await backEnd.newRider()];
    // Otherwise the app saves the language for one account just as the other signs in.
    for (const { uid } of [rider, otherRider])
      await db.doc(`preferences/${uid}`).update({ language: 'en' });
    phone.expectErrors(/net::ERR_/);
    await page.route('**/api', route =>
      route.request().postData()?.includes('rides.upload') ? route.abort() : route.fallback(),
    );
    await recordAndSave(phone, 2);
    await phone.sees('To upload');
    await phone.signIn(otherRider, '/me/rides');
    await phone.sees('No rides yet');

    await page.unrouteAll();
    await phone.signIn(rider, '/me/rides');
    await phone.sees('Uploaded');
    expect(await countDocuments('tracks', { userId: rider.uid })).toBe(1);
    expect(await countDocuments('tracks', { userId: otherRider.uid })).toBe(0);
  });
});
