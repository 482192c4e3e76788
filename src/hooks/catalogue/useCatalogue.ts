import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { Catalogue } from '../../../domain/catalogue/catalogue';
import type { ModelCard } from '../../../domain/catalogue/published';
import { Refusal } from '../../../domain/core/errors';
import { MINUTE } from '../../../domain/core/time';
import { keptPartIds, loadCatalogue } from '../../services/catalogue/catalogue';
import { readEdition, readModelCard, type Edition } from '../../services/catalogue/models';
import { checkOnline } from '../../stores/connection';
import { queryClient } from '../../stores/queries';
import { useDerived, useLoad, type Loadable } from '../data/useLoad';

const CATALOGUE_KEY = ['catalogue'];

/** Refresh `['edition']` after publishing, and the catalogue follows. */
export function useEdition(): Loadable<Edition> {
  return useLoad({ key: ['edition'], shared: true, staleTime: 10 * MINUTE, load: readEdition });
}

/** At launch it opens the kept version, which needs no network. Later it opens the published one. */
async function openNext(): Promise<{ version: string; catalogue: Catalogue }> {
  let partIds = queryClient.getQueryData(CATALOGUE_KEY) ? null : await keptPartIds();
  if (!partIds) {
    checkOnline();
    partIds = (await readEdition()).partIds;
  }
  return { version: partIds.join(), catalogue: await loadCatalogue(partIds) };
}

/** The whole catalogue. The phone's copy stays in use while a newer one downloads. */
export function useCatalogue(): Loadable<Catalogue> {
  const published = useEdition().data?.partIds.join();
  const { data, error, refetch } = useQuery({
    queryKey: CATALOGUE_KEY,
    queryFn: openNext,
    persister: undefined,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const outdated = !!data && published !== undefined && data.version !== published;
  useEffect(() => {
    if (outdated) void refetch({ cancelRefetch: false });
  }, [outdated, published, refetch]);
  return { data: data?.catalogue, error, reload: refetch };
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
