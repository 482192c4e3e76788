import { average, count, getAggregateFromServer } from 'firebase/firestore';
import { isRefusal, Refusal } from '../../../domain/core/errors';
import {
  COMPARABLES,
  LISTING_MEASURES,
  type ListingFilters,
  type ListingMeasure,
  type ListingSort,
} from '../../../domain/market/browsing';
import { listingSchema, PUBLIC_STATUSES, type Listing } from '../../../domain/market/listing';
import { answered } from '../firebase/failures';
import { requiredDocFeed, type Feed } from '../firebase/listen';
import {
  readIfAllowed,
  readList,
  readPage,
  toQuery,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';

type Clauses = NonNullable<Selection<Listing>['where']>;

export const LISTINGS = { from: 'listings', schema: listingSchema };
/** The statistics rest on at most this many listings, which Firestore bills as one read. */
export const STATS_SAMPLE = 100;
const HEARTS_PAGE = 20;

/** Each sort orders by every field that has a range filter, so any mix of ranges uses the same index. */
const ORDERS: Record<ListingSort, Selection<Listing>['orderBy']> = {
  newest: [
    ['listedAt', 'desc'],
    ['km', 'asc'],
    ['price', 'asc'],
    ['year', 'desc'],
  ],
  cheapest: [
    ['price', 'asc'],
    ['km', 'asc'],
    ['year', 'desc'],
  ],
  leastRidden: [
    ['km', 'asc'],
    ['price', 'asc'],
    ['year', 'desc'],
  ],
};

function forSale(filters: ListingFilters, sort: ListingSort, ...more: Clauses): Selection<Listing> {
  const where: Clauses = [['status', '==', 'live'], ...more];
  if (filters.brandId) where.push(['brandId', '==', filters.brandId]);
  if (filters.city) where.push(['city', '==', filters.city]);
  for (const measure of LISTING_MEASURES) {
    const { min, max } = filters[measure] ?? {};
    if (min !== undefined) where.push([measure, '>=', min]);
    if (max !== undefined) where.push([measure, '<=', max]);
  }
  return { ...LISTINGS, where, orderBy: ORDERS[sort] };
}

export function readListings(
  filters: ListingFilters,
  sort: ListingSort,
  after: Cursor | null,
): Promise<Page<Listing>> {
  return readPage(forSale(filters, sort), after);
}

export type ListingStats = Record<ListingMeasure, number | null> & { count: number };

export async function readListingStats(filters: ListingFilters): Promise<ListingStats> {
  const sample = toQuery({ ...forSale(filters, 'newest'), limit: STATS_SAMPLE });
  return (
    await answered(
      getAggregateFromServer(sample, {
        count: count(),
        price: average('price'),
        year: average('year'),
        km: average('km'),
      }),
    )
  ).data();
}

/** Some brands or models. Firestore takes up to 30. */
export interface Makes {
  field: 'brandId' | 'modelId';
  ids: readonly string[];
}

export function readListingsOf(
  { field, ids }: Makes,
  after: Cursor | null,
  limit?: number,
): Promise<Page<Listing>> {
  return readPage({ ...forSale({}, 'newest', [field, 'in', ids]), limit }, after);
}

/** The latest listings of the same model within a year of this one's, which may include it. */
export function readSimilar({ modelId, year }: Listing): Promise<Listing[]> {
  return readList({
    ...LISTINGS,
    where: [
      ['status', 'in', PUBLIC_STATUSES],
      ['modelId', '==', modelId],
      ['year', '>=', year - 1],
      ['year', '<=', year + 1],
    ],
    orderBy: ORDERS.newest,
    limit: COMPARABLES.max + 1,
  });
}

/** To anyone but its seller, a listing that was taken down is simply gone. */
export function listingFeed(id: string): Feed<Listing> {
  return (onValue, onError) =>
    requiredDocFeed(`listings/${id}`, listingSchema)(onValue, error =>
      onError(isRefusal(error, 'notAllowed') ? new Refusal('notFound') : error),
    );
}

export interface HeartedListing {
  id: string;
  listing: Listing | null;
}

export async function readHearted(
  ids: readonly string[],
  after: Cursor | null,
): Promise<Page<HeartedListing>> {
  // The cursor is the ids still to read, so a heart taken back meanwhile shifts nothing.
  const left = after?.map(String) ?? ids;
  const items = await Promise.all(
    left
      .slice(0, HEARTS_PAGE)
      .map(async id => ({ id, listing: await readIfAllowed(`listings/${id}`, listingSchema) })),
  );
  return { items, next: left.length > HEARTS_PAGE ? left.slice(HEARTS_PAGE) : null };
}
