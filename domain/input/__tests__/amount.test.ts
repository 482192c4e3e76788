import fc from 'fast-check';
import { yuan } from '../../core/figures';
import { amountProblem, parseAmount } from '../amount';

test.each([
  '35000',
  '35,000',
  '¥35,000元',
  '３５０００',
  '3.5万',
  '3.5w',
  '3.5 W',
  '3万5',
  '三万五',
  '三万五千',
  '3万5千',
  '3万5000',
  '三点五万',
  '35k',
  '￥35，000',
  ' 35 000 ',
  '35000.00',
  '35000 km',
  '3.5万公里',
  '35000块',
])('%s is 35,000', text => {
  expect(parseAmount(text)).toBe(35_000);
});

test.each([
  ['0', 0],
  ['2.38万', 23_800],
  ['1.1万', 11_000],
  ['两万', 20_000],
  ['十万', 100_000],
  ['十五', 15],
  ['一万零五', 10_005],
  ['一万零五百', 10_500],
  ['两万三千八', 23_800],
  ['一百二十万', 1_200_000],
  ['三千五', 3500],
  ['8千米', 8],
  ['12.5', 12.5],
])('%s is %d', (text, amount) => {
  expect(parseAmount(text)).toBe(amount);
});

test.each([
  ['3万多', 'amountVague'],
  ['约3万', 'amountVague'],
  ['3万左右', 'amountVague'],
  ['3-4万', 'amountIsRange'],
  ['三四万', 'amountIsRange'],
  ['3万到4万', 'amountIsRange'],
  ['-5', 'amountNegative'],
  [' ', 'required'],
  ['2万38', 'amountUnclear'],
  ['3,5', 'amountUnclear'],
  ['35.000', 'amountUnclear'],
  ['3 5', 'amountUnclear'],
  ['1e5', 'amountUnclear'],
  ['万', 'amountUnclear'],
  ['3.5万5', 'amountUnclear'],
  ['$500', 'amountUnclear'],
])('%s is refused as %s', (text, problem) => {
  expect([parseAmount(text), amountProblem(text)]).toEqual([null, problem]);
});

test('every amount that the app shows reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(1e9), amount => expect(parseAmount(yuan(amount))).toBe(amount)),
    { seed: 1 },
  );
});
