import { termsMatcher, wordsOf } from '../input/words';
import type { Catalogue, Order } from './catalogue';
import type { BrandCard, ModelCard } from './published';

const MAX_QUERY_LENGTH = 60;

export interface CatalogueHits {
  brands: BrandCard[];
  models: ModelCard[];
}

const shortestName: Order = model => model.name.length;

/** The query with its spaces moved to where a brand ends: `cf moto`, `hondacb400`. */
function respaced(brands: readonly BrandCard[], words: readonly string[]): string[] {
  const [first = '', ...rest] = wordsOf(words.join(''));
  const brandTerms = brands.map(brand => brand.terms).join('');
  for (let end = first.length; end > 2; end--) {
    const head = first.slice(0, end);
    if (brandTerms.includes(` ${head} `)) return [head, ...wordsOf(first.slice(end)), ...rest];
  }
  return [first, ...rest];
}

/** Those whose terms every word begins, with whole-word matches first. */
function matching<Item extends { terms: string }>(items: readonly Item[], words: string[]): Item[] {
  const begins = termsMatcher(words);
  const equals = termsMatcher(words, true);
  const whole: Item[] = [];
  const partial: Item[] = [];
  items.forEach(item => {
    if (begins(item.terms)) (equals(item.terms) ? whole : partial).push(item);
  });
  return whole.concat(partial);
}

export function searchCatalogue(catalogue: Catalogue, query: string): CatalogueHits {
  const hitsFor = (words: string[]): CatalogueHits => ({
    brands: matching(catalogue.brands, words),
    models: matching(catalogue.orderedBy(shortestName), words),
  });
  const typed = wordsOf(query.slice(0, MAX_QUERY_LENGTH));
  if (typed.length === 0) return { brands: [], models: [] };
  const hits = hitsFor(typed);
  return hits.models.length + hits.brands.length > 0
    ? hits
    : hitsFor(respaced(catalogue.brands, typed));
}
