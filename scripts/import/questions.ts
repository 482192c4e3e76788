import { z } from 'zod';
import { nameKey } from '../../domain/catalogue/content';
import type { Bilingual } from '../../domain/core/language';
import {
  questionContentSchema,
  questionSchema,
  TOPICS,
  type QuestionContent,
} from '../../domain/licence/question';
import { readWellFormed } from '../../functions/src/core/editions';
import type { Backend } from '../../functions/src/core/server';
import { dated } from '../../functions/src/licence/fields';
import { publishQuestionBank } from '../../functions/src/licence/publish';
import { licence as chinese } from '../../src/locales/zh/licence';
import type { Column, Importer } from './table';
import { mergeAll } from './write';

const LETTERS = ['a', 'b', 'c', 'd'];

/** A column of Chinese text, and its optional twin in English. */
function texts(
  field: string,
  [name, chineseName, ...others]: [string, string, ...string[]],
  required: boolean,
): Column[] {
  return [
    { headers: [name, chineseName, ...others], field: `${field}.zh`, required },
    { headers: [`${name}_en`, `${chineseName}英文`], field: `${field}.en` },
  ];
}

const columns: Column[] = [
  {
    headers: ['topic', '章节', '分类'],
    required: true,
    choices: TOPICS.map(topic => [topic, chinese.topics[topic]]),
  },
  ...texts('text', ['question', '题目', 'text'], true),
  ...LETTERS.flatMap((letter, index) =>
    texts(`options.${index}`, [letter, `选项${letter}`, `option_${letter}`], index < 2),
  ),
  {
    headers: ['answer', '答案', '正确答案'],
    field: 'answerIndex',
    required: true,
    choices: LETTERS.map(letter => [letter]),
  },
  ...texts('explanation', ['explanation', '解析'], true),
  ...texts('source', ['source', '来源'], false),
];

const schema = z.preprocess((values: Record<string, string | null>) => {
  const text = (field: string): Bilingual => ({
    zh: values[`${field}.zh`] ?? '',
    en: values[`${field}.en`] ?? '',
  });
  const options = LETTERS.map((_, index) => text(`options.${index}`));
  return {
    topic: values.topic,
    text: text('text'),
    // Only empty options at the end are dropped: closing a gap would move the answer.
    options: options.slice(0, Math.max(2, options.findLastIndex(option => option.zh !== '') + 1)),
    answerIndex: values.answerIndex && LETTERS.indexOf(values.answerIndex),
    explanation: text('explanation'),
    source: text('source'),
    archived: false,
  };
}, questionContentSchema);

const keyOf = ({ text }: Pick<QuestionContent, 'text'>): string => nameKey(text.zh);

/** A file without English keeps the translation of whatever it leaves as it was. */
function keepingEnglish(row: QuestionContent, current: QuestionContent): QuestionContent {
  const english = new Map(
    [current.text, current.explanation, current.source, ...current.options].map(({ zh, en }) => [
      nameKey(zh),
      en,
    ]),
  );
  const kept = ({ zh, en }: Bilingual): Bilingual => ({
    zh,
    en: en || (english.get(nameKey(zh)) ?? ''),
  });
  const source = row.source.zh ? kept(row.source) : current.source;
  return {
    ...row,
    text: kept(row.text),
    explanation: kept(row.explanation),
    options: row.options.map(kept),
    source,
    archived: current.archived,
  };
}

async function save(backend: Backend, rows: QuestionContent[]): Promise<string> {
  const stored = backend.db.collection('questions');
  const existing = new Map(
    (await readWellFormed(stored, questionSchema)).map(question => [keyOf(question), question]),
  );
  await mergeAll(
    backend,
    'questions',
    rows.map(row => {
      const current = existing.get(keyOf(row));
      return current
        ? [stored.doc(current.id).path, dated(backend, keepingEnglish(row, current))]
        : [stored.doc().path, dated(backend, row)];
    }),
  );
  await publishQuestionBank(backend);
  const added = rows.filter(row => !existing.has(keyOf(row))).length;
  return `${added} questions added, ${rows.length - added} updated`;
}

export const questions: Importer<QuestionContent> = { columns, schema, keyOf, save };
