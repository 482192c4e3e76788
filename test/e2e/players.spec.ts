import { expect, test } from './support/journey';

/** The position of each sound that the browser is really playing. */
const sounding = page =>
  page.evaluate(() =>
    [...window.played].filter(media => !media.paused).map(media => media.currentTime),
  );
const expectPast = (page, seconds) =>
  expect
    .poll(async () => (await sounding(page))[0] ?? 0, { intervals: [100] })
    .toBeGreaterThan(seconds);

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.played.add(this);
      return play.call(this);
    };
  }),
);

test.describe('@articles players', () => {
  test('a clip plays, pauses and seeks, alone, and stops on leaving', async ({ phone, page }) => {
    await phone.open('/models/cfmoto-450sr');
    await phone.tap('Play 450SR · clip 2');
    await expectPast(page, 0.5);
    await phone.tap('Pause 450SR · clip 2');
    expect(await sounding(page)).toEqual([]);
    await phone.find('slider').click();
    await expect(phone.find('slider')).toHaveAttribute('aria-valuetext', '0:04');
    await phone.tap('Play 450SR · clip 2');
    expect((await sounding(page))[0]).toBeGreaterThan(4);

    await phone.tap('Play 450SR · clip 1');
    await expect(phone.find('slider')).toHaveAccessibleName(/clip 1/);
    await expectPast(page, 0.2);
    expect(await sounding(page)).toHaveLength(1);
    await phone.tap(/^Open picture 1/);
    await phone.sees('Pinch or double-tap');
    expect(await sounding(page)).toEqual([]);
  });

  test('Compare plays its clips one after another', async ({ phone, page }) => {
    await phone.open('/articles/450sr-or-ninja-500');
    await phone.tap('Compare these 2 models');
    await expect(phone.button(/^Play .* clip/)).toHaveCount(4);
    await phone.tap('Play one after another');
    for (const clip of ['Ninja 500 · clip 1', 'Ninja 500 · clip 2', '450SR · clip 1'])
      await expect(phone.button(`Pause ${clip}`)).toBeVisible();
    await expectPast(page, 0.2);
  });

  test('a clip that failed plays on Retry', async ({ phone, page }) => {
    await phone.open('/articles/small-fours');
    await phone.sees('400 times a second');
    await phone.goOffline();
    await phone.tap(/^Play 4-cylinder/);
    await phone.sees('The sound did not load');
    await phone.goOnline();
    await phone.find('button', 'Retry', phone.find('alert')).click();
    await expectPast(page, 0.5);
  });

  test("an article's video advances", async ({ phone, page }) => {
    await phone.open('/articles/slow-speed-test');
    await phone.tap('Play Sample animation');
    await expectPast(page, 1);
  });
});
