import { backEnd, expect, test } from './support/journey';

const SEARCH = 'Search Hairpin';

test.describe('@catalogue', () => {
  test('@check-01 a new install searches a brand and sees its models', async ({ phone }) => {
    await phone.open('/');
    await phone.tap(SEARCH);
    for (const query of [
      '春风450sr',
      '450 SR',
      '４５０ＳＲ',
      '春风',
      'cf moto',
      'chunfeng',
      'CFMOTO',
    ]) {
      await phone.fill({ [SEARCH]: 'zzz' });
      await phone.sees('Nothing found');
      await phone.fill({ [SEARCH]: query });
      await phone.sees('CFMOTO 450SR');
    }
    await expect(phone.find('button', /^CFMOTO \d/, phone.find('group', 'Models'))).toHaveCount(8);

    await phone.tap(/See all models/);
    await phone.sees('8 models');
    await phone.open('/search');
    await expect(phone.button('CFMOTO')).toBeVisible();
  });

  test('@check-02 a fifth model is refused, and the four are kept across a restart', async ({
    phone,
  }) => {
    for (const id of [
      'cfmoto-450sr',
      'kawasaki-ninja-500',
      'yamaha-yzf-r3',
      'kove-450rr',
      'honda-cm300',
    ]) {
      await phone.open(`/models/${id}`);
      await phone.tap('Compare');
    }
    await phone.sees('The limit is 4 models');

    await phone.open('/compare');
    await phone.sees('4 of 4 models');
    await expect(
      phone.find('img', 'Best', phone.find('group', 'Suggested price, differs')).locator('..'),
    ).toHaveText('¥28,580');
    await expect(phone.find('group', 'Torque, differs')).toBeVisible();
    await expect(phone.find('group', 'Style')).toBeVisible();
    await phone.find('switch', /Hide identical rows/).click();
    await expect(phone.find('group', 'Style')).toHaveCount(0);
    await phone.tap('Remove KOVE 450RR');
    await phone.sees('3 of 4 models');
  });

  test('@check-03 the calculator gives 44,340, and then a loan', async ({ phone }) => {
    await phone.open('/');
    await phone.tap('New bikes');
    await phone.tap('Calculator');
    const total = phone.find('status', 'On-road total');
    await phone.fill({
      'Bike price': '40,000',
      Displacement: '300',
      'Plate fee': '500',
      Insurance: '300',
    });
    await expect(total).toContainText('¥44,340');

    await phone.find('switch', 'Pay with a loan').click();
    await phone.fill({ 'Down payment': '14340', 'Yearly rate': '6' });
    await expect(total).toContainText('¥1,330');
    await phone.sees('¥1,911');
    await phone.fill({ 'Yearly rate': '0' });
    await expect(total).toContainText('¥1,250');

    await phone.fill({ 'Bike price': '三万五' });
    await phone.sees('= ¥35,000');
    await phone.fill({ 'Bike price': '3-4万' });
    await phone.sees('That is a range');
    await expect(total).not.toContainText(/\d/);
  });

  test('a model prefills the calculator, and one tap applies the statute', async ({ phone }) => {
    await phone.open('/brands');
    await phone.find('tab', 'Domestic').click();
    await phone.seesNo('Ducati');
    await phone.tap(/^CFMOTO/);
    await phone.tap(/^CFMOTO 250SR/);
    await phone.sees('Licence E or D');
    await phone.tap('Calculator');
    await expect(phone.find('status', 'On-road total')).toContainText('¥17,380');
    await phone.tap('Apply');
    await expect(phone.find('status', 'On-road total')).toContainText('¥18,847');
  });

  test('@check-12 three visits in a day count as one view', async ({ phone, page }) => {
    const views = async () =>
      (await backEnd.server.db.doc('models/haojue-dk150').get()).get('viewCount7d');
    await backEnd.runJobs();
    const before = await views();
    await phone.open('/brands/haojue');
    for (let visit = 0; visit < 3; visit++) {
      const sent = page.waitForResponse(
        response => !!response.request().postData()?.includes('catalogue.view'),
      );
      await phone.tap(/^Haojue DK150/);
      await sent;
      await phone.tap('Back');
    }
    await backEnd.runJobs();
    expect(await views()).toBe(before + 1);
    await phone.tap(/^Haojue DK150/);
    await phone.sees(`${(before + 1).toLocaleString('en')} views in 7 days`);
  });

  test('the finder narrows with a live count', async ({ phone }) => {
    await phone.open('/');
    await phone.tap('Finder');
    await phone.tap('Style');
    await phone.find('checkbox', 'Cruiser').click();
    await phone.choose('Show 11 models');
    await phone.tap('On-road budget');
    await phone.tap('≤ ¥30,000');
    await expect(phone.button('Show 8 models')).toBeVisible();
    await phone.fill({ 'At most': '2万' });
    await phone.choose('Show 1 model');
    await phone.sees('Benda Rock 250');

    await phone.tap('Range');
    await phone.tap('≥ 100 km');
    await phone.choose('Show 0 models');
    await phone.tap('Clear filters');
    await phone.tap('Lowest price');
    await phone.choose('Highest price', 'radio');
    await phone.sees('Harley-Davidson Fat Boy');
  });

  test('electric bikes lead with range, and the ranking has two tabs', async ({ phone }) => {
    await phone.open('/');
    await phone.tap('Electric');
    await phone.find('tab', 'E-bikes').click();
    await expect(phone.button(/Fz 110/)).toContainText('90 km · 25 km/h');
    await phone.seesNo('AE8');

    await phone.open('/ranking');
    const leader = phone.button(/^CFMOTO 450SR/);
    const week = await leader.innerText();
    await phone.find('tab', 'This month').click();
    await expect(leader).not.toHaveText(week, { useInnerText: true });
  });

  test('the city is remembered', async ({ phone }) => {
    await phone.open('/');
    await phone.tap('City: Beijing');
    await phone.fill({ 'City or province': 'lijiang' });
    await phone.choose(/^Lijiang/, 'radio');
    await phone.restart();
    await expect(phone.button('City: Lijiang')).toBeVisible();
  });

  test('what was seen opens after an offline restart, and the rest recovers by itself', async ({
    phone,
  }) => {
    await phone.open('/models/voge-ds525x');
    await phone.sees('Median on-road');
    await phone.sees('Rivals');
    await phone.goOffline();
    await phone.restart();
    await phone.sees('No connection');
    await phone.sees('Median on-road');

    await phone.open('/search');
    await phone.fill({ [SEARCH]: 'ninja' });
    await phone.sees('Kawasaki Ninja 500');

    await phone.open('/ranking');
    await phone.find('tab', 'This month').click();
    await phone.sees('This did not load');
    await phone.seesNo('No model has been viewed');
    await phone.goOnline();
    await expect(phone.button(/^CFMOTO 450SR/)).toBeVisible();
    await phone.seesNo('No connection');
  });
});
