import type { LicenceRoutes } from '../../../src/types/routes/licence';
import type { Visit, Visits } from './visit';

type Steps = NonNullable<Visit['steps']>;

/** Visits share a phone, so an earlier one may have left an exam running or finished. */
const answerOne: Steps = async (page, { licence }) => {
  const start = page.getByRole('button', {
    name: new RegExp(`${licence.exam.start}|${licence.result.again}`),
  });
  await start.or(page.getByRole('radiogroup')).waitFor();
  if (await start.isVisible()) await start.click();
  await page.getByRole('radio').first().click();
};

const openSheet: Steps = async (page, words) => {
  await answerOne(page, words);
  await page.getByRole('button', { name: words.licence.exam.sheet }).click();
};

export const licenceVisits: Visits<LicenceRoutes> = {
  // The first visit downloads the bank, at one read per hundred questions.
  Practice: {
    path: '/licence/practice/road',
    readsMayGrow: true,
    steps: page => page.getByRole('radio').first().click(),
  },
  Licence: { path: '/licence' },
  WrongAnswers: { path: '/licence/wrong-answers' },
  Exam: { path: '/licence/exam', steps: answerOne },
  'Exam.sheet': { path: '/licence/exam', steps: openSheet },
  'Exam.result': {
    path: '/licence/exam',
    async steps(page, words) {
      await openSheet(page, words);
      for (const name of [words.licence.exam.handIn, words.licence.exam.handInAnyway])
        await page.getByRole('button', { name, exact: true }).click();
    },
  },
  ExamHistory: { path: '/licence/results', as: 'rider' },
  Tips: { path: '/licence/tips' },
  Lessons: { path: '/licence/lessons' },
};
