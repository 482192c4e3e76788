import { DEMO_QUESTIONS } from '../../../../dev/seed/licence/questions';
import { sheetScoring } from '../../../../dev/seed/licence/seedLicence';
import { DAY } from '../../../../domain/core/time';
import { joinBank } from '../../../../domain/licence/bank';
import { recordExam } from '../../../../domain/licence/exam';
import { questionContentSchema } from '../../../../domain/licence/question';
import { newBank } from '../../../../test/support/content';
import { outcome, useTestServer } from '../../../../test/support/server';
import { publishQuestionBank } from '../publish';

const { server, call, newRider, read } = useTestServer();
let rider, bank;
beforeEach(async () => {
  [rider, bank] = await Promise.all([newRider(), newBank(server, 102)]);
});

async function record(sheet) {
  await call(rider, recordExam, sheet);
  return read(`mockExams/${sheet.examId}_${rider.uid}`);
}

test.each([
  [44, false],
  [45, true],
])('%i right answers: passed is %s, whatever the phone claims', async (score, passed) => {
  expect(
    await record({ ...sheetScoring(bank, score, server.now()), score: 50, passed: true }),
  ).toMatchObject({ score, passed });
});

test('an exam is recorded once, and never in the future', async () => {
  const first = sheetScoring(bank, 30, server.now() + DAY);
  await Promise.all([record(first), record(first)]);
  const kept = await record({ ...sheetScoring(bank, 50, 0), examId: first.examId });
  expect([kept.score, kept.takenAt.toMillis()]).toEqual([30, server.now()]);
  expect((await server.db.collection('mockExams').get()).size).toBe(1);
});

test('an exam is marked by the bank that it was drawn from', async () => {
  const sheet = sheetScoring(bank, 50, server.now());
  const [[edited, choice], [archived]] = Object.entries(sheet.choices);
  await server.db.doc(`questions/${edited}`).update({ answerIndex: choice === 0 ? 1 : 0 });
  await server.db.doc(`questions/${archived}`).update({ archived: true });
  await publishQuestionBank(server);
  expect((await record(sheet)).score).toBe(50);

  const { partIds } = await read('questionBank/manifest');
  const { questions } = joinBank(
    await Promise.all(partIds.map(async id => (await read(`questionBankParts/${id}`)).text)),
  );
  expect(questions).toHaveLength(101);
  expect(questions.map(({ id }) => id)).not.toContain(archived);
  expect((await server.db.collection('questionBankParts').get()).size).toBe(partIds.length);
});

test('a short sheet, a strange question and an unknown bank are refused', async () => {
  const sheet = sheetScoring(bank, 50, server.now());
  const short = Object.fromEntries(Object.entries(sheet.choices).slice(1));
  expect(await outcome(record({ ...sheet, choices: short }))).toBe('invalidInput');
  expect(await outcome(record({ ...sheet, choices: { ...short, strange: 0 } }))).toBe(
    'invalidInput',
  );
  expect(await outcome(record({ ...sheet, answerKeyId: 'none' }))).toBe('notFound');
});

test("a question's answer must be one of its options", () => {
  const { error } = questionContentSchema.safeParse({ ...DEMO_QUESTIONS[0], answerIndex: 4 });
  expect(error.issues.map(issue => issue.path)).toEqual([['answerIndex']]);
});
