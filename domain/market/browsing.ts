import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { median } from '../core/figures';
import { DAY } from '../core/time';
import { citySchema } from '../places/cities';
import type { Listing } from './listing';

export const LISTING_MEASURES = ['price', 'year', 'km'] as const;
export type ListingMeasure = (typeof LISTING_MEASURES)[number];

export const LISTING_SORTS = ['newest', 'cheapest', 'leastRidden'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

const bound = z.int().min(0).optional();
const bounds = z.object({ min: bound, max: bound }).optional();

const filtersSchema = z.object({
  brandId: idSchema.optional(),
  city: citySchema.optional(),
  price: bounds,
  year: bounds,
  km: bounds,
});
export type ListingFilters = z.infer<typeof filtersSchema>;

export function passesFilters(listing: Listing, filters: ListingFilters): boolean {
  const { brandId = listing.brandId, city = listing.city } = filters;
  return (
    brandId === listing.brandId &&
    city === listing.city &&
    LISTING_MEASURES.every(measure => {
      const { min = 0, max = Infinity } = filters[measure] ?? {};
      return listing[measure] >= min && listing[measure] <= max;
    })
  );
}

export const MAX_SAVED_SEARCHES = 10;

export const savedSearchSchema = z.object({
  id: idSchema,
  userId: idSchema,
  filters: filtersSchema,
  createdAt: timeSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

/** Saving the same filters again changes nothing. */
export const saveSearch = contract({
  name: 'market.saveSearch',
  access: 'rider',
  input: filtersSchema,
  result: z.void(),
  limit: { max: 50, perMs: DAY },
});

export const COMPARABLES = { min: 5, max: 15 };

/** The median price of the other listings, or null if they are too few to mean anything. */
export function goingPrice(
  listingId: string,
  similar: readonly Listing[],
): { price: number; count: number } | null {
  const prices = similar
    .filter(other => other.id !== listingId)
    .slice(0, COMPARABLES.max)
    .map(other => other.price);
  return prices.length < COMPARABLES.min
    ? null
    : { price: Math.round(median(prices)), count: prices.length };
}

/** How a price stands to another, in whole per cent. */
export function priceGap(
  price: number,
  reference: number,
): { side: 'below' | 'above' | 'level'; percent: number } {
  const percent = Math.round(Math.abs(price / reference - 1) * 100);
  return { percent, side: percent === 0 ? 'level' : price < reference ? 'below' : 'above' };
}
