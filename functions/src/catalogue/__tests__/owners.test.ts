import { reportPrice } from '../../../../domain/catalogue/ownerPrices';
import { DAY, dayOf } from '../../../../domain/core/time';
import { outcome, useTestServer } from '../../../../test/support/server';
import { deriveRating } from '../ratings';

const { server, call, advance, runJob, read, newRider, newModel } = useTestServer();

let modelId;
beforeEach(async () => ({ id: modelId } = await newModel({ suggestedPrice: 20_000 })));

const report = (rider, barePrice, { onRoadPrice = barePrice, daysAgo = 0 } = {}) =>
  outcome(
    call(rider, reportPrice, {
      modelId,
      barePrice,
      onRoadPrice,
      city: '110100',
      date: dayOf(server.now() - daysAgo * DAY),
    }),
  );
const prices = async () => (await read(`models/${modelId}`)).ownerPrices;

test('a report must be recent and within 50–150% of the suggested price', async () => {
  const rider = await newRider();
  expect(await report(rider, 9999)).toBe('priceImplausible');
  expect(await report(rider, 10_000)).toBe('accepted');
  expect(await report(rider, 30_000)).toBe('accepted');
  expect(await report(rider, 20_000, { onRoadPrice: 30_001 })).toBe('priceImplausible');
  expect(await report(rider, 20_000, { onRoadPrice: 19_000 })).toBe('onRoadBelowBare');
  expect(await report(rider, 20_000, { daysAgo: -1 })).toBe('purchaseDateOutside');
  expect(await report(rider, 20_000, { daysAgo: 90 })).toBe('purchaseDateOutside');
  expect(await prices()).toMatchObject({ count: 1, bareMedian: 30_000 });
});

test('the median moves as reports age out, with no new one arriving', async () => {
  for (const [price, daysAgo] of [
    [12_000, 89],
    [18_000, 40],
    [21_000, 0],
  ])
    await report(await newRider(), price, { daysAgo });
  expect(await prices()).toMatchObject({ count: 3, bareMedian: 18_000 });
  expect(Object.keys((await prices()).latest[0]).sort()).toEqual([
    'barePrice',
    'city',
    'date',
    'onRoadPrice',
  ]);
  advance(DAY);
  await runJob('ageOwnerPrices');
  expect(await prices()).toMatchObject({ count: 2, bareMedian: 19_500 });
  advance(90 * DAY);
  await runJob('ageOwnerPrices');
  expect(await prices()).toBeNull();
});

test('a rating is right however often, and in whatever order, it is derived', async () => {
  await Promise.all(
    [5, 5, 4, 1].map(async (rating, index) => {
      await server.db.doc(`reviews/${index}`).set({ modelId, rating });
      await Promise.all([deriveRating(server, modelId), deriveRating(server, modelId)]);
    }),
  );
  expect((await read(`models/${modelId}`)).rating).toEqual({
    count: 4,
    average: 3.75,
    histogram: [1, 0, 0, 1, 2],
  });
});
