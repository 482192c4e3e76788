import { findCities } from '../cities';

test('lists the 333 prefecture-level divisions and the 4 municipalities', () => {
  expect(new Set(findCities('').map(city => city.code)).size).toBe(337);
});

test.each([
  ['重庆', '重庆'],
  ['重庆市', '重庆'],
  ['Chong Qing', '重庆'],
  ["xi'an", '西安'],
  ['urumqi', '乌鲁木齐'],
  ['wlmq', '乌鲁木齐'],
  ['浙江省', '杭州'],
])('%s finds %s', (query, city) => {
  expect(findCities(query).map(found => found.zh)).toContain(city);
});
