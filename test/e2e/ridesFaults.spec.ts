import { setLocation } from '../../dev/browser/riding';
import { MINUTE } from '../../domain/core/time';
import { newRoute } from '../support/rides';
import { backEnd, expect, test } from './support/journey';
import { countOf, openRecorder, recordAndSave } from './support/riding';

const { db } = backEnd.server;

test.describe('@rides @faults', () => {
  test('an upload whose answer is lost counts once', async ({ phone }) => {
    const rider = await openRecorder(phone);
    await phone.loseNextAnswer('rides.upload');
    await recordAndSave(phone, 2);
    await expect(phone.button(/km\/h/)).toHaveText([/Uploaded/]);
    expect((await db.doc(`rideTotals/all_${rider.uid}`).get()).data()).toMatchObject({
      rides: 1,
      km: expect.closeTo(2, 2),
    });
  });

  test('an unsent ride goes to the account that recorded it, and to no other', async ({
    phone,
    page,
  }) => {
    const [rider, other] = [await openRecorder(phone), await backEnd.newRider()];
    // Otherwise the app saves the language for one account just as the other signs in.
    for (const { uid } of [rider, other])
      await db.doc(`preferences/${uid}`).update({ language: 'en' });
    phone.expectErrors(/net::ERR_/);
    await page.route('**/api', route =>
      route.request().postData()?.includes('rides.upload') ? route.abort() : route.fallback(),
    );
    await recordAndSave(phone, 2);
    await phone.sees('To upload');
    await phone.signIn(other, '/me/rides');
    await phone.sees('No rides yet');
    await page.unrouteAll();
    await phone.signIn(rider, '/me/rides');
    await phone.sees('Uploaded');
    expect([await countOf('tracks', rider), await countOf('tracks', other)]).toEqual([1, 0]);
  });

  test('a refused ride stays on the phone with its reason', async ({ phone }) => {
    const rider = await openRecorder(phone, 20 * MINUTE);
    phone.expectRefusals();
    await recordAndSave(phone, 2);
    await phone.sees('Not counted');
    await phone.restart();
    await phone.tap(/Not counted/);
    await phone.sees('This ride lies in the future');
    await phone.sees('2.00 km');
    expect(await countOf('tracks', rider)).toBe(0);
  });

  test('a check-in whose answer is lost succeeds when tried again', async ({ phone, page }) => {
    const [rider, route] = [await backEnd.newRider(), await newRoute(backEnd.server)];
    await phone.signIn(rider, `/routes/${route.id}`);
    await setLocation(page, { position: route.landmarks[0] });
    await phone.loseNextAnswer('rides.checkIn');
    await phone.button('Check in').dblclick();
    await phone.sees('Hairpin cannot be reached');
    await phone.tap('Check in');
    await phone.sees('You are checked in');
    expect((await db.doc(`routes/${route.id}`).get()).get('checkInCount')).toBe(1);
  });
});
