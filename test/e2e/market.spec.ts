import { range } from 'es-toolkit';
import { seedConversation } from '../../dev/seed/chat/conversation';
import { setThreadMembers } from '../../functions/src/chat/threads';
import { unique } from '../support/makers';
import { backEnd, expect, test } from './support/journey';
import { market, say } from './support/market';

test.describe('@market', () => {
  // In order, because the emulator runs triggers in turn and the last journey queues seventy.
  test.describe.configure({ mode: 'default' });

  test('filters combine, the sort holds, and a listing shares its own link', async ({ phone }) => {
    await phone.open('/');
    await phone.tap('Used');
    await phone.tap('Brand');
    await phone.find('checkbox', 'CFMOTO').click();
    await phone.choose('Done');
    await phone.tap('Price');
    await phone.fill({ 'At most': '2.5万' });
    await phone.choose('Done');
    await phone.sees(/^7 for sale$/);
    await phone.tap('Newest');
    await phone.choose('Lowest price', 'radio');
    await expect(async () => {
      const prices = (await phone.button(/^CFMOTO 450SR/).allInnerTexts()).map(
        row => row.match(/¥[\d,]+/)[0],
      );
      expect(prices.length).toBeGreaterThan(3);
      expect(prices).toEqual([...prices].sort());
    }).toPass();

    await phone.tap(/¥1,300 off/);
    await phone.sees('Median of 6 similar');
    await phone.sees('This one is 33% less');
    await phone.sees(/11 years \d months left on the road/);
    await phone.tap('Share');
    await phone.sees(/share http.*\/listings\/demo-450sr$/);
    await phone.open('/listings/demo-old');
    await phone.sees('so it cannot be transferred');
    await phone.sees('too few similar listings');
  });

  test('listings are in search and on their model’s page', async ({ phone }) => {
    await phone.open('/search');
    for (const [query, found] of [
      ['杜卡迪', 'Ducati Monster'],
      ['450sr', 'CFMOTO 450SR'],
    ]) {
      await phone.find('textbox').fill(query);
      await expect(phone.find('group', 'Used bikes')).toContainText(found);
    }
    await phone.open('/models/cfmoto-450sr');
    await phone.tap('All listings');
    await phone.sees('¥1,300 off');
  });

  test('a saved search tells of a new match, reopens and is removed', async ({ phone }) => {
    const rider = await backEnd.newRider();
    await phone.signIn(rider, '/market');
    await phone.tap('All cities');
    await phone.fill({ 'City or province': '拉萨' });
    await phone.choose(/./, 'radio');
    await phone.tap('Save search');
    await phone.sees('You will hear of new matches');
    const { title } = await market.newListing({ city: '540100' });
    await expect.poll(() => market.noticesOf(rider)).toEqual(['searchMatched']);

    await phone.open('/me/searches');
    await phone.tap(/^Any brand/);
    await phone.sees(title);
    await phone.seesNo('CFMOTO');
    await phone.open('/me/searches');
    await phone.tap('Remove');
    await phone.choose('Remove');
    await phone.sees('No saved searches');
  });

  test('two people chat, with unread counts and a caution under a deposit', async ({
    phone,
    newPhone,
  }) => {
    const [{ id, seller }, buyer, sellers] = [
      await market.newListing(),
      await backEnd.newRider(),
      await newPhone(),
    ];
    await sellers.signIn(seller, '/messages');
    await phone.signIn(buyer, `/listings/${id}`);
    await phone.tap('Chat seller');
    await sellers.sees('No conversations yet');
    await say(phone, 'Is it still for sale?');
    await say(phone, '<b>Cash</b> ready');

    await expect(sellers.button(new RegExp(buyer.displayName))).toContainText(
      /<b>Cash<\/b> ready\s*2$/,
    );
    await sellers.tap(new RegExp(buyer.displayName));
    await phone.seesNo('Careful');
    await say(sellers, 'Send a deposit first');
    await phone.sees('never pay a deposit directly');
    await expect(phone.find('article')).toHaveCount(3);
    await sellers.tap('Back');
    await expect(sellers.button(new RegExp(buyer.displayName))).toContainText(
      /Send a deposit first$/,
    );
  });

  test('a group chat loads older messages on scroll, and closes to one who is removed', async ({
    phone,
    page,
  }) => {
    const [rider, other, id] = [
      await backEnd.newRider(),
      await backEnd.newRider(),
      unique('thread'),
    ];
    await seedConversation(
      backEnd.server,
      {
        id,
        memberIds: [rider.uid, other.uid],
        title: { zh: '群', en: 'Group' },
        link: '/',
        group: true,
      },
      { lines: range(70).map(index => [other.uid, `Line ${index}.`]), endedAt: Date.now() - 1000 },
    );
    await phone.signIn(rider, `/messages/${id}`);
    await say(phone, 'Here now');
    await phone.seesNo('Line 0.');
    await phone.text('Line 69.').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -900);
      expect(await phone.text('Line 0.').count()).toBe(1);
    }).toPass({ intervals: [200], timeout: 20_000 });
    await phone.sees(other.displayName);
    await setThreadMembers(backEnd.server, id, () => [other.uid]);
    await phone.sees('Your account is not allowed to do this.');
  });
});
