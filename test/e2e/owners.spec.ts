import { deleteIfUnused } from '../../functions/src/media/sweep';
import { backEnd, expect, test } from './support/journey';

const { server } = backEnd;

async function openNewModel(phone) {
  const [rider, model] = [
    await backEnd.newRider(),
    await backEnd.newModel({ suggestedPrice: 20_000 }),
  ];
  await phone.signIn(rider, `/models/${model.id}`);
  return rider;
}

test.describe('@accounts', () => {
  test('a review is written, edited and deleted, and the rating follows', async ({ phone }) => {
    await openNewModel(phone);
    await phone.tap('Write a review');
    await phone.tap('Publish');
    await phone.sees('This is needed');
    await phone.find('radio', '3 stars').click();
    await phone.fill({ 'Your review': 'Fine so far.' });
    await phone.tap('Publish');
    await phone.sees(/^3\.0$/);

    await phone.tap('Edit my review');
    await expect(phone.field('Your review')).toHaveValue('Fine so far.');
    await phone.find('radio', '5 stars').click();
    await phone.fill({ 'Your review': 'It grew on me.' });
    await phone.tap('Publish');
    await phone.sees(/^5\.0$/);
    await phone.sees('1 review');
    await expect(phone.find('article')).toContainText('It grew on me.');

    await phone.tap('Delete');
    await phone.choose('Delete');
    await phone.sees('Be the first to review it');
    await phone.seesNo('1 review');
  });

  test('a failed upload keeps the draft across a restart, and only what the server lacks is sent again', async ({
    phone,
    page,
  }) => {
    const rider = await openNewModel(phone);
    const stored = async () =>
      (await server.db.collection('uploads').where('ownerId', '==', rider.uid).get()).docs.filter(
        upload => upload.get('complete'),
      );
    const sent = [];
    phone.expectErrors(/net::ERR_FAILED/);
    await page.route('**/media/public/**', route => {
      if (route.request().method() !== 'PUT') return route.fallback();
      return sent.push(route.request().url()) === 1 ? route.abort() : route.fallback();
    });

    await phone.tap('Write a review');
    await phone.find('radio', '4 stars').click();
    await phone.fill({ 'Your review': 'With photos.' });
    await phone.addPhotos(3);
    await phone.sees('A file did not upload');
    await expect.poll(async () => (await stored()).length).toBe(2);
    await phone.tap('Move photo 3 earlier');

    const [swept] = await stored();
    await deleteIfUnused(server, swept);
    await phone.restart();
    await expect(phone.field('Your review')).toHaveValue('With photos.');
    await expect(phone.button(/^Remove photo/)).toHaveCount(3);
    await phone.tap('Publish');
    await phone.sees('Your review is published');
    expect(sent).toHaveLength(5);
    expect(sent.slice(3)).toEqual(
      expect.arrayContaining([sent[0], expect.stringContaining(swept.get('url'))]),
    );
    expect(await stored()).toHaveLength(3);
  });

  test('a photo picked offline is retried from its tile', async ({ phone }) => {
    await openNewModel(phone);
    await phone.tap('Write a review');
    await expect(phone.field('Your review')).toBeVisible();
    await phone.goOffline();
    await phone.addPhotos(1);
    await phone.sees('A file did not upload');
    await phone.goOnline();
    const uploaded = phone.page.waitForResponse(response => response.request().method() === 'PUT');
    await phone.tap('Upload photo 1 again');
    expect((await uploaded).status()).toBe(200);
    await phone.seesNo('A file did not upload');
  });

  test('an implausible price is refused, and a plausible one makes the median', async ({
    phone,
  }) => {
    await openNewModel(phone);
    await phone.tap('Share what I paid');
    await phone.fill({ 'Bare price': '9000', 'On-road price': '2.1万' });
    await phone.tap('Submit');
    await phone.sees('between ¥10,000 and ¥30,000');
    await phone.fill({ 'Bare price': '1万9' });
    await phone.tap('Submit');
    await phone.sees('From 1 owner');
    await phone.sees('¥19,000');
    await phone.sees('¥21,000');
  });
});
