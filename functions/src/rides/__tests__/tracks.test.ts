import { range } from 'es-toolkit';
import { writeAll } from '../../../../dev/seed/seeding';
import { DAY, HOUR, MINUTE, startOfDay } from '../../../../domain/core/time';
import { findStandings, periodOf, setListed } from '../../../../domain/rides/leaderboard';
import {
  chunkPaths,
  deleteRide,
  MAX_TRACK_BYTES,
  trackPath,
  uploadRide,
} from '../../../../domain/rides/track';
import { backdated, rideBy } from '../../../../test/support/rides';
import { outcome, useTestServer } from '../../../../test/support/server';

const { server, clock, call, newRider, read } = useTestServer();
let rider;
const ago = ms => server.now() - ms;
const upload = (km, startAt) => outcome(call(rider, uploadRide, rideBy(rider, km, startAt)));
const standings = () => call(rider, findStandings, {});
const totalKm = async () => (await read(`users/${rider.uid}`)).totalKm;

beforeEach(async () => {
  clock.stoppedAt = startOfDay('2027-03-15');
  rider = await backdated(server, await newRider());
});

test('a ride sent three times counts once, and deleting it twice takes it back once', async () => {
  const ride = { ...rideBy(rider, 2, ago(HOUR)), distanceKm: 999 };
  await Promise.all([call(rider, uploadRide, ride), call(rider, uploadRide, ride)]);
  await call(rider, uploadRide, ride);
  expect(await totalKm()).toBeCloseTo(2, 2);
  expect((await standings()).month).toMatchObject({ rides: 1, rank: 1 });

  await call(await newRider(), deleteRide, ride);
  expect(await totalKm()).toBeCloseTo(2, 2);
  await call(rider, deleteRide, ride);
  await call(rider, deleteRide, ride);
  expect(await totalKm()).toBe(0);
  expect((await standings()).month).toMatchObject({ km: 0, rides: 0, rank: null });
  expect((await server.db.collection('trackChunks').get()).size).toBe(0);
});

test('each impossible ride is refused with its reason', async () => {
  expect(await upload(12, ago(2 * HOUR))).toBe('accepted');
  expect(await upload(12, ago(2 * HOUR + 5 * MINUTE))).toBe('rideOverlaps');
  expect(await upload(1, ago(2 * HOUR - 5 * MINUTE))).toBe('rideOverlaps');
  expect(await upload(60, ago(2 * HOUR + 20 * MINUTE))).toBe('rideOverlaps');
  expect(await upload(12, ago(MINUTE))).toBe('rideInFuture');
  expect(await upload(12, ago(91 * DAY))).toBe('rideBeforeAccount');
  expect(await upload(0.48, ago(DAY))).toBe('rideTooShort');
  expect(await upload(12, ago(2 * HOUR - 10 * MINUTE))).toBe('accepted');
  expect(await totalKm()).toBeCloseTo(24, 2);
});

test('a track that is damaged, too long or another account’s is refused', async () => {
  const ride = rideBy(rider, 2, ago(HOUR));
  const sending = track => outcome(call(rider, uploadRide, { ...ride, track }));
  expect(await sending('{"lat":1}')).toBe('invalidInput');
  expect(await sending(ride.track.split(' ')[0])).toBe('rideTooShort');
  expect(await sending('~'.repeat(5000))).toBe('rideTooShort');
  expect(await sending('?'.repeat(MAX_TRACK_BYTES + 1))).toBe('rideTooLong');
  expect(await outcome(call(await newRider(), uploadRide, ride))).toBe('notAllowed');
});

test('a ride counts in the Shanghai month in which it started', async () => {
  await upload(12, startOfDay('2027-03-01') - MINUTE);
  await upload(3, startOfDay('2027-03-01') + HOUR);
  expect((await read(`rideTotals/2027-02_${rider.uid}`)).km).toBeCloseTo(12, 2);
  expect(await standings()).toMatchObject({
    month: { km: expect.closeTo(3, 2) },
    all: { km: expect.closeTo(15, 2) },
  });
});

test('a 10-hour ride is kept whole, apart from its summary', async () => {
  const ride = rideBy(rider, 720, ago(DAY));
  await call(rider, uploadRide, ride);
  const track = await read(trackPath(ride.rideId, rider.uid));
  expect(track).toMatchObject({ durationS: 36_000, chunkCount: 2 });
  expect(JSON.stringify(track).length).toBeLessThan(1500);
  expect(
    (await Promise.all(chunkPaths(track).map(read))).map(chunk => chunk.text).join('') ===
      ride.track,
  ).toBe(true);
});

test('a rank outside the top 100 leaves out riders who opted out', async () => {
  await writeAll(
    server,
    range(130).map(index => [
      `rideTotals/all_r${index}`,
      { userId: `r${index}`, period: 'all', km: 50, rides: 1, listed: index >= 10 },
    ]),
  );
  await upload(2, ago(HOUR));
  expect(await standings()).toMatchObject({ all: { rank: 121 }, month: { rank: 1 } });
});

test('opting out holds for later rides, and can be undone', async () => {
  await call(rider, setListed, { listed: false });
  await upload(2, ago(HOUR));
  expect((await read(`rideTotals/${periodOf('month', server.now())}_${rider.uid}`)).listed).toBe(
    false,
  );
  expect(await standings()).toMatchObject({ all: { rank: null }, month: { rank: null } });
  await call(rider, setListed, { listed: true });
  expect(await standings()).toMatchObject({ all: { rank: 1 }, month: { rank: 1 } });
});
