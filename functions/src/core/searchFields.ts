import { keysOfTerms } from '../../../domain/input/searchKeys';
import { wordsOf } from '../../../domain/input/words';
import { searchTerms } from './searchTerms';

/** The same keys twice: Firestore can sort matches in a list, but can intersect only those in a map. */
export interface SearchFields {
  searchKeys: string[];
  searchMap: Record<string, true>;
}

/** Makes a document findable by the words of `names` and `texts`, and by the pinyin of `names`. */
export function searchFields(
  names: readonly (string | null | undefined)[],
  texts: readonly string[] = [],
): SearchFields {
  const searchKeys = keysOfTerms([...searchTerms(names), ...texts.flatMap(wordsOf)]);
  // The underscore keeps a word such as "constructor" from shadowing what every object has.
  return { searchKeys, searchMap: Object.fromEntries(searchKeys.map(key => [`_${key}`, true])) };
}
