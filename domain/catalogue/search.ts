import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { wordsOf } from '../input/words';
import type { Catalogue } from './catalogue';
import type { BrandCard, ModelCard } from './published';

const MAX_QUERY_LENGTH = 60;

export interface CatalogueHits {
  brands: BrandCard[];
  models: ModelCard[];
}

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

function filterBySubstrings<Item extends { terms: string }>(
  items: readonly Item[],
  substrings: string[],
): readonly Item[] {
  let matches = items;
  for (const substring of substrings)
    matches = matches.filter(item => item.terms.includes(substring));
  return matches;
}

/** The items in which every word is the prefix of a term, with whole-word matches first. */
function findMatches<Item extends { terms: string }>(
  items: readonly Item[],
  words: string[],
): Item[] {
  const prefixMatches = filterBySubstrings(
    items,
    words.map(word => ` ${word}`),
  );
  const wholeMatches = filterBySubstrings(
    prefixMatches,
    words.map(word => ` ${word} `),
  );
  return union(wholeMatches, prefixMatches);
}

export function searchCatalogue(catalogue: Catalogue, query: string): CatalogueHits {
  const hitsFor = (words: string[]): CatalogueHits => ({
    brands: findMatches(catalogue.brands, words),
    models: findMatches(catalogue.findByTermPrefix(words[0] ?? ''), words),
  });
  const typed = wordsOf(query.slice(0, MAX_QUERY_LENGTH));
  if (typed.length === 0) return { brands: [], models: [] };
  const hits = hitsFor(typed);
  if (hits.models.length + hits.brands.length > 0) return hits;
  const respacedWords = respaced(catalogue.brands, typed);
  return isEqual(respacedWords, typed) ? hits : hitsFor(respacedWords);
}
