import { readFileSync } from 'node:fs';
import { DAY, HOUR } from '../../../domain/core/time';
import type { Bank } from '../../../domain/licence/bank';
import {
  answerSheetOf,
  drawExam,
  recordExam,
  type AnswerSheet,
} from '../../../domain/licence/exam';
import { lessonContentSchema, type LessonContent } from '../../../domain/licence/guides';
import { dated } from '../../../functions/src/licence/fields';
import { publishQuestionBank } from '../../../functions/src/licence/publish';
import { identityFor } from '../accounts/riders';
import type { Pictures } from '../pictures';
import { callAs, writeAll, type Seeding } from '../seeding';
import { DEMO_QUESTIONS } from './questions';
import { drawSlalom, SLALOM_FILM } from './slalom';
import { DEMO_TIPS } from './tips';

const SCORES = { rider: [36, 39, 43, 41, 44, 46, 48], seller: [42, 47], staff: [46, 49, 50] };

/** A finished exam with this many right answers. */
export function sheetScoring(bank: Bank, score: number, takenAt: number): AnswerSheet {
  const sitting = drawExam(bank, crypto.randomUUID(), takenAt);
  const choices = sitting.questions.map(({ answerIndex, options }, index) =>
    index < score ? answerIndex : (answerIndex + 1) % options.length,
  );
  return answerSheetOf({ ...sitting, choices }, takenAt);
}

export async function demoLesson(pictures: Pictures): Promise<LessonContent> {
  return lessonContentSchema.parse({
    subject: 'yard',
    title: { zh: '绕桩的走线', en: 'The line through the slalom' },
    text: {
      zh: '示例动画，不按考场比例绘制。从空中看走线：绿圈标出此刻该看的桩。',
      en: 'A sample animation, not to the scale of a test yard. The green ring marks the cone to look at.',
    },
    videoUrl: await pictures.store(readFileSync(SLALOM_FILM)),
    coverUrl: await pictures.store(drawSlalom(0.3)),
    order: 10,
    archived: false,
  });
}

export async function seedLicence({ server, pictures, random }: Seeding): Promise<void> {
  await writeAll(server, [
    ...DEMO_QUESTIONS.map(
      (question, index) => [`questions/demo-${100 + index}`, dated(server, question)] as const,
    ),
    ...DEMO_TIPS.map((tip, index) => [`tips/demo-${index}`, dated(server, tip)] as const),
    ['lessons/demo-slalom', dated(server, await demoLesson(pictures))],
  ]);
  const bank = await publishQuestionBank(server);
  await Promise.all(
    Object.entries(SCORES).map(async ([uid, scores]) => {
      for (const [index, score] of scores.entries()) {
        const takenAt =
          server.now() - (scores.length - index) * DAY - Math.round(random.share() * 5 * HOUR);
        await callAs(server, identityFor(uid), recordExam, sheetScoring(bank, score, takenAt));
      }
    }),
  );
}
