import { haversineKm } from '../../domain/places/geo';
import { isWithinReach } from '../../domain/rides/route';
import { fromMap, toMap } from '../mapDatum';

test.each([
  ['Beijing', 39.9073, 116.3913],
  ['Shanghai', 31.2417, 121.4953],
  ['Guangzhou', 23.1091, 113.3191],
])('a landmark picked on the map of %s is where a rider stands', (_, lat, lng) => {
  const standing = { lat, lng };
  const drawn = toMap(standing);
  expect(isWithinReach(standing, { lat: drawn.latitude, lng: drawn.longitude })).toBe(false);
  expect(haversineKm(standing, fromMap(drawn))).toBeLessThan(0.002);
});

test('far from China nothing moves', () => {
  expect(toMap({ lat: 52.5, lng: 13.4 })).toEqual({ latitude: 52.5, longitude: 13.4 });
});
