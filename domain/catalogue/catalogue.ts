import { memoize } from 'es-toolkit/function/memoize';
import { nameIn, type Language } from '../core/language';
import { cardsOf, type BrandCard, type CataloguePart, type ModelCard } from './published';

/** Ranks a model, lowest first. One that gives undefined puts the model last. */
export type Order = (model: ModelCard) => number | undefined;

/** The whole published catalogue, in memory. */
export interface Catalogue {
  brands: readonly BrandCard[];
  models: readonly ModelCard[];
  modelById: ReadonlyMap<string, ModelCard>;
  /** Sorts once per `order` function, so pass a constant. */
  orderedBy(order: Order): readonly ModelCard[];
  /** The models with a term that starts with `prefix`, shortest name first. Results are memoized. */
  findByTermPrefix(prefix: string): readonly ModelCard[];
}

const POSITIONS = 2 ** 16;
const UNRANKED = 2 ** 35;

/** Sorts rank and position packed into one number: a typed array needs no comparator calls. */
function sortBy(models: readonly ModelCard[], order: Order): ModelCard[] {
  const keys = new Float64Array(
    models.map((model, position) => {
      const rank = order(model);
      return (rank === undefined ? UNRANKED : Math.round(rank * 100)) * POSITIONS + position;
    }),
  ).sort();
  return models.map((_, place) => models[(keys[place] as number) & (POSITIONS - 1)] as ModelCard);
}

export function openCatalogue(whole: CataloguePart): Catalogue {
  const models = cardsOf(whole);
  const orders = new Map<Order, ModelCard[]>();
  // Each prefix filters the result of the next shorter one, so only a first character scans every model.
  const findByTermPrefix: Catalogue['findByTermPrefix'] = memoize((prefix: string) => {
    if (prefix === '') return sortBy(models, model => model.name.length);
    const substring = ` ${prefix}`;
    return findByTermPrefix(prefix.slice(0, -1)).filter(model => model.terms.includes(substring));
  });
  return {
    findByTermPrefix,
    brands: whole.brands,
    models,
    modelById: new Map(models.map(model => [model.id, model])),
    orderedBy(order) {
      const sorted = orders.get(order) ?? sortBy(models, order);
      orders.set(order, sorted);
      return sorted;
    },
  };
}

export const BRAND_ORIGINS = ['all', 'domestic', 'foreign'] as const;
export type BrandOrigin = (typeof BRAND_ORIGINS)[number];

export interface BrandRange extends BrandCard {
  count: number;
  fromPrice: number;
}

/** The brands that have models, in alphabetical or pinyin order, with how many and from what price. */
export function brandRanges(
  catalogue: Catalogue,
  origin: BrandOrigin,
  language: Language,
): BrandRange[] {
  const wanted = catalogue.brands.filter(
    brand => origin === 'all' || (brand.country === 'CN') === (origin === 'domestic'),
  );
  const ranges = new Map(
    wanted.map(brand => [brand.id, { ...brand, count: 0, fromPrice: Infinity }]),
  );
  for (const model of catalogue.models) {
    const range = ranges.get(model.brandId);
    if (!range) continue;
    range.count += 1;
    range.fromPrice = Math.min(range.fromPrice, model.suggestedPrice);
  }
  const collator = new Intl.Collator(language);
  return [...ranges.values()]
    .filter(range => range.count > 0)
    .sort((a, b) => collator.compare(nameIn(language, a), nameIn(language, b)));
}

const RIVAL_PRICE_GAP = 0.3;
const RIVAL_COUNT = 8;

/** Other brands' models within 30% of the price: the same style first, then the closest. */
export function rivalsOf(
  catalogue: Catalogue,
  model: Pick<ModelCard, 'brandId' | 'powertrain' | 'suggestedPrice' | 'specs'>,
): ModelCard[] {
  const gap = (other: ModelCard): number =>
    Math.abs(other.suggestedPrice / model.suggestedPrice - 1);
  const near = catalogue.models.filter(
    other =>
      other.powertrain === model.powertrain &&
      other.brandId !== model.brandId &&
      gap(other) <= RIVAL_PRICE_GAP,
  );
  return sortBy(
    near,
    other => 100 * (gap(other) + (other.specs.style === model.specs.style ? 0 : 1)),
  ).slice(0, RIVAL_COUNT);
}
