import { range } from 'es-toolkit';
import { DAY } from '../../../../domain/core/time';
import { applyAsMerchant, decideApplication } from '../../../../domain/merchants/application';
import { giveQuote } from '../../../../domain/merchants/enquiry';
import { saveMerchantPage } from '../../../../domain/merchants/merchant';
import { removeOffer, saveOffer } from '../../../../domain/merchants/offer';
import { inDays, merchantMakers, QUOTE } from '../../../../test/support/merchants';
import { outcome, useTestServer } from '../../../../test/support/server';
import { eraseRider } from '../../accounts/erasure';
import { setRole, setSuspension } from '../../accounts/users';

const kit = useTestServer();
const { server, call, newRider, read } = kit;
const made = merchantMakers(kit);

test('an application is rejected, mended and approved as staff saw it', async () => {
  const staff = await newRider({ role: 'staff' });
  const { owner, form, id } = await made.apply('repair');
  await made.decide(staff, owner.uid, 'reject', 'Blurred');
  expect(await read(`merchants/${id}`)).toBeUndefined();
  for (const name of ['Mended', 'Mended']) await call(owner, applyAsMerchant, { ...form, name });
  const approve = seen =>
    outcome(call(staff, decideApplication, { id: owner.uid, action: 'approve', seen }));
  expect(await approve(1)).toBe('movedOn');
  expect((await read(`accounts/${owner.uid}`)).role).toBe('rider');
  expect([await approve(3), await approve(3)]).toEqual(['accepted', 'accepted']);
  expect((await server.auth.getUser(owner.uid)).customClaims).toEqual({ role: 'merchant' });
  const merchant = await read(`merchants/${id}`);
  expect(merchant).toMatchObject({ name: 'Mended', verified: true });
  expect(JSON.stringify(merchant)).not.toContain('private/');
  expect(await outcome(call(owner, applyAsMerchant, form))).toBe('movedOn');
});

test('staff cannot become merchants, and papers must be private', async () => {
  const staff = await newRider({ role: 'staff' });
  expect(await outcome(made.apply('dealer', {}, staff))).toBe('staffCannotApply');
  const { owner } = await made.apply('dealer');
  expect(
    await outcome(made.apply('dealer', { credentialUrls: [await kit.newPhoto(owner.uid)] }, owner)),
  ).toBe('notAllowed');
  await setRole(server, owner.uid, 'staff');
  expect(await outcome(made.decide(staff, owner.uid, 'approve'))).toBe('applicantIneligible');
});

test('offers follow their merchant’s city and suspension, and no other merchant can touch them', async () => {
  const [firm, rival, rider] = await Promise.all([
    made.newMerchant('rental'),
    made.newMerchant('rental'),
    newRider(),
  ]);
  const offer = await made.newOffer(firm);
  expect(await outcome(call(rival.owner, saveOffer, offer))).toBe('notAllowed');
  await call(rival.owner, removeOffer, offer);
  await call(firm.owner, saveMerchantPage, { ...firm.form, city: '310100', name: 'Renamed' });
  await setSuspension(server, firm.owner.uid, 'Fraud');
  expect(await read(`merchants/${firm.id}`)).toMatchObject({
    verified: false,
    name: firm.name,
    fromPrice: 200,
  });
  expect(await read(`offers/${offer.id}`)).toMatchObject({ listed: false, city: '310100' });
  expect(await outcome(made.book(rider, offer))).toBe('merchantGone');
  await setSuspension(server, firm.owner.uid, null);
  expect(await outcome(made.book(rival.owner, offer))).toBe('accepted');
});

describe('enquiries', () => {
  async function scene(count) {
    const model = await made.newBrandedModel();
    const dealers = await Promise.all(
      range(count).map(() => made.newMerchant('dealer', { brandIds: [model.brandId] })),
    );
    return { model, dealers, rider: await newRider() };
  }

  test('go to at most three dealers that carry the brand, once, each with a thread', async () => {
    const { model, dealers, rider } = await scene(4);
    expect(await outcome(made.ask(rider, model.id, dealers))).toBe('dealersNeeded');
    expect(await outcome(made.ask(rider, (await made.newBrandedModel()).id, [dealers[0]]))).toBe(
      'brandNotCarried',
    );
    await Promise.all(
      [1, 2].map(() => made.ask(rider, model.id, dealers.slice(1), { groupId: 'g' })),
    );
    expect(await made.sentBy(rider, 'enquiries')).toHaveLength(3);
    expect((await server.db.collection('threads').get()).size).toBe(3);
    expect(await outcome(call(dealers[0].owner, giveQuote, { ...QUOTE, id: 'g-0' }))).toBe(
      'notAllowed',
    );
    expect(
      await outcome(
        call(dealers[1].owner, giveQuote, { ...QUOTE, id: 'g-0', validUntil: inDays(-1) }),
      ),
    ).toBe('dayOutsideWindow');
  });

  test('give up the phone number however they end', async () => {
    const { model, dealers, rider } = await scene(3);
    const ids = await made.ask(rider, model.id, dealers);
    const shared = () =>
      Promise.all(
        ids.map(
          async id => (await read(`riderContacts/enquiries_${id}`))?.phone === '+8613800138000',
        ),
      );
    expect(JSON.stringify(await made.sentBy(rider, 'enquiries'))).not.toContain('13800138000');
    await made.stepEnquiry(rider, ids[0], 'close');
    await call(dealers[2].owner, giveQuote, { ...QUOTE, id: ids[2] });
    expect(await shared()).toEqual([false, true, true]);
    for (const quotedIsShared of [true, false]) {
      kit.advance(8 * DAY);
      await kit.runJob('enquiryDeadlines');
      expect(await shared()).toEqual([false, false, quotedIsShared]);
    }
  });

  test('and bookings are called off when their merchant is deleted', async () => {
    const {
      model,
      dealers: [dealer],
      rider,
    } = await scene(1);
    const [id] = await made.ask(rider, model.id, [dealer]);
    await call(dealer.owner, giveQuote, { ...QUOTE, id, remarks: 'Ask for Wang' });
    const shop = await made.newMerchant('repair');
    const bookingId = await made.book(rider, await made.newOffer(shop));
    for (const { owner } of [dealer, shop]) await eraseRider(server, owner.uid);
    expect(await read(`enquiries/${id}`)).toMatchObject({
      status: 'closed',
      merchantUserId: null,
      quote: { bike: 19_000, remarks: '' },
    });
    expect(await read(`bookings/${bookingId}`)).toMatchObject({
      status: 'cancelled',
      merchantUserId: null,
    });
    expect(await made.toldTo(rider)).toEqual(
      expect.arrayContaining(['enquiryClosed', 'bookingCancelled']),
    );
    for (const name of ['merchants', 'offers', 'merchantApplications', 'riderContacts'])
      expect([name, (await server.db.collection(name).get()).size]).toEqual([name, 0]);
  });
});
