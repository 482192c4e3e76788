import fc from 'fast-check';
import { seededRandom } from '../../../dev/seed/random';
import { shifted, straightRide } from '../../../dev/seed/rides/tracks';
import { haversineKm } from '../../places/geo';
import { decodeLine } from '../../places/lines';
import { decodeFixes, encodeFixes } from '../encoding';
import { toGpx } from '../gpx';
import { measureRide } from '../measure';
import { routeFields } from '../route';

const START = Date.UTC(2027, 0, 8);
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('any fixes, in any order, come back to a metre and a tenth of a second', () => {
  const fix = fc.record({
    lat: between(-90, 90),
    lng: between(-180, 180),
    t: fc.integer({ min: 0, max: 4e12 }),
    speed: fc.option(between(0, 90)),
    accuracy: fc.option(between(0, 3000)),
  });
  fc.assert(
    fc.property(fc.array(fix), fixes => {
      expect(decodeFixes(encodeFixes(fixes))).toEqual(
        fixes.map(({ lat, lng, t, speed, accuracy }) => ({
          lat: expect.closeTo(lat, 4.9),
          lng: expect.closeTo(lng, 4.9),
          t: t - (t % 100),
          speed: speed === null ? null : expect.closeTo(speed, 0.9),
          accuracy: accuracy === null ? null : Math.ceil(accuracy),
        })),
      );
    }),
  );
});

test('the stored form stays readable', () => {
  expect(decodeFixes('_p~iF~ps|U SI oKI')).toEqual([
    { lat: 38.5, lng: -120.2, t: 10_500, speed: 20, accuracy: 5 },
  ]);
});

test('ten noisy hours take at most 10 bytes a fix', () => {
  const { between: within } = seededRandom(5);
  const fixes = straightRide(720, START).map((fix, index) => ({
    ...shifted(fix, within(-9, 9), index * 25),
    t: fix.t + within(-300, 300),
    speed: within(25, 35),
    accuracy: within(3, 40),
  }));
  expect(encodeFixes(fixes).length / fixes.length).toBeLessThanOrEqual(10);
});

test('GPX has a segment for each stretch', () => {
  const gpx = toGpx(measureRide([straightRide(1, START), straightRide(1, START + 600_000)]).lines);
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  expect(gpx).toContain(
    '<trkpt lat="30.00000" lon="114.00000"><time>2027-01-08T00:00:00.000Z</time></trkpt>',
  );
});

test('a long route keeps its length and both ends in a short polyline', () => {
  const points = straightRide(400, START);
  const fields = routeFields(points);
  const line = decodeLine(fields.polyline);
  expect(fields).toEqual({
    lat: points[0].lat,
    lng: points[0].lng,
    lengthKm: 400,
    polyline: expect.any(String),
  });
  expect(line).toHaveLength(1500);
  expect(haversineKm(line.at(-1), points.at(-1))).toBeLessThan(0.002);
  expect(() => routeFields(points.slice(0, 1))).toThrow('two points');
});
