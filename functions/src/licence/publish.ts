import { chunk } from 'es-toolkit';
import { BANK_PATHS, type Bank } from '../../../domain/licence/bank';
import { bankQuestionSchema } from '../../../domain/licence/question';
import { idOfText, publishEdition, readWellFormed } from '../core/editions';
import type { Backend } from '../core/server';

/** This many of the longest questions still fit one document. */
const QUESTIONS_PER_PART = 100;

/** Publishes the bank that phones keep, and gives it. Call it after changing questions. */
export async function publishQuestionBank({ db }: Backend): Promise<Bank> {
  let bank: Bank = { answerKeyId: '', questions: [] };
  await publishEdition(db, BANK_PATHS, async () => {
    const questions = await readWellFormed(
      db.collection('questions').where('archived', '==', false),
      bankQuestionSchema,
    );
    const text = JSON.stringify(questions.map(({ id, answerIndex }) => [id, answerIndex]));
    const answerKeyId = idOfText(text);
    // Keys are never deleted: an exam taken offline is marked by the bank that it was drawn from.
    await db.doc(`answerKeys/${answerKeyId}`).set({ text });
    bank = { answerKeyId, questions };
    const parts = [
      { answerKeyId },
      ...chunk(questions, QUESTIONS_PER_PART).map(some => ({ questions: some })),
    ];
    return { texts: parts.map(part => JSON.stringify(part)) };
  });
  return bank;
}
