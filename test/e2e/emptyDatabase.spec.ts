import { settled } from '../../dev/browser/browser';
import { control } from '../../dev/control';
import {
  enterArticle,
  enterBrand,
  enterModel,
  enterQuestion,
  enterRoute,
  enterTip,
} from './support/editing';
import { startEmptyStack } from './support/emptyStack';
import { expect, test as journey } from './support/journey';
import { enterProduct } from './support/shop';

const test = journey.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const stack = await startEmptyStack();
      await use(stack);
      await stack.stop();
    },
    { timeout: 400_000 },
  ],
  baseURL: ({ stack }, use) => use(stack.baseURL),
});

const EMPTY_SECTIONS = {
  '/': 'No models here yet',
  '/brands': 'No models here yet',
  '/electric': 'No models here yet',
  '/ranking': 'No model has been viewed yet',
  '/market': 'No bikes for sale yet',
  '/gear': 'No gear here yet',
  '/dealers': 'No dealers here yet',
  '/repair': 'No repair shops here yet',
  '/schools': 'No riding schools here yet',
  '/rental': 'Nothing is available',
  '/circles': 'No posts yet',
  '/group-rides': 'No coming rides',
  '/articles': 'No articles yet',
  '/licence/tips': 'No tips yet',
  '/licence/lessons': 'No lessons yet',
  '/routes': 'No routes yet',
  '/leaderboard': 'Nobody is on the board yet',
};

test('@staff the first staff member fills an empty Hairpin, and a rider finds it all', async ({
  stack,
  phone: rider,
  newPhone,
}) => {
  test.setTimeout(600_000);
  for (const [path, words] of Object.entries(EMPTY_SECTIONS)) {
    await rider.open(path);
    await rider.sees(words);
    await settled(rider.page);
    await rider.seesNo('This did not load');
  }

  const staff = await newPhone();
  await staff.open('/me/bikes');
  await staff.find('tab', 'E-mail code').click();
  await staff.fill({ 'E-mail': 'founder@example.com' });
  await staff.tap('Send code');
  await staff.sees('Sent to');
  await staff.fill({ Code: (await control(stack.ports)).outbox[0].text.match(/\d{6}/)[0] });
  await staff.tap('Sign in');
  await staff.fill({ 'Display name': 'Founder' });
  await staff.find('checkbox', /I accept/).click();
  await staff.tap('Get started');
  await staff.sees('Your garage is empty');
  await staff.open('/staff');
  await staff.sees('not allowed');
  await stack.grantStaff('founder@example.com');
  await staff.sees('Nothing is waiting');

  await enterBrand(staff, '远山');
  await enterModel(staff, '远山', '400R');
  await enterArticle(staff, 'Riding the 400R', 'Published');
  await enterRoute(staff, 'Summit loop');
  await enterProduct(staff, 'Apex helmet');
  await enterQuestion(staff, 'Which side?');
  await enterTip(staff, 'Eyes up');

  await rider.open('/search');
  await rider.fill({ 'Search Hairpin': 'xiaogangpao' });
  await rider.tap(/^远山 400R/);
  await rider.sees('¥23,800');
  await expect(rider.button('Open picture 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );
  await rider.tap(/^Play/);
  await rider.sees(/^0:0[1-4]$/);

  await rider.open('/');
  await rider.find('link', /Riding the 400R/).click();
  await rider.sees('First ride');
  await rider.open('/gear');
  await rider.tap(/Apex helmet/);
  await rider.sees('GB 811-2022');
  await rider.open('/routes');
  await rider.tap(/Summit loop/);
  await rider.sees('The summit');
  await rider.open('/licence/practice/licensing');
  await rider.sees('Which side?');
  await rider.open('/licence/tips');
  await rider.sees('Eyes up');
});
