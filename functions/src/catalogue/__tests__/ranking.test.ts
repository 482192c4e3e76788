import { range } from 'es-toolkit';
import { writeAll } from '../../../../dev/seed/seeding';
import { cardsOf, joinParts } from '../../../../domain/catalogue/published';
import { recordView } from '../../../../domain/catalogue/views';
import { DAY, dayOf } from '../../../../domain/core/time';
import { outcome, useTestServer } from '../../../../test/support/server';
import { publishCatalogue } from '../publish';
import { recomputeRanking } from '../ranking';

const { server, call, clock, advance, read, newRider } = useTestServer();
const view = (modelId, { rider = null, installId = crypto.randomUUID(), ip = 'here' } = {}) =>
  call(rider, recordView, { modelId, installId }, ip);
const model = index => ({
  brandId: 'b',
  name: `Model ${index}`,
  powertrain: 'petrol',
  year: 2025,
  suggestedPrice: 1000,
  specs: {},
  photoUrls: [],
});

async function publish(count) {
  await writeAll(server, [
    ['brands/b', { name: 'B', country: 'CN', logoUrl: null }],
    ...range(count).map(index => [`models/m${index}`, model(index)]),
  ]);
  await publishCatalogue(server);
}

async function countsOf(id) {
  await recomputeRanking(server);
  const { viewCount7d, viewCount30d } = await read(`models/${id}`);
  return [viewCount7d, viewCount30d];
}

test('a view counts once per account per Shanghai day, whatever the install', async () => {
  await publish(1);
  const rider = await newRider();
  clock.stoppedAt = Date.parse('2030-03-01T23:59:59+08:00');
  await Promise.all(range(3).map(() => view('m0', { rider })));
  expect(await countsOf('m0')).toEqual([1, 1]);
  advance(1000);
  await view('m0', { rider });
  expect(await countsOf('m0')).toEqual([2, 2]);
});

test('views leave the week after 7 days and the month after 30', async () => {
  await publish(1);
  await view('m0');
  advance(6 * DAY);
  expect(await countsOf('m0')).toEqual([1, 1]);
  advance(DAY);
  expect(await countsOf('m0')).toEqual([0, 1]);
  advance(23 * DAY);
  expect(await countsOf('m0')).toEqual([0, 0]);
});

test('made-up install ids from one address stop counting, and overlapping runs count none twice', async () => {
  await publish(1);
  for (const ip of [...Array(25).fill('here'), 'elsewhere']) await view('m0', { ip });
  await Promise.allSettled([recomputeRanking(server), recomputeRanking(server)]);
  expect(await countsOf('m0')).toEqual([21, 21]);
  expect(await outcome(view('unknown'))).toBe('notFound');
});

test('a ranking holds the top 100, most viewed first', async () => {
  await publish(120);
  await server.db
    .doc(`viewDays/${dayOf(server.now())}`)
    .set({ counts: Object.fromEntries(range(120).map(index => [`m${index}`, index + 1])) });
  await recomputeRanking(server);
  const { top, views } = await read('rankings/week');
  expect(views).toEqual(range(120, 20, -1));
  expect(cardsOf(joinParts([top])).map(card => card.id)).toEqual(
    views.map(count => `m${count - 1}`),
  );
});

test('an edit republishes one part, and a malformed model holds up nothing', async () => {
  await publish(4500);
  const before = (await read('catalogue/manifest')).partIds;
  await writeAll(server, [
    ['models/m7', { ...model(7), suggestedPrice: 2000 }],
    ['models/broken', { name: 5 }],
  ]);
  await publishCatalogue(server);
  const after = (await read('catalogue/manifest')).partIds;
  expect([after.length, after.filter(id => !before.includes(id)).length]).toEqual([3, 1]);
  expect((await server.db.collection('catalogueParts').get()).size).toBe(3);
});
