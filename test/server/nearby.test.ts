import { range } from 'es-toolkit';
import { seededRandom } from '../../dev/seed/random';
import { shifted } from '../../dev/seed/rides/tracks';
import { writeAll } from '../../dev/seed/seeding';
import { haversineKm, placeFields, pointSchema } from '../../domain/places/geo';
import { readNearby } from '../../src/services/places/nearby';
import { useAppClient } from '../support/client';
import { useTestServer } from '../support/server';

const { server } = useTestServer();
useAppClient(server.auth.app.options.projectId);

const random = seededRandom(11);
const CITY = { lat: 30.94, lng: 112.5 };
const within = metres =>
  shifted(CITY, random.between(-metres, metres), random.between(-metres, metres));
const open = { from: 'routes', schema: pointSchema, where: [['archived', '==', false]], limit: 10 };

test('the nearest ten are those of brute force: in a crowd, in a city and far from it', async () => {
  const places = range(600).map(index => ({
    ...placeFields(index < 150 ? shifted(within(100), 500, 500) : within(20_000)),
    archived: index % 7 === 0,
  }));
  await writeAll(
    server,
    places.map((place, index) => [`routes/r${index}`, place]),
  );
  for (const centre of [
    CITY,
    ...range(8).map(() => within(25_000)),
    shifted(CITY, 900_000, -1_200_000),
  ]) {
    const truth = places
      .filter(place => !place.archived)
      .map(place => haversineKm(centre, place))
      .sort((a, b) => a - b);
    expect((await readNearby(open, centre)).map(place => place.awayKm)).toEqual(truth.slice(0, 10));
  }
});

test('with too few, it gives what lies within its last radius', async () => {
  await writeAll(
    server,
    [3, 40, 60].map(km => [
      `routes/r${km}`,
      { ...placeFields(shifted(CITY, km * 1000, 0)), archived: false },
    ]),
  );
  expect(
    (await readNearby(open, CITY, { lastKm: 50 })).map(place => Math.round(place.awayKm)),
  ).toEqual([3, 40]);
});
