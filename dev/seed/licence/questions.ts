import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { zipWith } from 'es-toolkit';
import { questionContentSchema, type QuestionContent } from '../../../domain/licence/question';
import { seededRandom } from '../random';

/** `options` is `true`, `false`, or a list with the right one first. */
type Row = Record<'topic' | 'text' | 'textEn' | 'options' | 'optionsEn' | 'why' | 'whyEn', string>;

const TRUE_OR_FALSE = [
  { zh: '正确', en: 'True' },
  { zh: '错误', en: 'False' },
];
const random = seededRandom(45);

function optionsOf(row: Row): Pick<QuestionContent, 'options' | 'answerIndex'> {
  if (row.optionsEn === '')
    return { options: TRUE_OR_FALSE, answerIndex: ['true', 'false'].indexOf(row.options) };
  const listed = zipWith(row.options.split(';'), row.optionsEn.split(';'), (zh, en) => ({
    zh,
    en,
  }));
  const options = random.some(listed, listed.length);
  return { options, answerIndex: options.findIndex(option => option === listed[0]) };
}

export const DEMO_QUESTIONS = parse<Row>(readFileSync('dev/seed/licence/questions.psv'), {
  columns: true,
  delimiter: '|',
}).map(row =>
  questionContentSchema.parse({
    topic: row.topic,
    text: { zh: row.text, en: row.textEn },
    ...optionsOf(row),
    explanation: { zh: row.why, en: row.whyEn },
    source: {
      zh: '示例题：非官方，由 AI 模型编写',
      en: 'Sample question: unofficial and model-written',
    },
    archived: false,
  }),
);
