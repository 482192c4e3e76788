import { sampleSize } from 'es-toolkit/array/sampleSize';
import { shuffle } from 'es-toolkit/array/shuffle';
import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { DAY, MINUTE } from '../core/time';
import type { Bank } from './bank';
import { bankQuestionSchema, MAX_OPTIONS, type BankQuestion } from './question';

export const EXAM = { questions: 50, minutes: 30, passMark: 45 } as const;

/** The option that was chosen, or null for a blank. */
const choiceSchema = z
  .int()
  .min(0)
  .max(MAX_OPTIONS - 1)
  .nullable();

/** An exam on the phone. It holds its own questions, so a new bank cannot change it. */
export const sittingSchema = z.object({
  id: z.string(),
  answerKeyId: z.string(),
  questions: z.array(bankQuestionSchema),
  choices: z.array(choiceSchema),
  position: z.int(),
  startedAt: timeSchema,
  submittedAt: timeSchema.nullable(),
});
export type Sitting = z.infer<typeof sittingSchema>;

export function drawExam({ answerKeyId, questions }: Bank, id: string, now: number): Sitting {
  const drawn = shuffle(sampleSize(questions, EXAM.questions));
  return {
    id,
    answerKeyId,
    questions: drawn,
    choices: drawn.map(() => null),
    position: 0,
    startedAt: now,
    submittedAt: null,
  };
}

export function deadlineOf(sitting: Sitting): number {
  return sitting.startedAt + EXAM.minutes * MINUTE;
}

export function countBlanks(sitting: Sitting): number {
  return sitting.choices.filter(choice => choice === null).length;
}

interface Mistake extends BankQuestion {
  number: number;
  choice: number | null;
}

export function mistakesOf({ questions, choices }: Sitting): Mistake[] {
  return questions
    .map((question, index) => ({ ...question, number: index + 1, choice: choices[index] ?? null }))
    .filter(({ choice, answerIndex }) => choice !== answerIndex);
}

export function isPass(score: number): boolean {
  return score >= EXAM.passMark;
}

/** What the server needs to mark an exam. */
export const answerSheetSchema = z.object({
  examId: z.uuid(),
  answerKeyId: idSchema,
  choices: z
    .record(idSchema, choiceSchema)
    .refine(choices => Object.keys(choices).length === EXAM.questions),
  takenAt: timeSchema.min(0),
});
export type AnswerSheet = z.infer<typeof answerSheetSchema>;

export function answerSheetOf(
  { id, answerKeyId, questions, choices }: Sitting,
  takenAt: number,
): AnswerSheet {
  return {
    examId: id,
    answerKeyId,
    takenAt,
    choices: Object.fromEntries(
      questions.map((question, index) => [question.id, choices[index] ?? null]),
    ),
  };
}

export const mockExamSchema = z.object({
  id: idSchema,
  userId: idSchema,
  score: z.int(),
  passed: z.boolean(),
  takenAt: timeSchema,
});
export type MockExam = z.infer<typeof mockExamSchema>;

/** Marks an exam and adds it to the rider's history, once however often it is sent. */
export const recordExam = contract({
  name: 'licence.recordExam',
  access: 'rider',
  input: answerSheetSchema,
  result: z.void(),
  limit: { max: 200, perMs: DAY },
});
