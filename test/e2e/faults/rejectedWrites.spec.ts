import { MINUTE } from '../../../domain/core/time';
import { community } from '../support/community';
import { backEnd, expect, test } from '../support/journey';
import { arriveAt, made as merchants, TYPED_CONTACT } from '../support/merchants';
import { openRecorder, recordAndSave } from '../support/riding';
import { countDocuments } from '../support/serverState';

test.describe('@faults', () => {
  test('a request with no response times out with an error message', async ({ phone }) => {
    await phone.signIn(await backEnd.newRider(), '/me/profile');
    await phone.fill({ 'Display name': 'Renamed' });
    await phone.interceptRequest('users', () => phone.tap('Save'));
    await phone.sees('Check your connection');
    await expect(phone.button('Save')).toBeEnabled();
  });

  test('@community an optimistic like is rolled back when the rules reject it', async ({
    phone,
  }) => {
    phone.expectRefusals();
    const [author, rider] = await community.riders(2);
    const post = await community.newPost(author);
    await phone.signIn(rider, `/circles/${post.circleId}`);
    const route = await phone.interceptRequest('likes', () => phone.tap('Like, 0 likes'));
    await expect(phone.button('Unlike, 1 like')).toBeVisible();

    await route.continue({
      postData: route.request().postData().replace(`"${post.id}"`, '"missing-post"'),
    });
    await phone.sees('not allowed');
    await expect(phone.button('Like, 0 likes')).toBeVisible();
    expect(await countDocuments('likes', { userId: rider.uid })).toBe(0);
  });

  test('@merchants a booking form keeps its values when another rider takes the slot', async ({
    phone,
  }) => {
    phone.expectRefusals();
    const shop = await merchants.newMerchant('repair');
    const offer = await merchants.newOffer(shop);
    await arriveAt(phone, shop, `/book/${offer.id}`);
    await phone.find('radio', '10:00').click();
    await phone.fill(TYPED_CONTACT);
    await merchants.book(await backEnd.newRider(), offer);
    await phone.tap('Send request');
    await phone.sees('That time is no longer free');
    await expect(phone.find('radio', '10:00')).toBeDisabled();

    await phone.find('radio', '12:00').click();
    await phone.tap('Send request');
    await phone.sees('Waiting for the business');
  });

  test('@rides a rejected ride stays on the device with the reason', async ({ phone }) => {
    phone.expectRefusals();
    const rider = await openRecorder(phone, 20 * MINUTE);
    await recordAndSave(phone, 2);
    await phone.sees('Not counted');
    await phone.restart();
    await phone.tap(/Not counted/);
    await phone.sees('This ride lies in the future');
    await phone.sees('2.00 km');
    expect(await countDocuments('tracks', { userId: rider.uid })).toBe(0);
  });
});
