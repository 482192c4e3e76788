import { useMemo } from 'react';
import type { CatalogueHits } from '../../../domain/catalogue/search';
import { HOUR } from '../../../domain/core/time';
import { goingPrice, type ListingFilters, type ListingSort } from '../../../domain/market/browsing';
import type { Listing } from '../../../domain/market/listing';
import {
  listingFeed,
  readHearted,
  readListings,
  readListingsOf,
  readListingStats,
  readSimilar,
  type HeartedListing,
  type ListingStats,
  type Makes,
} from '../../services/market/browsing';
import { queryClient } from '../../stores/queries';
import { useUnblocked } from '../community/useSafety';
import { useLive } from '../data/useLive';
import { useLoad, useQueryKey, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useGo } from '../useGo';
import { useSettled } from '../useSettled';

const NO_MAKES: Makes = { field: 'modelId', ids: [] };

export function useListings(filters: ListingFilters, sort: ListingSort): Paged<Listing> {
  const listings = usePages({
    key: ['listings', 'all', filters, sort],
    shared: true,
    load: after => readListings(filters, sort, after),
  });
  return useUnblocked(listings, 'sellerId');
}

export function useListingStats(filters: ListingFilters): Loadable<ListingStats> {
  return useLoad({
    key: ['listings', 'stats', filters],
    shared: true,
    load: () => readListingStats(filters),
  });
}

export function useListingsOf(makes: Makes, pageSize?: number): Paged<Listing> {
  const listings = usePages({
    key: ['listings', 'of', makes, pageSize],
    shared: true,
    enabled: makes.ids.length > 0,
    load: after => readListingsOf(makes, after, pageSize),
  });
  return useUnblocked(listings, 'sellerId');
}

/** The listings of the brands that a search found, or else of its best models. */
export function useListingHits(hits: CatalogueHits): readonly Listing[] | undefined {
  const makes = useMemo((): Makes => {
    const byBrand = hits.brands.length > 0;
    return {
      field: byBrand ? 'brandId' : 'modelId',
      ids: (byBrand ? hits.brands : hits.models).slice(0, 30).map(({ id }) => id),
    };
  }, [hits]);
  return useListingsOf(useSettled(makes, NO_MAKES)).data?.filter(listing =>
    makes.ids.includes(listing[makes.field]),
  );
}

export function useListing(id: string, enabled = true): Loadable<Listing> {
  return useLive({ key: ['listing', id], enabled, feed: listingFeed(id) });
}

/** Opens a listing's screen, which paints at once from the row. */
export function useOpenListing(listing: Listing): () => void {
  const go = useGo();
  const queryKey = useQueryKey({ key: ['listing', listing.id] });
  return () => {
    queryClient.setQueryData<Listing>(queryKey, known =>
      known && known.version >= listing.version ? known : listing,
    );
    go.push('Listing', { listingId: listing.id });
  };
}

export function useGoingPrice(listing: Listing): Loadable<ReturnType<typeof goingPrice>> {
  return useLoad({
    key: ['goingPrice', listing.id, listing.modelId, listing.year],
    shared: true,
    staleTime: HOUR,
    load: async () => goingPrice(listing.id, await readSimilar(listing)),
  });
}

/** Latest first. One that loses its heart leaves at once, without another read. */
export function useHeartedListings(ids: readonly string[]): Paged<HeartedListing> {
  const pages = usePages({
    key: ['listings', 'hearted'],
    staleTime: 0,
    load: after => readHearted([...ids].reverse(), after),
  });
  return { ...pages, data: pages.data?.filter(({ id }) => ids.includes(id)) };
}
