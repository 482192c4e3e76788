import {
  MAX_FAVOURITES,
  type FavouriteKind,
  type Favourites,
} from '../../../domain/accounts/belongings';
import { MINUTE } from '../../../domain/core/time';
import { readFavourites, setFavourite } from '../../services/accounts/belongings';
import { showToast } from '../../stores/overlays';
import { useLoad, type Loadable } from '../data/useLoad';
import { useOptimistic } from '../data/useOptimistic';
import { useLocale } from '../useLocale';
import { useAsRider, useHasAccess, useOwner } from './useSession';

const FAVOURITES = { key: ['favourites'] };

export function useHearted(): Loadable<Favourites> {
  const uid = useOwner();
  return useLoad({
    ...FAVOURITES,
    enabled: useHasAccess('rider'),
    staleTime: 10 * MINUTE,
    load: () => readFavourites(uid),
  });
}

export function useHeart(
  kind: FavouriteKind,
  id: string,
): { hearted: boolean; toggle: () => void } {
  const { t } = useLocale();
  const asRider = useAsRider();
  const change = useOptimistic<Favourites>(FAVOURITES);
  const ids = useHearted().data?.[kind] ?? [];
  const hearted = ids.includes(id);

  const show = (current: Favourites): Favourites => ({
    ...current,
    [kind]: [...current[kind].filter(other => other !== id), ...(hearted ? [] : [id])],
  });
  return {
    hearted,
    toggle() {
      if (!hearted && ids.length >= MAX_FAVOURITES)
        showToast(t('errors.favouritesFull', { max: MAX_FAVOURITES }), 'bad');
      else asRider(uid => change(show, () => setFavourite(uid, kind, id, !hearted)));
    },
  };
}
