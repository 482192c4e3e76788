import { chunk, range } from 'es-toolkit';
import { seededRandom } from '../../../dev/seed/random';
import { fixesAlong, shifted, straightRide, windingRoad } from '../../../dev/seed/rides/tracks';
import { HOUR, MINUTE } from '../../core/time';
import { haversineKm } from '../../places/geo';
import { measureRide } from '../measure';

const START = Date.UTC(2027, 0, 8);
const HOME = { lat: 31.2, lng: 121.4 };
const kmOf = (...segments) => measureRide(segments).distanceKm;
const changed = (fixes, at, change) =>
  fixes.map((fix, index) => (index === at ? change(fix) : fix));
const later = (fixes, ms) => fixes.map(fix => ({ ...fix, t: fix.t + ms }));

describe.each([1, 4, 8].flatMap(seed => ['reported', 0, null].map(speed => [seed, speed])))(
  'ride %i, with speed %s',
  (seed, speed) => {
    let random;
    beforeEach(() => void (random = seededRandom(seed * 7919)));
    const road = windingRoad([
      HOME,
      shifted(HOME, 6000, 1000 * seed),
      shifted(HOME, 13_000, -2000),
    ]);
    const clean = fixesAlong(road, { startAt: START, kmh: 30 + 10 * seed, swing: 0.3 }).map(fix =>
      speed === 'reported' ? fix : { ...fix, speed },
    );
    const offBy = fixes => Math.abs(kmOf(fixes) - kmOf(clean));
    const anywhere = () => random.between(20, clean.length - 20);
    const astray = (fix, metres, angle = random.share() * 2 * Math.PI) =>
      shifted(fix, metres * Math.cos(angle), metres * Math.sin(angle));

    test('a clean ride is within 1% of its raw sum', () => {
      const raw = clean.reduce(
        (sum, fix, index) => sum + haversineKm(clean[index - 1] ?? fix, fix),
        0,
      );
      expect(Math.abs(kmOf(clean) / raw - 1)).toBeLessThan(0.01);
    });

    test.each([5, 500])('the first fix is %i km off', km => {
      expect(offBy(changed(clean, 0, fix => astray(fix, km * 1000)))).toBeLessThan(0.05);
    });

    test('a fix is at (0, 0)', () => {
      for (const at of [0, anywhere()])
        expect(offBy(changed(clean, at, fix => ({ ...fix, lat: 0, lng: 0 })))).toBeLessThan(0.05);
    });

    test('a timestamp is an hour ahead', () => {
      for (const at of [0, anywhere(), clean.length - 1]) {
        const fixes = changed(clean, at, fix => ({ ...fix, t: fix.t + HOUR }));
        expect(offBy(fixes)).toBeLessThan(0.05);
        expect(measureRide([fixes]).durationS).toBeLessThan(clean.length);
      }
    });

    test('batches come twice and out of order', () => {
      const batches = chunk(clean, random.between(5, 40));
      expect(
        offBy(random.some([...batches, ...random.some(batches, 10)], Infinity).flat()),
      ).toBeLessThan(0.05);
    });

    test('a ferry is taken while paused', () => {
      const [before, after] = [clean.slice(0, 200), clean.slice(200)];
      const ride = measureRide([before, later(after, HOUR).map(fix => shifted(fix, 20_000, 0))]);
      expect(Math.abs(ride.distanceKm - kmOf(clean))).toBeLessThan(0.06);
      expect(ride.durationS).toBe(clean.length - 2);
    });

    test.each(['jumping', 'wandering'])(
      'the phone stands for 10 minutes, %s by 5 to 15 m',
      drift => {
        const at = anywhere();
        let angle = 0;
        const standing = range(1, 601).map(second => ({
          ...(drift === 'jumping'
            ? astray(clean[at], random.between(5, 15))
            : astray(clean[at], 10 + 5 * Math.sin(second / 9), (angle += random.share() - 0.5))),
          t: clean[at].t + second * 1000,
          speed: speed === null ? null : 0,
        }));
        const fixes = [
          ...clean.slice(0, at + 1),
          ...standing,
          ...later(clean.slice(at + 1), 10 * MINUTE),
        ];
        expect(offBy(fixes)).toBeLessThan(0.25);
        expect(measureRide([fixes]).movingS).toBeLessThan(clean.length + 60);
      },
    );

    test('ten fixes spike by 20 to 50 m', () => {
      expect(
        offBy(
          range(10).reduce(
            fixes => changed(fixes, anywhere(), fix => astray(fix, random.between(20, 50))),
            clean,
          ),
        ),
      ).toBeLessThan(0.25);
    });
  },
);

test('a tunnel counts as a straight line, even if the ride ends at its mouth', () => {
  const fixes = straightRide(5, START);
  expect(measureRide([[...fixes.slice(0, 51), ...fixes.slice(200)]])).toMatchObject({
    distanceKm: 5,
    movingS: 250,
    averageKmh: 72,
  });
  expect(kmOf([...fixes.slice(0, 51), fixes[200]])).toBe(4);
});

test('accuracy worse than 50 m is dropped', () => {
  const withAccuracy = accuracy => straightRide(2, START).map(fix => ({ ...fix, accuracy }));
  expect([50, 50.1, null].map(accuracy => kmOf(withAccuracy(accuracy)))).toEqual([2, 0, 2]);
});

test('steps over 200 km/h are dropped', () => {
  const at = kmh => kmOf(fixesAlong([HOME, shifted(HOME, 5000, 0)], { startAt: START, kmh }));
  expect(at(195)).toBeGreaterThan(4.9);
  expect(at(205)).toBe(0);
});

test('a receiver that is wrong for its first half minute costs only that half minute', () => {
  const fixes = straightRide(5, START).map((fix, index) =>
    index < 30 ? { ...fix, ...HOME, speed: 0 } : fix,
  );
  expect(kmOf(fixes)).toBe(4.4);
});

test('one wild speed reading is not the top speed', () => {
  expect(
    measureRide([changed(straightRide(2, START), 40, fix => ({ ...fix, speed: 50 }))]).topKmh,
  ).toBe(72);
});

test('no fixes measure as nothing', () => {
  expect(measureRide([[], []])).toMatchObject({
    distanceKm: 0,
    durationS: 0,
    averageKmh: 0,
    lines: [],
  });
});
