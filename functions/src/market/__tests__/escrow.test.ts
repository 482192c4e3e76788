import { deleteAccount } from '../../../../domain/accounts/profile';
import { DAY, MINUTE } from '../../../../domain/core/time';
import { savePayoutAccount } from '../../../../domain/payments/payoutAccount';
import { marketMakers } from '../../../../test/support/market';
import { outcome, useTestServer } from '../../../../test/support/server';
import { eraseRider } from '../../accounts/erasure';

jest.mock('firebase-functions/logger');

const kit = useTestServer();
const { server, call, advance, runJob, read } = kit;
const market = marketMakers(kit);

const HELD = { taken: 15_000, refunded: 0, paidOut: 0 };
const REFUNDED = { ...HELD, refunded: 15_000 };
const RELEASED = { ...HELD, paidOut: 15_000 };

let trade;
beforeEach(async () => (trade = await market.newPaidOrder()));

const step = (side, action, reason?) =>
  outcome(market.stepOrder(trade[side], trade.id, action, { reason }));
const state = async () => [
  (await market.order(trade.id)).status,
  (await market.listing(trade.listing.id))?.status,
  await market.moneyOf(trade.id),
];
const failNextPayout = () =>
  jest.spyOn(server.gateway, 'payOut').mockRejectedValueOnce(new Error('No such account'));

async function wait(ms) {
  advance(ms);
  for (const job of ['escrowDeadlines', 'remindBuyers', 'settleDebts']) await runJob(job);
}

test('only the seller hands over, only the buyer confirms, and then the seller is paid', async () => {
  expect([
    await step('buyer', 'handOver'),
    await step('buyer', 'confirm'),
    await step('buyer', 'pay'),
  ]).toEqual(['notAllowed', 'movedOn', 'notAllowed']);
  await step('seller', 'handOver');
  expect([
    await step('seller', 'confirm'),
    await step('staff', 'confirm'),
    await step('buyer', 'cancel', 'No'),
  ]).toEqual(['notAllowed', 'notAllowed', 'movedOn']);
  expect(await state()).toEqual(['handed_over', 'reserved', HELD]);
  await step('buyer', 'confirm');
  expect(await state()).toEqual(['completed', 'sold', RELEASED]);
});

test('the buyer is told at once and after five days, and the money goes after seven', async () => {
  await step('seller', 'ship', 'YS123');
  await wait(5 * DAY - 1);
  expect(await market.noticesOf(trade.buyer)).toEqual(['escrowHandedOver']);
  await wait(1);
  await wait(2 * DAY - 1);
  expect(await market.noticesOf(trade.buyer)).toEqual(['escrowHandedOver', 'escrowReminder']);
  expect(await state()).toEqual(['handed_over', 'reserved', HELD]);
  advance(1);
  expect(await step('buyer', 'dispute', 'Too late')).toBe('movedOn');
  await wait(0);
  expect(await state()).toEqual(['completed', 'sold', RELEASED]);
});

test.each([
  ['the buyer', () => step('buyer', 'cancel', 'No')],
  ['the seller', () => step('seller', 'cancel', 'No')],
  ['seven days with no handover', () => wait(7 * DAY)],
])('cancelled by %s, it is refunded in full and live again', async (_, cancel) => {
  await cancel();
  expect(await state()).toEqual(['refunded', 'live', REFUNDED]);
});

test.each([
  ['release', ['completed', 'sold', RELEASED]],
  ['refund', ['refunded', 'withdrawn', REFUNDED]],
])('a dispute freezes money and timers until staff %s', async (decision, ending) => {
  await step('seller', 'handOver');
  await step('buyer', 'dispute', 'It leaks');
  expect([
    await step('buyer', 'respond', 'Again'),
    await step('seller', 'respond', 'It did not'),
    await step('seller', 'respond', 'Again'),
  ]).toEqual(['movedOn', 'accepted', 'movedOn']);
  await wait(60 * DAY);
  expect(await state()).toEqual(['disputed', 'reserved', HELD]);
  expect(await market.noticesOf(trade.buyer)).toEqual(['escrowHandedOver']);
  expect([
    await step('seller', decision, 'Mine'),
    await step('staff', decision),
    await step('staff', decision, 'Fair'),
  ]).toEqual(['notAllowed', 'required', 'accepted']);
  expect(await state()).toEqual(ending);
});

test('a payout that fails stays owed, and goes to the corrected account', async () => {
  failNextPayout();
  await step('seller', 'handOver');
  expect(await step('buyer', 'confirm')).toBe('accepted');
  expect(await state()).toEqual(['completed', 'sold', HELD]);
  expect(await outcome(call(trade.seller, deleteAccount, {}))).toBe('payoutPending');
  await call(trade.seller, savePayoutAccount, {
    method: 'alipay',
    holder: 'Card Holder',
    number: '13800138000',
  });
  await wait(MINUTE);
  expect(await read(`sandboxPayouts/escrow_${trade.id}.close`)).toEqual({
    amount: 15_000,
    to: '•••• 8000',
  });
  expect(await market.noticesOf(trade.seller)).toContain('payoutAccountChanged');
});

describe('with money in flight', () => {
  const keptAccounts = async () => (await server.db.collection('keptPayoutAccounts').get()).size;

  test('neither side may delete their account, and each is told which order must finish', async () => {
    for (const rider of [trade.buyer, trade.seller])
      await expect(call(rider, deleteAccount, {})).rejects.toMatchObject({
        code: 'tradeInFlight',
        values: { title: (await market.order(trade.id)).title.zh, amount: '¥15,000' },
      });
  });

  test.each([
    ['buyer', 'live'],
    ['seller', undefined],
  ])('deleting the %s’s Auth user before handover refunds it', async (side, listed) => {
    await eraseRider(server, trade[side].uid);
    expect(await state()).toEqual(['refunded', listed, REFUNDED]);
  });

  test.each([
    ['buyer', 'sold'],
    ['seller', undefined],
  ])('deleting the %s’s Auth user after handover still pays the seller', async (side, listed) => {
    await step('seller', 'handOver');
    await eraseRider(server, trade[side].uid);
    await wait(7 * DAY);
    expect([...(await state()), await keptAccounts()]).toEqual(['completed', listed, RELEASED, 0]);
  });

  test('a deleted seller’s dispute can still be refunded', async () => {
    await step('buyer', 'dispute', 'No answer');
    await eraseRider(server, trade.seller.uid);
    await step('staff', 'refund', 'The seller is gone');
    expect([...(await state()), await keptAccounts()]).toEqual([
      'refunded',
      undefined,
      REFUNDED,
      0,
    ]);
  });

  test('a payout that was owed to a deleted seller still reaches them', async () => {
    failNextPayout();
    await step('seller', 'handOver');
    await step('buyer', 'confirm');
    await eraseRider(server, trade.seller.uid);
    await wait(MINUTE);
    expect([await market.moneyOf(trade.id), await keptAccounts()]).toEqual([RELEASED, 0]);
  });
});
