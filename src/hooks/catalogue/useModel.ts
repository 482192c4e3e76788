import { noop } from 'es-toolkit/function/noop';
import { useEffect, useMemo } from 'react';
import type { Model } from '../../../domain/catalogue/model';
import type { ModelCard, RankingPeriod } from '../../../domain/catalogue/published';
import {
  modelFeed,
  readBrand,
  readRanking,
  sendView,
  type RankedModel,
} from '../../services/catalogue/models';
import { installId } from '../../stores/device';
import { useLive } from '../data/useLive';
import { isWithdrawn, useLoad, type Loadable } from '../data/useLoad';
import { useModelCard } from './useCatalogue';

/** Live, because the server moves a model's rating a moment after a review is saved. */
export function useLiveModel(modelId: string): Loadable<Model> {
  return useLive({ key: ['model', modelId], shared: true, feed: modelFeed(modelId) });
}

export type ModelOutline = Omit<ModelCard, 'photoUrl' | 'onRoad' | 'terms'> &
  Pick<Model, 'photoUrls'>;

/** What the catalogue already knows of a model, filled in once its document arrives. */
export function useModelOutline(modelId: string): Loadable<ModelOutline> {
  const card = useModelCard(modelId);
  const { data: model, ...loading } = useLiveModel(modelId);
  // Only a link opened on a new install gets here before the catalogue does.
  const brand = useLoad({
    key: ['brand', model?.brandId],
    shared: true,
    enabled: !!model && !card,
    load: () => readBrand(model?.brandId ?? ''),
  });

  const data = useMemo(() => {
    if (card) return { ...card, photoUrls: card.photoUrl ? [card.photoUrl] : [], ...model };
    return model && brand.data && { ...model, brand: brand.data };
  }, [card, model, brand.data]);
  return {
    ...(brand.error ? brand : loading),
    data: isWithdrawn(loading.error) ? undefined : data,
  };
}

export function useRanking(period: RankingPeriod, enabled = true): Loadable<RankedModel[]> {
  return useLoad({
    key: ['ranking', period],
    shared: true,
    enabled,
    load: () => readRanking(period),
  });
}

/** A view that cannot be sent is not worth troubling the rider with. */
export function useCountedView(modelId: string): void {
  useEffect(() => void sendView(modelId, installId()).catch(noop), [modelId]);
}
