import { typedPayoutAccountSchema } from '../payoutAccount';

test.each([
  ['bank', '6200 0000 0000 0005', '6200000000000005'],
  ['bank', '６２００-0000-0000-0005', '6200000000000005'],
  ['bank', '6200 0000 0000 0006', undefined],
  ['bank', '0', undefined],
  ['alipay', '138 0013 8000', '+8613800138000'],
  ['alipay', ' Me@Example.com', 'me@example.com'],
  ['alipay', 'me', undefined],
])('%s %s is stored as %s', (method, number, stored) =>
  expect(typedPayoutAccountSchema.safeParse({ method, holder: '张三', number }).data?.number).toBe(
    stored,
  ),
);
