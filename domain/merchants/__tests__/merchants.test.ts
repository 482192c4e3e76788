import { HOUR, startOfDay } from '../../core/time';
import { businessPhoneField, showBusinessPhone } from '../businessPhone';
import { isOpenAt } from '../hours';
import { cheapestQuotes } from '../quote';
import { rentalPeriod, slotsOn } from '../schedule';

test.each([
  ['010-6500 0000', '010 6500 0000'],
  ['（０７５５）８６００－００００', '0755 8600 0000'],
  ['+86 21 6500 0000', '021 6500 0000'],
  ['0891 6300000', '0891 630 0000'],
  ['400-000-0000', '400 000 0000'],
  ['+86 138 0013 8000', '138 0013 8000'],
  ['008613800138000', '138 0013 8000'],
])('the business number %s reads as %s', (typed, shown) => {
  const phone = businessPhoneField.parse(typed);
  expect(showBusinessPhone(phone)).toBe(shown);
  expect(businessPhoneField.parse(phone)).toBe(phone);
});

test.each(['65000000', '010-65000000转801', '13800138000/13900139000', '1380013800'])(
  '%s is no business number',
  typed => {
    expect(businessPhoneField.safeParse(typed).error.issues[0].params.code).toBe(
      'businessPhoneInvalid',
    );
  },
);

const FRIDAY = '2027-01-08';
const at = hours => startOfDay(FRIDAY) + hours * HOUR;

test('slots are the whole open hours that lie ahead, and are free up to capacity', () => {
  const shop = {
    hours: { days: [5], opens: '08:30', closes: '12:30' },
    bays: 2,
    taken: [`${FRIDAY}/10`, `${FRIDAY}/10`, `${FRIDAY}/11`],
  };
  const shown = now => slotsOn(shop, FRIDAY, now).map(({ hour, free }) => `${hour} ${free}`);
  expect(shown(at(0))).toEqual(['9 true', '10 false', '11 true']);
  expect(shown(at(9.75))).toEqual(['11 true']);
  expect(slotsOn(shop, '2027-01-09', at(0))).toEqual([]);
  expect([8.4, 8.5, 12.5].map(hour => isOpenAt(shop.hours, at(hour)))).toEqual([
    false,
    true,
    false,
  ]);
});

test.each([
  {},
  { firstDay: 'soon' },
  { firstDay: '2027-02-30' },
  { firstDay: '2026-01-01', lastDay: '2030-01-01' },
])('a link with the days %j opens on tomorrow', wished => {
  expect(rentalPeriod(wished, at(12))).toEqual({ firstDay: '2027-01-09', lastDay: '2027-01-10' });
});

test('a quote that has run out or is closed is never the lowest', () => {
  const quoted = (bike, validUntil, status = 'answered') => ({
    status,
    quote: { bike, tax: 0, plate: 0, insurance: 0, extras: 0, validUntil },
  });
  const enquiries = [
    quoted(1, '2027-01-07'),
    quoted(2, FRIDAY, 'closed'),
    quoted(3, FRIDAY),
    quoted(4, FRIDAY),
  ];
  expect(cheapestQuotes(enquiries, at(23))).toEqual([enquiries[2].quote]);
});
