import { z } from 'zod';
import { contract } from '../core/contract';
import { DAY } from '../core/time';
import { emailField } from '../input/contact';
import { because, textField } from '../input/fields';
import { parseMobile } from '../input/phone';

export const PAYOUT_METHODS = ['bank', 'alipay'] as const;

/** The digits of a card number whose Luhn check digit is right. */
function parseCard(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const weighted = Number(digit) * (1 + (place % 2));
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return /^\d{16,19}$/.test(digits) && sum % 10 === 0 ? digits : null;
}

export const payoutAccountSchema = z.object({
  method: z.enum(PAYOUT_METHODS),
  holder: textField(2, 60),
  number: textField(1, 254),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export const typedPayoutAccountSchema = payoutAccountSchema.transform((account, context) => {
  const isCard = account.method === 'bank';
  const number = isCard
    ? parseCard(account.number)
    : (parseMobile(account.number) ?? emailField.safeParse(account.number).data);
  if (number) return { ...account, number };
  context.addIssue({
    code: 'custom',
    ...because(isCard ? 'cardInvalid' : 'alipayInvalid', {}, 'number'),
  });
  return z.NEVER;
});

/** Enough of the number for its owner to recognise it. */
export function maskedNumber({ number }: PayoutAccount): string {
  return number.includes('@') ? number.replace(/^(.)[^@]*/, '$1•••') : `•••• ${number.slice(-4)}`;
}

export const savePayoutAccount = contract({
  name: 'payments.savePayoutAccount',
  access: 'verified',
  input: typedPayoutAccountSchema,
  result: z.void(),
  limit: { max: 10, perMs: DAY },
});
