import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { Bank, Marks } from '../../domain/licence/bank';
import {
  answerSheetOf,
  answerSheetSchema,
  deadlineOf,
  drawExam,
  sittingSchema,
  type Sitting,
} from '../../domain/licence/exam';
import { riderStore } from './kept';
import { GUEST } from './session';

const MAX_GUEST_RESULTS = 30;

export const studyStore = riderStore(
  'study',
  z.object({
    marks: z.record(z.string(), z.boolean()).catch({}),
    /** The exam under way, or else the last one. */
    sitting: sittingSchema.nullable().catch(null),
    /** Finished exams that the server has not confirmed. */
    unsent: z.array(answerSheetSchema).catch([]),
  }),
);

export function addMarks(owner: string, added: Marks): void {
  studyStore(owner).setState(({ marks }) => ({ marks: { ...marks, ...added } }));
}

function runningExam(owner: string): Sitting | null {
  const { sitting } = studyStore(owner).getState();
  return sitting?.submittedAt === null ? sitting : null;
}

/** An exam that is under way goes on. */
export function startExam(owner: string, bank: Bank): void {
  if (!runningExam(owner))
    studyStore(owner).setState({ sitting: drawExam(bank, randomUUID(), Date.now()) });
}

export function turnToQuestion(owner: string, position: number): void {
  const sitting = runningExam(owner);
  if (sitting?.questions[position])
    studyStore(owner).setState({ sitting: { ...sitting, position } });
}

export function chooseInExam(owner: string, choice: number): void {
  const sitting = runningExam(owner);
  if (!sitting || Date.now() >= deadlineOf(sitting)) return;
  const choices = sitting.choices.map((old, index) => (index === sitting.position ? choice : old));
  studyStore(owner).setState({ sitting: { ...sitting, choices } });
}

export function submitExam(owner: string): void {
  const sitting = runningExam(owner);
  if (!sitting) return;
  const submittedAt = Math.min(Date.now(), deadlineOf(sitting));
  const sheet = answerSheetOf(sitting, submittedAt);
  studyStore(owner).setState(({ unsent }) => ({
    sitting: { ...sitting, submittedAt },
    unsent: [...unsent, sheet].slice(owner === GUEST ? -MAX_GUEST_RESULTS : 0),
  }));
  const answered = sitting.questions.filter(({ id }) => sheet.choices[id] !== null);
  addMarks(
    owner,
    Object.fromEntries(
      answered.map(({ id, answerIndex }) => [id, sheet.choices[id] === answerIndex]),
    ),
  );
}

export function dropUnsent(uid: string, examId: string): void {
  studyStore(uid).setState(({ unsent }) => ({
    unsent: unsent.filter(sheet => sheet.examId !== examId),
  }));
}

/** What was studied while signed out goes to whoever signs in. */
export function adoptGuestStudy(uid: string): void {
  const guest = studyStore(GUEST).getState();
  if (!guest.sitting && Object.keys(guest.marks).length === 0) return;
  if (guest.sitting) submitExam(uid);
  studyStore(uid).setState(own => ({
    marks: { ...own.marks, ...guest.marks },
    sitting: guest.sitting ?? own.sitting,
    unsent: [...own.unsent, ...guest.unsent],
  }));
  studyStore(GUEST).setState({ marks: {}, sitting: null, unsent: [] });
}
