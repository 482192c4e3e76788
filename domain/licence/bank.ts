import { z } from 'zod';
import type { BankQuestion } from './question';

export const BANK_PATHS = { manifest: 'questionBank/manifest', parts: 'questionBankParts' };

export const bankManifestSchema = z.object({ partIds: z.array(z.string()) });

export interface Bank {
  /** Names the answers that the server marks this version's exams by. */
  answerKeyId: string;
  questions: BankQuestion[];
}

/** The first part holds the answer key's id, and each of the others some questions. */
export function joinBank(texts: readonly string[]): Bank {
  const parts = texts.map(text => JSON.parse(text) as Partial<Bank>);
  return {
    answerKeyId: parts[0]?.answerKeyId ?? '',
    questions: parts.flatMap(part => part.questions ?? []),
  };
}

/** By question id: whether the latest answer to it was right. */
export type Marks = Record<string, boolean>;

export function countAnswered(questions: readonly BankQuestion[], marks: Marks): number {
  return questions.filter(({ id }) => marks[id] !== undefined).length;
}

export function answeredWrongly(questions: readonly BankQuestion[], marks: Marks): BankQuestion[] {
  return questions.filter(({ id }) => marks[id] === false);
}

/** Practice resumes at the first question not yet answered, or starts over when there is none. */
export function resumePosition(questions: readonly BankQuestion[], marks: Marks): number {
  return Math.max(
    0,
    questions.findIndex(({ id }) => marks[id] === undefined),
  );
}
