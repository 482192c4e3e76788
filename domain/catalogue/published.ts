import { z } from 'zod';
import { timeSchema } from '../core/documents';
import { nameIn, type Language, type Named } from '../core/language';
import { typicalOnRoad } from './cost';
import type { BodyStyle, Brand, Model, Powertrain, Transmission } from './model';

/** What a list needs to show a model. Its specs are those that the finder filters by. */
export interface ModelCard extends Pick<
  Model,
  'id' | 'brandId' | 'name' | 'nameEn' | 'powertrain' | 'year' | 'suggestedPrice' | 'specs'
> {
  brand: Named;
  photoUrl: string | null;
  onRoad: number;
  terms: string;
}

export interface BrandCard extends Omit<Brand, 'aliases' | 'archived'> {
  terms: string;
}

type Figure = number | null;

/** A model as published. Phones keep these rows, so new columns go at the end. */
export type PackedModel = [
  id: string,
  brandId: string,
  name: string,
  nameEn: string | null,
  powertrain: Powertrain,
  year: number,
  price: number,
  photoUrl: string | null,
  terms: string,
  displacement: Figure,
  powerKw: Figure,
  topSpeedKmh: Figure,
  weightKg: Figure,
  seatMm: Figure,
  rangeKm: Figure,
  style: BodyStyle | null,
  abs: boolean | null,
  transmission: Transmission | null,
];

/** Some brands and models, published as one JSON text. */
export interface CataloguePart {
  brands: BrandCard[];
  models: PackedModel[];
}

export function packModel(model: Model, terms: string): PackedModel {
  const { specs } = model;
  return [
    model.id,
    model.brandId,
    model.name,
    model.nameEn ?? null,
    model.powertrain,
    model.year,
    model.suggestedPrice,
    model.photoUrls[0] ?? null,
    terms,
    specs.displacement ?? null,
    specs.powerKw ?? null,
    specs.topSpeedKmh ?? null,
    specs.weightKg ?? null,
    specs.seatMm ?? null,
    specs.rangeKm ?? null,
    specs.style ?? null,
    specs.abs ?? null,
    specs.transmission ?? null,
  ];
}

export function unpackModel(row: PackedModel, brand: BrandCard): ModelCard {
  return {
    id: row[0],
    brandId: row[1],
    name: row[2],
    nameEn: row[3],
    powertrain: row[4],
    year: row[5],
    suggestedPrice: row[6],
    photoUrl: row[7],
    terms: brand.terms + row[8],
    specs: {
      displacement: row[9] ?? undefined,
      powerKw: row[10] ?? undefined,
      topSpeedKmh: row[11] ?? undefined,
      weightKg: row[12] ?? undefined,
      seatMm: row[13] ?? undefined,
      rangeKm: row[14] ?? undefined,
      style: row[15] ?? undefined,
      abs: row[16] ?? undefined,
      transmission: row[17] ?? undefined,
    },
    brand,
    onRoad: typicalOnRoad(row[6], row[9]),
  };
}

export function joinParts(texts: readonly string[]): CataloguePart {
  const parts = texts.map(text => JSON.parse(text) as CataloguePart);
  return { brands: parts.flatMap(part => part.brands), models: parts.flatMap(part => part.models) };
}

export function cardsOf({ brands, models }: CataloguePart): ModelCard[] {
  const brandById = new Map(brands.map(brand => [brand.id, brand]));
  return models.flatMap(row => {
    const brand = brandById.get(row[1]);
    return brand ? unpackModel(row, brand) : [];
  });
}

/** A part that stands alone: these models, in this order, with just their brands. */
export function excerpt(brands: readonly BrandCard[], models: PackedModel[]): string {
  const used = new Set(models.map(row => row[1]));
  return JSON.stringify({ brands: brands.filter(brand => used.has(brand.id)), models });
}

/** Names the current parts. A part's id is the hash of its text, so a kept one is never stale. */
export const manifestSchema = z.object({
  partIds: z.array(z.string()),
  /** An excerpt of the newest models, which lets Home paint before the parts arrive. */
  newest: z.string(),
});

export const partSchema = z.object({ text: z.string() });

export const RANKING_DAYS = { week: 7, month: 30 } as const;
export const RANKING_PERIODS = ['week', 'month'] as const;
export type RankingPeriod = (typeof RANKING_PERIODS)[number];
export const RANKING_LENGTH = 100;

export const rankingSchema = z.object({
  /** An excerpt of the top models, with their views in the same order. */
  top: z.string(),
  views: z.array(z.int()),
  updatedAt: timeSchema,
});

/** Brand and model, as `春风 450SR`. */
export function modelTitle(language: Language, model: Named & { brand: Named }): string {
  return `${nameIn(language, model.brand)} ${nameIn(language, model)}`;
}
