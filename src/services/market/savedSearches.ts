import {
  savedSearchSchema,
  saveSearch,
  type ListingFilters,
  type SavedSearch,
} from '../../../domain/market/browsing';
import { call } from '../firebase/call';
import { readList } from '../firebase/read';
import { removeDoc } from '../firebase/write';

export function readSavedSearches(uid: string): Promise<SavedSearch[]> {
  return readList({
    from: 'savedSearches',
    schema: savedSearchSchema,
    where: [['userId', '==', uid]],
    orderBy: [['createdAt', 'desc']],
  });
}

export function sendSearch(filters: ListingFilters): Promise<void> {
  return call(saveSearch, filters);
}

export function removeSearch(id: string): Promise<void> {
  return removeDoc(`savedSearches/${id}`);
}
