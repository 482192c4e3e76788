import { createStore } from 'zustand';
import type { ListingFilters, ListingSort } from '../../domain/market/browsing';

/** What the market is showing. It outlasts a visit to another dock stop, and a saved search sets it. */
export const marketView = createStore<{ filters: ListingFilters; sort: ListingSort }>(() => ({
  filters: {},
  sort: 'newest',
}));
