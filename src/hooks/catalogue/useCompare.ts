import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { ModelCard } from '../../../domain/catalogue/published';
import { MAX_COMPARED } from '../../../domain/catalogue/specSheet';
import { readModel } from '../../services/catalogue/models';
import { addToCompare, compareStore, removeFromCompare } from '../../stores/compare';
import { showToast } from '../../stores/overlays';
import type { Loadable } from '../data/useLoad';
import { useLocale } from '../useLocale';
import { useCatalogue, useModelCards } from './useCatalogue';

interface CompareList {
  modelIds: string[];
  /** Says whether there was room. */
  add: (modelId: string) => boolean;
  remove: (modelId: string) => void;
}

export function useCompareList(): CompareList {
  const { t } = useLocale();
  const catalogue = useCatalogue().data;
  const modelIds = useStore(compareStore, state => state.modelIds);
  return {
    modelIds,
    remove: removeFromCompare,
    add(modelId) {
      // A model that left the catalogue has no column to remove it from, so it must not hold a place.
      if (catalogue) modelIds.filter(id => !catalogue.modelById.has(id)).forEach(removeFromCompare);
      const added = addToCompare(modelId);
      if (!added) showToast(t('errors.compareFull', { max: MAX_COMPARED }), 'bad');
      return added;
    },
  };
}

/** The cards at once, and each one's full specs as they arrive. */
export function useComparedModels(modelIds: readonly string[]): Loadable<ModelCard[]> {
  const cards = useModelCards(modelIds);
  const details = useQueries({
    queries: (cards.data ?? []).map(card => ({
      queryKey: ['model', card.id],
      queryFn: () => readModel(card.id),
    })),
  });
  return {
    ...cards,
    data: cards.data?.map((card, index) => ({ ...card, ...details[index]?.data })),
  };
}
