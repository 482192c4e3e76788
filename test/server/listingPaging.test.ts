import { meanBy, orderBy, range } from 'es-toolkit';
import { seededRandom } from '../../dev/seed/random';
import { writeAll } from '../../dev/seed/seeding';
import { testProjectId } from '../../dev/stack/indexes';
import { passesFilters } from '../../domain/market/browsing';
import { submittedListing } from '../../domain/market/selling';
import { readListings, readListingStats } from '../../src/services/market/browsing';
import { useAppClient } from '../support/client';
import { BIKE } from '../support/market';
import { useTestServer } from '../support/server';

const { server } = useTestServer();
useAppClient(testProjectId(process.env.JEST_WORKER_ID));

const FILTERS = [
  [{ brandId: 'honda' }, bike => bike.brandId === 'honda'],
  [{ city: '110100' }, bike => bike.city === '110100'],
  [{ price: { min: 2000, max: 7000 } }, bike => bike.price >= 2000 && bike.price <= 7000],
  [{ year: { min: 2020 } }, bike => bike.year >= 2020],
  [{ km: { max: 4000 } }, bike => bike.km <= 4000],
];
const ORDERS = {
  newest: [
    ['listedAt', 'km', 'price', 'year', 'id'],
    ['desc', 'asc', 'asc', 'desc', 'desc'],
  ],
  cheapest: [
    ['price', 'km', 'year', 'id'],
    ['asc', 'asc', 'desc', 'desc'],
  ],
  leastRidden: [
    ['km', 'price', 'year', 'id'],
    ['asc', 'asc', 'desc', 'desc'],
  ],
};

test('paging equals brute force for every mix of filters and every sort', async () => {
  const random = seededRandom(4);
  // Few distinct values, so that pages end inside runs of ties.
  const bikes = range(200).map(index => ({
    ...submittedListing(
      {
        ...BIKE,
        id: `b${1000 + index}`,
        sellerId: 's',
        modelId: 'm',
        powertrain: 'petrol',
        title: { zh: '车', en: 'Bike' },
        photoUrls: [],
      },
      1e12,
    ),
    status: index % 10 ? 'live' : random.pick(['pending_review', 'reserved', 'sold']),
    brandId: random.pick(['honda', 'honda', 'honda', 'ktm']),
    city: random.pick(['110100', '110100', '110100', '310100']),
    price: random.between(1, 8) * 1000,
    year: random.between(2019, 2023),
    km: random.between(0, 5) * 1000,
    listedAt: 1e12 + random.between(0, 5),
  }));
  await writeAll(
    server,
    bikes.map(bike => [`listings/${bike.id}`, bike]),
  );
  const live = bikes.filter(bike => bike.status === 'live');

  for (const mix of range(2 ** FILTERS.length)) {
    const chosen = FILTERS.filter((_, bit) => mix & (1 << bit));
    const filters = Object.assign({}, ...chosen.map(([filter]) => filter));
    const passing = live.filter(bike => chosen.every(([, passes]) => passes(bike)));
    expect(passing.length).toBeGreaterThan(20);
    expect(live.filter(bike => passesFilters(bike, filters))).toEqual(passing);

    for (const [sort, order] of Object.entries(ORDERS)) {
      const ids = [];
      let next = null;
      do {
        const page = await readListings(filters, sort, next);
        ids.push(...page.items.map(({ id }) => id));
        next = page.next;
      } while (next);
      expect([filters, sort, ids]).toEqual([
        filters,
        sort,
        orderBy(passing, ...order).map(({ id }) => id),
      ]);
    }
    const sample = orderBy(passing, ...ORDERS.newest).slice(0, 100);
    expect(await readListingStats(filters)).toMatchObject({
      count: sample.length,
      price: expect.closeTo(meanBy(sample, bike => bike.price)),
    });
  }
});
