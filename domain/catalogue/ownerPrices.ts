import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { median, yuan } from '../core/figures';
import { addDays, DAY, dayOf, startOfDay } from '../core/time';
import { amountField, because } from '../input/fields';
import { citySchema } from '../places/cities';

export const PRICE_WINDOW_DAYS = 90;
const CHARTED_REPORTS = 60;

const price = amountField(1, 100_000_000);

export const pricePaidSchema = z.object({
  barePrice: price,
  onRoadPrice: price,
  city: citySchema,
  date: z.iso.date(),
});
export type PricePaid = z.output<typeof pricePaidSchema>;

/** The days whose purchases count now: today and the 89 before it. */
export function priceWindow(now: number): { first: string; last: string } {
  const last = dayOf(now);
  return { first: addDays(last, 1 - PRICE_WINDOW_DAYS), last };
}

/** A report that can be believed: recent, and with both prices at 50–150% of the suggested one. */
export function plausiblePriceSchema(suggestedPrice: number, now: number): typeof pricePaidSchema {
  const min = Math.ceil(suggestedPrice * 0.5);
  const max = Math.floor(suggestedPrice * 1.5);
  const plausible = price.refine(
    paid => paid >= min && paid <= max,
    because('priceImplausible', { min: yuan(min), max: yuan(max) }),
  );
  const { first, last } = priceWindow(now);
  return pricePaidSchema
    .extend({
      barePrice: plausible,
      onRoadPrice: plausible,
      date: z.iso
        .date()
        .refine(
          day => day >= first && day <= last,
          because('purchaseDateOutside', { days: PRICE_WINDOW_DAYS }),
        ),
    })
    .refine(
      paid => paid.onRoadPrice >= paid.barePrice,
      because('onRoadBelowBare', {}, 'onRoadPrice'),
    );
}

export const ownerPricesSchema = z.object({
  count: z.int(),
  bareMedian: z.int(),
  onRoadMedian: z.int(),
  /** The latest reports, newest first, without their riders. */
  latest: z.array(pricePaidSchema),
  /** When the oldest counted report leaves the window. */
  staleAt: timeSchema,
});
export type OwnerPrices = z.infer<typeof ownerPricesSchema>;

export function summarisePrices(reports: readonly PricePaid[]): OwnerPrices | null {
  const newestFirst = [...reports].sort((a, b) => b.date.localeCompare(a.date));
  const oldest = newestFirst.at(-1);
  if (!oldest) return null;
  return {
    count: reports.length,
    bareMedian: Math.round(median(reports.map(report => report.barePrice))),
    onRoadMedian: Math.round(median(reports.map(report => report.onRoadPrice))),
    latest: newestFirst.slice(0, CHARTED_REPORTS),
    staleAt: startOfDay(addDays(oldest.date, PRICE_WINDOW_DAYS)),
  };
}

/** Replaces the rider's earlier report of that model. */
export const reportPrice = contract({
  name: 'catalogue.reportPrice',
  access: 'verified',
  input: pricePaidSchema.extend({ modelId: idSchema }),
  result: z.void(),
  limit: { max: 20, perMs: DAY },
});
