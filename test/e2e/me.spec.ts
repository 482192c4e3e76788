import { DEMO_PASSWORD } from '../../dev/logins';
import { MINUTE } from '../../domain/core/time';
import { findUser, setSuspension } from '../../functions/src/accounts/users';
import { notify } from '../../functions/src/inbox/notify';
import { backEnd, expect, test } from './support/journey';

const { server } = backEnd;
const keptOnPhone = page => page.evaluate(() => JSON.stringify(localStorage));

test.describe('@accounts', () => {
  test('a rider edits their profile and garage, and changes language', async ({ phone }) => {
    const rider = await backEnd.newRider();
    await phone.signIn(rider);
    await phone.tap('Edit profile');
    await phone.addPhotos(1);
    await phone.fill({ 'Display name': '<b>山路</b> {{x}}' });
    await phone.tap('Save');
    await phone.sees('<b>山路</b> {{x}}');
    expect((await server.db.doc(`users/${rider.uid}`).get()).get('avatarUrl')).toContain(
      `public/${rider.uid}/`,
    );

    await phone.tap('My bikes');
    await phone.tap('Add your first bike');
    await phone.tap('Model: Choose');
    await phone.fill({ 'Search models': 'monster' });
    await phone.choose(/Ducati Monster/);
    await phone.fill({ Mileage: '1.2万' });
    await phone.tap('Save');
    await expect(phone.button(/^Ducati Monster/)).toContainText('12,000 km');
    await phone.tap('Edit bike');
    await phone.tap('Remove from my garage');
    await phone.choose('Remove');
    await phone.sees('Your garage is empty');

    await phone.open('/settings');
    await phone.tap(/^Language/);
    await phone.choose('简体中文', 'radio');
    await phone.restart();
    await phone.sees('退出登录');
  });

  test('a notice is counted, raised unless muted, and opens its screen', async ({
    phone,
    page,
  }) => {
    await page.addInitScript(() => {
      window.raised = [];
      window.Notification = class {
        static permission = 'granted';
        static requestPermission = async () => 'granted';
        constructor(_, { body }) {
          window.raised.push(body.split(' ')[0]);
        }
      };
    });
    const rider = await backEnd.newRider();
    const send = label =>
      notify(server, {
        userId: rider.uid,
        key: 'passkeyAdded',
        values: { label },
        link: '/me/security',
        about: label,
      });
    await phone.signIn(rider);
    await send('First');
    await expect(phone.button('Notifications 2')).toBeVisible();
    await expect.poll(() => page.evaluate(() => window.raised)).toEqual(['“First”']);

    await phone.tap('Settings');
    await phone.find('switch', 'Account and security').click();
    await phone.tap('Back');
    await Promise.all(['A', 'B', 'C'].map(send));
    await phone.tap('Notifications 5');
    await phone.tap(/“First”/);
    await phone.sees('Passkeys');
    expect(await page.evaluate(() => window.raised)).toEqual(['“First”']);
    await phone.tap('Back');
    await phone.tap('Back');
    await expect(phone.button('Notifications')).toBeVisible();
  });

  test('the session survives an offline restart, and the next rider sees nothing of it', async ({
    phone,
  }) => {
    const [first, second] = [await backEnd.newRider(), await backEnd.newRider()];
    await phone.signIn(first, '/models/honda-cm300/my-review');
    await phone.fill({ 'Your review': 'My private draft' });
    await phone.open('/me');
    await phone.sees(first.displayName);
    await phone.goOffline();
    await phone.restart();
    await phone.sees(first.displayName);
    await phone.goOnline();

    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.choose('Sign out');
    await expect.poll(() => keptOnPhone(phone.page)).not.toContain(first.displayName);
    await phone.signIn(second, '/me/drafts');
    await phone.sees('No drafts');
    await phone.signIn(first, '/me/drafts');
    await phone.tap(/Review of Honda CM300/);
    await expect(phone.field('Your review')).toHaveValue('My private draft');
  });

  test('a suspension bites at once, and browsing goes on', async ({ phone }) => {
    const rider = await backEnd.newRider();
    await phone.signIn(rider, '/me/bikes');
    await phone.sees('Your garage is empty');
    await setSuspension(server, rider.uid, 'Repeated spam');
    await phone.sees('Repeated spam');
    await phone.tap('Go back');
    await phone.sees('Most viewed');
  });

  test('deleting an account takes a fresh sign-in and a typed word, and the phone forgets it', async ({
    phone,
    page,
  }) => {
    const rider = await backEnd.newRider();
    await phone.signIn(rider, '/models/honda-cm300/my-review');
    await phone.fill({ 'Your review': 'A draft' });
    await page.clock.setSystemTime(Date.now() + 6 * MINUTE);
    await phone.open('/settings');
    await phone.tap('Delete account');
    await phone.sees('Sign in once more');
    await phone.find('tab', 'Password').click();
    await phone.fill({ Password: DEMO_PASSWORD });
    await phone.tap('Sign in');
    await page.clock.setSystemTime(Date.now());

    await phone.tap('Delete my account');
    await phone.sees('Type DELETE.');
    await phone.fill({ 'Type DELETE to confirm': 'delete ' });
    await phone.tap('Delete my account');
    await phone.sees('Your account is deleted');
    expect(await findUser(server, { uid: rider.uid })).toBeUndefined();
    await expect.poll(() => keptOnPhone(page)).not.toContain(rider.uid);
  });

  test('deleting the Auth user erases the rider and ends their session', async ({ phone }) => {
    const rider = await backEnd.newRider();
    phone.expectRefusals();
    await phone.signIn(rider);
    await server.auth.deleteUser(rider.uid);
    await phone.sees('Your session has ended');
    await expect
      .poll(async () => (await server.db.doc(`users/${rider.uid}`).get()).exists)
      .toBe(false);
  });
});
