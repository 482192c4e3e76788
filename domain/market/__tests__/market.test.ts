import { goingPrice } from '../browsing';
import { parseMonth, serviceLife } from '../registration';
import { datedContentSchema } from '../selling';

const NOW = Date.parse('2027-01-01T00:30:00+08:00');

test.each([
  '2021-06',
  '2021.6',
  '2021/06',
  '2021年6月',
  '202106',
  '6/2021',
  '２０２１．６',
  ' 2021 6 ',
  '2021-06-15',
  '2021年6月15日',
  '20210615',
])('%s is June 2021', text => expect(parseMonth(text)).toBe('2021-06'));

test.each(['2021', '21/06', '2021-13', '2021-0', '去年', ''])('"%s" is no month', text =>
  expect(parseMonth(text)).toBeNull(),
);

test.each([
  ['2026-01', 144, 'transferable'],
  ['2015-02', 13, 'transferable'],
  ['2015-01', 12, 'lastYear'],
  ['2014-02', 1, 'lastYear'],
  ['2014-01', 0, 'expired'],
  ['1999-01', 0, 'expired'],
])('a bike first registered in %s has %i months left', (registeredMonth, monthsLeft, stage) => {
  expect(serviceLife({ registeredMonth, powertrain: 'petrol' }, NOW)).toEqual({
    monthsLeft,
    stage,
  });
  expect(serviceLife({ registeredMonth, powertrain: 'ebike' }, NOW)).toBeNull();
});

describe('a listing', () => {
  const photos = count => Array.from({ length: count }, (_, index) => `public/u/p${index}`);
  const typed = {
    photoUrls: photos(3),
    modelId: 'm',
    year: '2023款',
    registeredMonth: '2026年6月',
    km: '1.2万公里',
    price: '¥23,800',
    city: '110100',
    transfers: '1次',
    emission: 'china4',
    faults: '',
    description: 'Good',
  };
  const accepts = change => datedContentSchema(NOW).safeParse({ ...typed, ...change }).success;

  test('reads what sellers type', () =>
    expect(datedContentSchema(NOW).parse(typed)).toMatchObject({
      year: 2023,
      registeredMonth: '2026-06',
      km: 12_000,
      price: 23_800,
      transfers: 1,
    }));
  test.each([
    { price: 1 },
    { price: 2_000_000 },
    { year: 1980 },
    { year: 2027 },
    { registeredMonth: '2027-01' },
    { photoUrls: photos(12) },
  ])('may have %j', change => expect(accepts(change)).toBe(true));
  test.each([
    { price: 0 },
    { price: 2_000_001 },
    { year: 1979 },
    { year: 2028 },
    { registeredMonth: '2027-02' },
    { registeredMonth: '2021-12' },
    { photoUrls: photos(2) },
    { photoUrls: photos(13) },
    { photoUrls: Array(3).fill('public/u/p') },
    { description: ' ' },
  ])('may not have %j', change => expect(accepts(change)).toBe(false));
});

test('the going price needs five other listings', () => {
  const listings = [9, 1, 2, 3, 4, 5].map((price, index) => ({ id: `l${index}`, price }));
  expect(goingPrice('l0', listings)).toEqual({ price: 3, count: 5 });
  expect(goingPrice('l0', listings.slice(0, 5))).toBeNull();
});
