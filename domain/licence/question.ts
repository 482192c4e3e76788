import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { bilingualField } from '../input/bilingual';
import { because } from '../input/fields';

export const TOPICS = [
  'licensing',
  'penalties',
  'signals',
  'road',
  'safety',
  'emergencies',
] as const;
export type Topic = (typeof TOPICS)[number];

export const MAX_OPTIONS = 4;

/** What an editor types. */
export const questionContentSchema = z
  .object({
    topic: z.enum(TOPICS),
    text: bilingualField(1, 200),
    options: z.array(bilingualField(1, 60)).min(2).max(MAX_OPTIONS),
    answerIndex: z.int().min(0),
    explanation: bilingualField(1, 300),
    /** Where the question comes from. */
    source: bilingualField(0, 40),
    archived: z.boolean(),
  })
  .refine(
    question => question.answerIndex < question.options.length,
    because('answerNotAnOption', {}, 'answerIndex'),
  );
export type QuestionContent = z.output<typeof questionContentSchema>;

/** A question as phones keep it. */
export const bankQuestionSchema = z.object({
  id: idSchema,
  topic: z.enum(TOPICS),
  text: bilingualSchema,
  options: z.array(bilingualSchema),
  answerIndex: z.int(),
  explanation: bilingualSchema,
  source: bilingualSchema,
});
export type BankQuestion = z.infer<typeof bankQuestionSchema>;

export const questionSchema = bankQuestionSchema.extend({
  archived: z.boolean(),
  updatedAt: timeSchema,
});
