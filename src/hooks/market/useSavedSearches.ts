import type { ListingFilters, SavedSearch } from '../../../domain/market/browsing';
import { readSavedSearches, removeSearch, sendSearch } from '../../services/market/savedSearches';
import { showToast } from '../../stores/overlays';
import { useAsRider, useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLoad, type Loadable } from '../data/useLoad';
import { useLocale } from '../useLocale';

const KEY = ['savedSearches'];

export function useSavedSearches(): Loadable<SavedSearch[]> {
  const uid = useOwner();
  return useLoad({ key: KEY, load: () => readSavedSearches(uid) });
}

export function useSaveSearch(): Action<ListingFilters> {
  const { t } = useLocale();
  const asRider = useAsRider();
  const saving = useAction({
    run: sendSearch,
    refresh: [KEY],
    onDone: () => showToast(t('market.searches.saved')),
  });
  return { ...saving, start: filters => asRider(() => saving.start(filters)) };
}

export function useRemoveSearch(): Action<string> {
  return useAction({ run: removeSearch, refresh: [KEY] });
}
