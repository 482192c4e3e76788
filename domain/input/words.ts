const WORD = /[a-z]+|\d+|[\u3400-\u9fff]/g;

/**
 * Cuts text into what search compares: runs of letters, runs of digits and single Chinese
 * characters, whatever their case, width or accents. `春风４５０ＳＲ` → 春, 风, 450, sr.
 */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(WORD) ?? []
  );
}

/** Packs words so that a prefix look-up is one substring test. */
export function packTerms(words: Iterable<string>): string {
  return ` ${[...new Set(words)].join(' ')} `;
}
