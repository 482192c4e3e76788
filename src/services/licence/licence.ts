import { BANK_PATHS, bankManifestSchema, joinBank } from '../../../domain/licence/bank';
import {
  mockExamSchema,
  recordExam,
  type AnswerSheet,
  type MockExam,
} from '../../../domain/licence/exam';
import { lessonSchema, tipSchema, type Lesson, type Tip } from '../../../domain/licence/guides';
import { call } from '../firebase/call';
import { keptEdition } from '../firebase/keptEdition';
import { readIfPresent, readPage, type Cursor, type Page, type Selection } from '../firebase/read';

const ON_SHOW: Pick<Selection<unknown>, 'where' | 'orderBy'> = {
  where: [['archived', '==', false]],
  orderBy: [['order', 'asc']],
};

export const keptBank = keptEdition('questionBank', BANK_PATHS.parts, joinBank);

export async function readBankManifest(): Promise<{ partIds: string[] }> {
  return (await readIfPresent(BANK_PATHS.manifest, bankManifestSchema)) ?? { partIds: [] };
}

export function readTips(after: Cursor | null): Promise<Page<Tip>> {
  return readPage({ ...ON_SHOW, from: 'tips', schema: tipSchema }, after);
}

export function readLessons(after: Cursor | null): Promise<Page<Lesson>> {
  return readPage({ ...ON_SHOW, from: 'lessons', schema: lessonSchema }, after);
}

export function readExams(uid: string, after: Cursor | null): Promise<Page<MockExam>> {
  return readPage(
    {
      from: 'mockExams',
      schema: mockExamSchema,
      where: [['userId', '==', uid]],
      orderBy: [['takenAt', 'desc']],
    },
    after,
  );
}

export function sendAnswerSheet(sheet: AnswerSheet): Promise<void> {
  return call(recordExam, sheet);
}
