import { wordsOf } from './words';

/** A longer word is compared by this many of its first letters. */
const KEY_LENGTH = 12;

/** Every beginning of every term: what a document is found by. */
export function keysOfTerms(terms: readonly string[]): string[] {
  const beginnings = terms.flatMap(term =>
    Array.from(term.slice(0, KEY_LENGTH), (_, end) => term.slice(0, end + 1)),
  );
  return [...new Set(beginnings)];
}

/** The keys that a hit must all have, longest first, since a long one is likely to be rare. */
export function keysOfQuery(query: string): string[] {
  return [...new Set(wordsOf(query).map(word => word.slice(0, KEY_LENGTH)))].sort(
    (a, b) => b.length - a.length,
  );
}
