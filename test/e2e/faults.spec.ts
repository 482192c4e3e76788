import { range } from 'es-toolkit';
import { DEMO_PASSWORD } from '../../dev/logins';
import { writeAll } from '../../dev/seed/seeding';
import { endSessions } from '../../functions/src/accounts/users';
import { backEnd, expect, test } from './support/journey';

const { server } = backEnd;
const ownedBy = async (collection, { uid }) =>
  (await server.db.collection(collection).where('userId', '==', uid).get()).size;

/** Forms that write. `typed` must outlive every fault, and `made` counts what the server then has. */
const FORMS = {
  'a review': {
    path: model => `/models/${model.id}/my-review`,
    choose: phone => phone.find('radio', '4 stars').click(),
    typed: { 'Your review': 'Typed once.' },
    button: 'Publish',
    request: '"writes"',
    made: rider => ownedBy('reviews', rider),
  },
  'a price report': {
    path: model => `/models/${model.id}/my-price`,
    typed: { 'Bare price': '1万9', 'On-road price': '2.1万' },
    button: 'Submit',
    request: 'catalogue.reportPrice',
    made: rider => ownedBy('priceReports', rider),
  },
  'a bike': {
    path: () => '/me/bikes/edit',
    choose: phone => phone.tap('Model: Choose').then(() => phone.choose(/CFMOTO 450SR/)),
    typed: { Nickname: 'Blue' },
    button: 'Save',
    request: '"writes"',
    made: rider => ownedBy('bikes', rider),
  },
  'a profile': {
    path: () => '/me/profile',
    typed: { 'Display name': 'Renamed' },
    button: 'Save',
    request: '"writes"',
    made: async ({ uid }) =>
      Number((await server.db.doc(`users/${uid}`).get()).get('displayName') === 'Renamed'),
  },
};

test.describe('@faults', () => {
  for (const [name, { path, choose, typed, button, request, made }] of Object.entries(FORMS)) {
    test(`${name} survives no network, a reload, an expiry, a lost answer and a double tap`, async ({
      phone,
    }) => {
      const rider = await backEnd.newRider();
      const expectIntact = async () => {
        for (const [label, value] of Object.entries(typed))
          await expect(phone.field(label)).toHaveValue(value);
      };
      phone.expectRefusals();
      await phone.signIn(rider, path(await backEnd.newModel()));
      await choose?.(phone);
      await phone.fill(typed);

      await phone.goOffline();
      await phone.tap(button);
      await phone.sees('Check your connection');
      await phone.goOnline();
      await phone.restart();
      await expectIntact();

      await endSessions(server, rider.uid);
      await phone.sees('Your session has ended');
      await phone.find('tab', 'Password').click();
      await phone.fill({ 'E-mail': rider.email, Password: DEMO_PASSWORD });
      await phone.tap('Sign in');
      await expectIntact();
      expect(await made(rider)).toBe(0);

      await phone.loseNextAnswer(request);
      await phone.tap(button);
      await phone.sees('Check your connection');
      await expectIntact();
      await phone.button(button).dblclick();
      await phone.sees('Find your next ride');
      expect(await made(rider)).toBe(1);
    });
  }

  test('a server that never answers ends in a message, not an endless spinner', async ({
    phone,
    page,
  }) => {
    await phone.signIn(await backEnd.newRider(), '/me/profile');
    await phone.fill({ 'Display name': 'Patient' });
    await page.route('**/documents:commit*', () => undefined);
    await phone.tap('Save');
    await phone.sees('Check your connection');
    await expect(phone.button('Save')).toBeEnabled();
  });

  test('a heart that cannot be saved is taken back', async ({ phone }) => {
    await phone.signIn(await backEnd.newRider(), `/models/${(await backEnd.newModel()).id}`);
    await phone.sees('Be the first to review it');
    await phone.goOffline();
    await phone.tap('Add to favourites');
    await phone.sees('Check your connection');
    await expect(phone.button('Remove from favourites')).toHaveCount(0);
  });

  test('a malformed document leaves the rest of its list', async ({ phone }) => {
    const { id: modelId } = await backEnd.newModel();
    const review = {
      modelId,
      userId: 'rider',
      rating: 5,
      text: 'Well formed',
      photoUrls: [],
      createdAt: Date.now(),
      updatedAt: Date.now(),
    };
    await writeAll(server, [
      [`reviews/${modelId}_a`, review],
      [`reviews/${modelId}_b`, { ...review, text: { not: 'text' }, photoUrls: 7 }],
    ]);
    await phone.open(`/models/${modelId}/reviews`);
    await expect(phone.find('article')).toHaveText([/Well formed/]);
  });

  test('damaged storage is loaded afresh', async ({ phone, page }) => {
    await phone.open('/brands/honda');
    await phone.sees('Honda CM300');
    await page.evaluate(() =>
      Object.keys(localStorage).forEach(key => localStorage.setItem(key, '{damaged')),
    );
    await phone.restart();
    await phone.sees('Honda CM300');
  });

  test('a screen that crashes offers a way back, and a retry that mends it', async ({
    phone,
    page,
  }) => {
    const spoil = () =>
      page.evaluate(() => {
        const key = Object.keys(localStorage).find(name =>
          name.includes('["model","honda-cm300"]'),
        );
        const entry = key && JSON.parse(localStorage[key]);
        if (entry)
          localStorage[key] = JSON.stringify({
            ...entry,
            state: { ...entry.state, data: { ...entry.state.data, specs: null } },
          });
        return !!entry;
      });
    phone.expectErrors(/TypeError|error occurred in/);
    await phone.open('/models/honda-cm300');
    await phone.sees('Median on-road');
    await phone.goOffline();
    await expect.poll(spoil).toBe(true);
    await phone.restart();
    await phone.sees('This screen ran into a problem');
    await expect(phone.button('Back')).toBeVisible();
    await phone.goOnline();
    await phone.seesNo('No connection');
    await phone.tap('Retry');
    await phone.sees('Median on-road');
  });
});

test('@screens a list scrolled through 1,000 rows keeps few of them mounted', async ({
  phone,
  page,
}) => {
  test.slow();
  const rider = await backEnd.newRider();
  const notice = index => ({
    userId: rider.uid,
    key: 'passkeyAdded',
    values: { label: `Key ${index}` },
    link: '/me',
    read: true,
    createdAt: Date.now() - index * 1000,
  });
  await writeAll(
    server,
    range(1, 1001).map(index => [`notices/${rider.uid}-${index}`, notice(index)]),
  );
  await phone.signIn(rider, '/inbox');
  await phone.sees('“Key 1”');
  await page.mouse.move(200, 400);

  let mostMounted = 0;
  while (!(await phone.text('“Key 1000”').isVisible())) {
    await page.mouse.wheel(0, 3000);
    await page.waitForTimeout(100);
    mostMounted = Math.max(mostMounted, await page.getByText(/“Key \d+”/).count());
  }
  expect(mostMounted).toBeLessThan(50);
});
