import { range } from 'es-toolkit';
import { newArticle } from '../support/content';
import { unique } from '../support/makers';
import { backEnd, expect, test } from './support/journey';

const { server } = backEnd;
const COMPARISON = /^450SR or Ninja 500/;
const kept = (page, text) =>
  page.waitForFunction(part => Object.keys(localStorage).some(key => key.includes(part)), text);

test.describe('@articles', () => {
  test('a comparison is filtered for, zoomed, shared and opened in Compare', async ({
    phone,
    newPhone,
  }) => {
    await phone.open('/articles');
    await phone.sees('From one cylinder to four');
    await phone.find('radio', 'Comparison').click();
    await phone.seesNo('From one cylinder to four');
    await phone.find('link', COMPARISON).click();
    await expect(phone.find('table')).toContainText('¥28,580');
    await phone.find('button', /^Open picture/, phone.find('article')).click();
    await phone.sees('Pinch or double-tap');
    await phone.tap('Back');

    await phone.tap('Share');
    const [link] = (await phone.text('would now share').innerText()).match(/http\S+/);
    const friend = await newPhone();
    await friend.open(link);
    await expect(friend.find('heading', COMPARISON)).toBeVisible();
    await expect(friend.button(/^Kawasaki Ninja 500/)).toBeVisible();
    await friend.tap('Compare these 2 models');
    await expect(friend.button(/^Remove .*(450SR|Ninja 500)/)).toHaveCount(2);
  });

  test('a search and the article that was read open offline', async ({ phone, page }) => {
    await phone.open('/search');
    await phone.find('textbox').fill('川崎 差价');
    await phone.find('link', COMPARISON, phone.find('group', 'Articles')).click();
    await kept(page, '"one","450sr-or-ninja-500"');
    await phone.goOffline();
    await phone.open('/search');
    await phone.find('textbox').fill('川崎差价');
    await phone.find('link', COMPARISON).click();
    await phone.sees('The engines are 2 cc apart');
  });

  test("a model's page lists its articles", async ({ phone }) => {
    await phone.open('/models/honda-cm300');
    await phone.find('link', /who a low seat suits/).click();
    await phone.sees('The other side of low');
  });

  test('raw HTML, foreign pictures and non-web links stay text', async ({ phone }) => {
    const body = [
      '<script>document.title = "ran"</script>',
      'A <b>tag</b>, [code](javascript:void(0)), [call](tel:1), [app](hairpin://me), [web](https://hairpin.test/a).',
      '![Elsewhere](https://hairpin.test/a.png)',
      '- [ ] one\n\n- two\n  - **three**',
      '```\ncode\n```',
    ].join('\n\n');
    await phone.open(`/articles/${await newArticle(server, { body })}`);
    for (const text of [
      '<script>document.title',
      'A <b>tag</b>, code, call, app, web.',
      'Elsewhere',
      'three',
    ])
      await expect(phone.find('article')).toContainText(text);
    await expect(phone.find('link')).toHaveText(['web']);
    await expect(phone.find('article').locator('img, script, b')).toHaveCount(0);
  });

  test('a draft and an archived article do not open', async ({ phone }) => {
    for (const fields of [{ status: 'draft' }, { archived: true }]) {
      await phone.open(`/articles/${await newArticle(server, fields)}`);
      await phone.sees('This is no longer here');
    }
  });

  test("Home's feed pages on, with few rows mounted", async ({ phone, page }) => {
    const name = unique('Feed');
    const ids = await Promise.all(
      range(40).map(index =>
        newArticle(server, { title: `${name} ${index}.`, publishedAt: 1.1e12 - index }),
      ),
    );
    await phone.open('/');
    await phone.find('heading', 'Find your next ride').waitFor();
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 700);
      expect(await phone.text(`${name} 39.`).count()).toBe(1);
    }).toPass({ intervals: [150] });
    expect(await page.getByText(name).count()).toBeLessThan(25);
    await Promise.all(ids.map(id => server.db.doc(`articles/${id}`).delete()));
  });
});
