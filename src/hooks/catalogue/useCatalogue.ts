import { useCallback } from 'react';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import type { ModelCard } from '../../../domain/catalogue/published';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import { keptCatalogue } from '../../services/catalogue/catalogue';
import { readEdition, readModelCard, type Edition } from '../../services/catalogue/models';
import { useKeptEdition } from '../data/useKeptEdition';
import { useDerived, useLoad, type Loadable } from '../data/useLoad';

/** Refresh `['edition']` after publishing, and the catalogue follows. */
export function useEdition(): Loadable<Edition> {
  return useLoad({ key: ['edition'], shared: true, staleTime: 10 * MINUTE, load: readEdition });
}

export function useCatalogue(): Loadable<Catalogue> {
  return useKeptEdition(keptCatalogue, useEdition().data, readEdition);
}

/** A model's card. One that was archived is read on its own, since garages and orders still name it. */
export function useModelCard(modelId: string | undefined): ModelCard | undefined {
  const catalogue = useCatalogue().data;
  const listed = catalogue?.modelById.get(modelId ?? '');
  const unlisted = useLoad({
    key: ['unlistedModel', modelId],
    shared: true,
    enabled: !!modelId && !!catalogue && !listed,
    load: () => readModelCard(modelId ?? ''),
  });
  return listed ?? unlisted.data;
}

export function useModelCards(modelIds: readonly string[]): Loadable<ModelCard[]> {
  return useDerived(
    useCatalogue(),
    useCallback(catalogue => modelIds.flatMap(id => catalogue.modelById.get(id) ?? []), [modelIds]),
  );
}

export function useBrand(brandId: string): Loadable<Catalogue['brands'][number]> {
  const catalogue = useCatalogue();
  const data = catalogue.data?.brands.find(brand => brand.id === brandId);
  return {
    ...catalogue,
    data,
    error: catalogue.data && !data ? new Refusal('notFound') : catalogue.error,
  };
}
