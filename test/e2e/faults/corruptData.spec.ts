import { writeAll } from '../../../dev/seed/seeding';
import { backEnd, expect, test } from '../support/journey';

const { server } = backEnd;

test.describe('@faults', () => {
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
