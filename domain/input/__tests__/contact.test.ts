import { emailField } from '../contact';
import { parseMobile } from '../phone';

test.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '+86 138 0013 8000',
  '008613800138000',
  '(+86)13800138000',
  '＋８６１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
])('%s is a mobile number', text => {
  expect(parseMobile(text)).toBe('+8613800138000');
});

test.each([
  '',
  '1380013800',
  '138001380000',
  '12800138000',
  '010-12345678',
  '+1 380 013 8000',
  'call 13800138000',
])('%s is not', text => {
  expect(parseMobile(text)).toBeNull();
});

test('an e-mail address ignores case, width and outer spaces', () => {
  expect(emailField.parse('  Rider＠Example。COM ')).toBe('rider@example.com');
  expect(emailField.safeParse('rider@example').success).toBe(false);
});
