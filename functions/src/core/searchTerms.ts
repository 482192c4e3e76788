import { pinyin } from 'pinyin-pro';
import { wordsOf } from '../../../domain/input/words';

/** Each tail of a run, joined: gsx, r → gsxr, r. So a rider may start typing at any part. */
function joinedTails(parts: readonly string[]): string[] {
  return parts.map((_, start) => parts.slice(start).join(''));
}

function pinyinTerms(chinese: string): string[] {
  // Keyboards have no ü, so 绿 is typed "lv".
  const syllables = pinyin(chinese, { toneType: 'none', type: 'array', v: true });
  return [...syllables, ...joinedTails(syllables), syllables.map(syllable => syllable[0]).join('')];
}

/** Everything that a rider might type for these names: their words, joined words and pinyin. */
export function searchTerms(names: readonly (string | null | undefined)[]): string[] {
  const terms = names.flatMap(name => {
    const words = wordsOf(name ?? '');
    const letterRuns = words.join(' ').match(/[a-z]+( [a-z]+)+/g) ?? [];
    const chineseRuns = name?.match(/[\u3400-\u9fff]+/g) ?? [];
    return [
      ...words,
      ...letterRuns.flatMap(run => joinedTails(run.split(' '))),
      ...chineseRuns.flatMap(pinyinTerms),
    ];
  });
  return [...new Set(terms)];
}
