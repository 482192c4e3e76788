import { setLocation } from '../../dev/browser/riding';
import { giveQuote } from '../../domain/merchants/enquiry';
import { setSuspension } from '../../functions/src/accounts/users';
import { unique } from '../support/makers';
import { QUOTE } from '../support/merchants';
import { queueCard, say } from './support/market';
import { arriveAt, chooseCity, made, rowOf, TYPED_CONTACT, TYPED_QUOTE } from './support/merchants';
import { backEnd, expect, test } from './support/journey';

test.describe('@merchants', () => {
  test('an application is approved, and the new dealer gives its first answer', async ({
    phone,
    newPhone,
  }) => {
    const [owner, rider, reviewer] = await Promise.all(
      ['rider', 'rider', 'staff'].map(role => backEnd.newRider({ role })),
    );
    const name = unique('Dealer ');
    await phone.signIn(owner);
    await setLocation(phone.page, { position: { lat: 47.8, lng: 88.1 } });
    await phone.open('/me');
    await phone.tap('List your business');
    await phone.tap('Submit for review');
    await phone.sees('Add at least 1.');
    await phone.addPhotos(1);
    await phone.fill({
      'Business name': name,
      'Business phone': '(0891) 630-0000',
      'Street address': '1 Sample Road',
    });
    await chooseCity(phone, /^City:/, 'Xining');
    await phone.tap('Use my position');
    await phone.find('checkbox', 'Ducati').click();
    await phone.tap('Submit for review');
    await phone.sees('Under review');

    const other = await newPhone();
    await other.signIn(reviewer, '/staff?tab=merchants');
    await other.find('button', 'Approve', await queueCard(other, name)).click();
    await phone.sees('Your business is in the directory');
    await phone.tap('Merchant inbox');
    await phone.sees('Nothing here for now');

    await other.signIn(
      rider,
      `/merchants/${(await made.read(`merchantApplications/${owner.uid}`)).merchantId}`,
    );
    await other.tap('Ask for a price');
    await other.tap(/^Model:/);
    await other.choose(/Monster/);
    await other.fill(TYPED_CONTACT);
    await other.tap('Send enquiry');
    await other.sees('We will tell you when a quote comes in');

    await phone.tap('Accept and quote');
    await phone.fill(TYPED_QUOTE);
    await phone.tap('Send quote · ¥29,201');
    await other.sees('¥29,201');
  });

  test('three quotes are compared, one is talked over, and closing it hides the number', async ({
    phone,
    newPhone,
  }) => {
    const first = await made.newMerchant('dealer', { brandIds: ['cfmoto'] });
    const beside = brandId =>
      made.newMerchant('dealer', { brandIds: [brandId], place: first.form.place });
    const [second, third, fourth, unfit] = await Promise.all(
      ['cfmoto', 'cfmoto', 'cfmoto', 'honda'].map(beside),
    );
    const rider = await arriveAt(phone, first, '/models/cfmoto-450sr');
    await phone.tap('Ask for a price');
    for (const dealer of [first, second, third, fourth])
      await phone.find('checkbox', rowOf(dealer)).click();
    await phone.sees('Choose from 1 to 3 dealers');
    await phone.seesNo(unfit.name);
    await phone.fill(TYPED_CONTACT);
    await phone.tap('Send enquiry');
    await phone.sees('Owners’ on-road median');

    const enquiries = await made.sentBy(rider, 'enquiries');
    const { onRoadMedian } = (await made.read('models/cfmoto-450sr')).ownerPrices;
    for (const [index, { owner }] of [first, second, third].entries())
      await backEnd.call(owner, giveQuote, {
        ...QUOTE,
        id: enquiries[index].id,
        bike: onRoadMedian - 2481 + [300, -700, 1200][index],
      });
    await expect(phone.find('group', 'Against owners’ median')).toContainText('+¥300−¥700+¥1,200');
    await phone.tap(`${second.name} Lowest`);
    await phone.find('tab', 'Chat').click();
    await say(phone, 'Is it in stock?');

    const dealer = await newPhone();
    await dealer.signIn(second.owner, '/messages');
    await dealer.tap(/Is it in stock/);
    await say(dealer, 'Yes, in white');
    await phone.sees('Yes, in white');
    await dealer.find('tab', 'Quote').click();
    await dealer.sees('Call 139 0013 9000');
    await phone.find('tab', 'Quote').click();
    await phone.tap('Close enquiry');
    await phone.choose('Close enquiry');
    await dealer.sees('the phone number is no longer shared');
    await dealer.seesNo('139 0013 9000');
    expect(await dealer.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
      '13900139000',
    );
    await dealer.open('/business');
    await dealer.find('tab', 'Over').click();
    await dealer.sees('CFMOTO 450SR');
  });

  test('without location the directory goes by city, and a suspended merchant leaves it', async ({
    phone,
  }) => {
    const school = await made.newMerchant('school', { city: '640100' });
    await phone.open('/licence');
    await setLocation(phone.page, { access: 'denied' });
    await phone.tap('Schools');
    await phone.sees('not allowed to use your location');
    await chooseCity(phone, 'Beijing', 'Yinchuan');
    await phone.tap(rowOf(school));
    await phone.sees('Every day 09:00–18:00');
    await phone.tap('Open in maps app');
    await phone.sees(`would now show ${school.name}`);
    await setSuspension(backEnd.server, school.owner.uid, 'Forged papers');
    await phone.restart();
    await phone.sees('This is no longer here');
    await phone.open('/schools');
    await chooseCity(phone, 'Beijing', 'Yinchuan');
    await phone.sees('No riding schools here yet');
  });

  test('a school edits its hours and courses', async ({ phone }) => {
    const school = await made.newMerchant('school');
    await phone.signIn(school.owner, '/me');
    await phone.tap('Edit page and hours');
    await phone.find('checkbox', 'Mon').click();
    await phone.tap(/^Closes:/);
    await phone.choose('20:30', 'radio');
    await phone.tap('Save');
    await phone.tap('Courses');
    await phone.tap('Add a course');
    await phone.fill({ Name: 'Weekend class', 'In-app price': '1200', 'List price': '1000' });
    await phone.tap('Save');
    await phone.sees('It cannot be above the list price');
    await phone.fill({ 'In-app price': '850' });
    await phone.tap('Save');
    await phone.tap(/Weekend class.*Save ¥150/);
    await phone.tap('Remove');
    await phone.choose('Remove');
    await phone.sees('Nothing to book yet');
    await phone.open(`/merchants/${school.id}`);
    await phone.sees('Tue–Sun 09:00–20:30');
  });
});
