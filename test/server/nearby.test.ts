import { range } from 'es-toolkit';
import { seededRandom } from '../../dev/seed/random';
import { shifted } from '../../dev/seed/rides/tracks';
import { writeAll } from '../../dev/seed/seeding';
import { haversineKm, pointSchema } from '../../domain/places/geo';
import { readNearby } from '../../src/services/places/nearby';
import { useAppClient } from '../support/client';
import { useTestServer } from '../support/server';

const { server } = useTestServer();
useAppClient(server.auth.app.options.projectId);

const random = seededRandom(11);
const CITY = { lat: 30.94, lng: 112.5 };
const SELECTION = {
  from: 'routes',
  schema: pointSchema,
  where: [['archived', '==', false]],
  limit: 10,
};

function createRandomPoint(maxOffsetM) {
  return shifted(
    CITY,
    random.between(-maxOffsetM, maxOffsetM),
    random.between(-maxOffsetM, maxOffsetM),
  );
}

function writeRoutes(routes) {
  return writeAll(
    server,
    routes.map((route, index) => [`routes/r${index}`, route]),
  );
}

/** The first 150 form a cluster that is larger than one page. */
const ROUTES = range(600).map(index => ({
  ...(index < 150 ? shifted(createRandomPoint(100), 500, 500) : createRandomPoint(20_000)),
  archived: index % 7 === 0,
}));

test.each([
  ['beside a dense cluster', [CITY]],
  ['across a city', range(8).map(() => createRandomPoint(25_000))],
  ['1,500 km from every document', [shifted(CITY, 900_000, -1_200_000)]],
])('matches brute force %s', async (_, centres) => {
  await writeRoutes(ROUTES);
  for (const centre of centres) {
    const expectedDistances = ROUTES.filter(route => !route.archived)
      .map(route => haversineKm(centre, route))
      .sort((a, b) => a - b)
      .slice(0, SELECTION.limit);
    const nearest = await readNearby(SELECTION, centre, { initialKm: 2, maxKm: 2000 });
    expect(nearest.map(route => route.awayKm)).toEqual(expectedDistances);
  }
});

test('excludes documents beyond maxKm', async () => {
  await writeRoutes([3, 40, 60].map(km => ({ ...shifted(CITY, km * 1000, 0), archived: false })));
  const nearest = await readNearby(SELECTION, CITY, { initialKm: 2, maxKm: 50 });
  expect(nearest.map(route => Math.round(route.awayKm))).toEqual([3, 40]);
});
