import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { addDays, dayOf } from '../core/time';
import { amountField, because, textField } from '../input/fields';

export const QUOTE_ITEMS = ['bike', 'tax', 'plate', 'insurance', 'extras'] as const;
const MAX_VALID_DAYS = 60;

const charge = amountField(0, 1_000_000);

export const quoteSchema = z.object({
  bike: amountField(1, 10_000_000),
  tax: charge,
  plate: charge,
  insurance: charge,
  extras: charge,
  /** The last day on which it holds. */
  validUntil: z.iso.date(),
  remarks: textField(0, 300),
});
export type Quote = z.output<typeof quoteSchema>;

export function validityWindow(now: number): { first: string; last: string } {
  return { first: dayOf(now), last: addDays(dayOf(now), MAX_VALID_DAYS) };
}

export function datedQuoteSchema(now: number): typeof quoteSchema {
  const { first, last } = validityWindow(now);
  return quoteSchema.extend({
    validUntil: z.iso
      .date()
      .refine(
        day => day >= first && day <= last,
        because('dayOutsideWindow', { days: MAX_VALID_DAYS }),
      ),
  });
}

export function quoteTotal(quote: Quote): number {
  return sumBy(QUOTE_ITEMS, item => quote[item]);
}

export function hasRunOut(quote: Quote, now: number): boolean {
  return quote.validUntil < dayOf(now);
}

/** The cheapest of the quotes that still stand, once there are two to choose from. */
export function cheapestQuotes(
  enquiries: readonly { status: string; quote: Quote | null }[],
  now: number,
): Quote[] {
  const standing = enquiries.flatMap(({ status, quote }) =>
    status === 'answered' && quote && !hasRunOut(quote, now) ? [quote] : [],
  );
  const lowest = Math.min(...standing.map(quoteTotal));
  return standing.length > 1 ? standing.filter(quote => quoteTotal(quote) === lowest) : [];
}
