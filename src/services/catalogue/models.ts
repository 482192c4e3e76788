import { brandSchema, modelSchema, type Brand, type Model } from '../../../domain/catalogue/model';
import {
  cardsOf,
  joinParts,
  manifestSchema,
  packModel,
  rankingSchema,
  unpackModel,
  type ModelCard,
  type RankingPeriod,
} from '../../../domain/catalogue/published';
import { recordView } from '../../../domain/catalogue/views';
import { call } from '../firebase/call';
import { requiredDocFeed, type Feed } from '../firebase/listen';
import { readDoc, readIfPresent } from '../firebase/read';

export interface Edition {
  partIds: string[];
  newest: ModelCard[];
}

export async function readEdition(): Promise<Edition> {
  const manifest = await readIfPresent('catalogue/manifest', manifestSchema);
  return manifest
    ? { partIds: manifest.partIds, newest: cardsOf(joinParts([manifest.newest])) }
    : { partIds: [], newest: [] };
}

export interface RankedModel extends ModelCard {
  rank: number;
  views: number;
}

export async function readRanking(period: RankingPeriod): Promise<RankedModel[]> {
  const ranking = await readIfPresent(`rankings/${period}`, rankingSchema);
  if (!ranking) return [];
  return cardsOf(joinParts([ranking.top])).map((card, index) => ({
    ...card,
    rank: index + 1,
    views: ranking.views[index] ?? 0,
  }));
}

export function readBrand(id: string): Promise<Brand> {
  return readDoc(`brands/${id}`, brandSchema);
}

export function readModel(id: string): Promise<Model> {
  return readDoc(`models/${id}`, modelSchema);
}

export async function readModelCard(id: string): Promise<ModelCard> {
  const model = await readModel(id);
  return unpackModel(packModel(model, ''), { ...(await readBrand(model.brandId)), terms: '' });
}

export function modelFeed(id: string): Feed<Model> {
  return requiredDocFeed(`models/${id}`, modelSchema);
}

export async function sendView(modelId: string, installId: string): Promise<void> {
  await call(recordView, { modelId, installId });
}
