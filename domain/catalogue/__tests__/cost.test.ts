import { COST_DEFAULTS, costSchema, loanCost, onRoadCost, statuteWouldTax } from '../cost';

const terms = typed =>
  costSchema.parse({ ...COST_DEFAULTS, price: '4万', displacement: '300', ...typed });

test('40,000 for a 300 cc bike is 44,340 on the road', () => {
  expect(onRoadCost(terms({}))).toEqual({ tax: 3540, total: 44_340 });
});

test.each([
  ['', 0, false],
  [150, 0, false],
  [151, 0, true],
  [250, 0, true],
  [251, 3540, false],
])('%s cc pays %d tax, and the statute is offered: %s', (displacement, tax, offered) => {
  expect([
    onRoadCost(terms({ displacement })).tax,
    statuteWouldTax(terms({ displacement })),
  ]).toEqual([tax, offered]);
});

test('every rate and the threshold can be changed', () => {
  expect(
    onRoadCost(
      terms({
        displacement: 200,
        taxAboveCc: '150',
        taxPercent: '５％',
        vatPercent: '0',
        plateFee: '',
        insurance: '1,000',
      }),
    ),
  ).toEqual({ tax: 2000, total: 43_000 });
});

test('a loan has equal payments, also at 0%', () => {
  expect(loanCost(44_340, { downPayment: 14_340, yearlyPercent: 6, months: 24 })).toEqual({
    principal: 30_000,
    monthly: 1330,
    interest: 1911,
  });
  expect(loanCost(24_000, { downPayment: null, yearlyPercent: 0, months: 12 })).toEqual({
    principal: 24_000,
    monthly: 2000,
    interest: 0,
  });
  expect(loanCost(1000, { downPayment: 2000, yearlyPercent: 5, months: 12 }).principal).toBe(0);
});
