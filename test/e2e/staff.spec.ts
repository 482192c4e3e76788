import { jpeg, unique } from '../support/makers';
import { enterArticle, enterBrand, enterModel } from './support/editing';
import { backEnd, expect, test } from './support/journey';

async function change(phone, action, reason) {
  await phone.tap(action);
  await phone.fill({ Reason: reason, 'Type CONFIRM to confirm': 'confirm' });
  await phone.choose(action);
}

test.describe('@staff', () => {
  test.beforeEach(async ({ phone }) => phone.signIn(await backEnd.newRider({ role: 'staff' })));

  test('staff find a rider, and a grant, a revocation and a suspension each bite at once', async ({
    phone,
    newPhone,
  }) => {
    const rider = await backEnd.newRider();
    const theirs = await newPhone();
    theirs.expectRefusals();
    await theirs.signIn(rider);
    await phone.tap('People');
    await phone.fill({ 'E-mail, number or name': rider.email });
    await phone.tap(new RegExp(rider.displayName));

    await change(phone, 'Make staff', 'New editor');
    await theirs.tap('Audit log');
    await theirs.sees('Who did what');
    await expect(theirs.find('article').first()).toBeVisible();
    await change(phone, 'Remove from staff', 'Trial over');
    await theirs.sees('not allowed');
    await change(phone, 'Suspend', 'Posted spam');
    await theirs.sees('Posted spam');
    await expect(phone.find('article')).toHaveCount(3);
    await phone.sees('Reason: Trial over');
  });

  test('an edit, and then archiving, reach the catalogue that a rider keeps', async ({
    phone,
    newPhone,
  }) => {
    const brand = `Marque ${Date.now()}`;
    await enterBrand(phone, brand);
    await enterModel(phone, brand, 'Zephyr');
    const rider = await newPhone();
    const search = async () => {
      await rider.open('/search');
      await rider.fill({ 'Search Hairpin': `${brand} zephyr` });
    };
    await search();
    await rider.sees('¥23,800');

    await phone.tap(/^Zephyr/);
    await phone.fill({ 'Suggested price': '2万1' });
    await phone.tap('Save');
    await phone.sees('2020 · ¥21,000');
    await search();
    await rider.sees('¥21,000');

    await phone.tap(/^Zephyr/);
    await phone.tap('Archive');
    await phone.choose('Archive');
    await phone.sees('Nothing here yet');
    await search();
    await rider.sees('Nothing found');
  });

  test('an article is drafted, previewed and published, and a colleague’s save is not lost', async ({
    phone,
    newPhone,
  }) => {
    const title = unique('Draft ');
    await enterArticle(phone, title, 'Draft');
    await phone.tap(new RegExp(title));
    await phone.pickFiles('Photo', [await jpeg()]);
    await expect(phone.field('Body')).toHaveValue(/!\[\]\(public\/hairpin\//);
    await phone.tap('Preview');
    await expect(phone.find('dialog').locator('img')).toHaveCount(1);
    await phone.choose('Close');

    const colleague = await newPhone();
    const link = `/articles/${new URL(phone.page.url()).searchParams.get('id')}`;
    await colleague.open(link);
    await expect(colleague.button('Go back')).toBeVisible();
    await colleague.signIn(await backEnd.newRider({ role: 'staff' }), phone.page.url());
    await colleague.fill({ Summary: 'By a colleague' });
    await colleague.tap('Save');
    await colleague.sees('Saved');

    phone.expectRefusals();
    await phone.tap('Save');
    await phone.tap('Load theirs');
    await expect(phone.field('Summary')).toHaveValue('By a colleague');
    await phone.find('radio', 'Published').click();
    await phone.tap('Save');
    await expect(phone.field('Find by name')).toBeVisible();
    const rider = await newPhone();
    await rider.open(link);
    await rider.sees('By a colleague');
  });
});
