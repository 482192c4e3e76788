import { z } from 'zod';
import { Refusal } from '../../../domain/core/errors';
import { isPass, recordExam } from '../../../domain/licence/exam';
import { handle } from '../core/calls';
import { createOnce, parseDoc } from '../core/store';

const answerKeySchema = z
  .object({ text: z.string() })
  .transform(({ text }) => new Map(JSON.parse(text) as [string, number][]));

export const recordExamHandler = handle(recordExam, async (server, sheet, rider) => {
  const answers = parseDoc(
    await server.db.doc(`answerKeys/${sheet.answerKeyId}`).get(),
    answerKeySchema,
  );
  const choices = Object.entries(sheet.choices);
  if (choices.some(([id]) => !answers.has(id))) throw new Refusal('invalidInput');

  const score = choices.filter(([id, choice]) => answers.get(id) === choice).length;
  await createOnce(server.db.doc(`mockExams/${sheet.examId}_${rider.uid}`), {
    userId: rider.uid,
    score,
    passed: isPass(score),
    takenAt: Math.min(sheet.takenAt, server.now()),
  });
});
