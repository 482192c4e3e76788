import { MINUTE, SECOND } from '../../domain/core/time';
import { backEnd, expect, test } from './support/journey';
import { answer, handInEarly, scoresOf } from './support/study';

test.describe('@licence', () => {
  test('@check-07 the exam submits itself at 30 minutes, and not before', async ({
    phone,
    page,
  }) => {
    const began = Date.now();
    await page.clock.setFixedTime(began);
    await phone.open('/');
    await phone.tap('Licence');
    await phone.tap('Start the exam');
    await answer(phone, true);
    await page.clock.setFixedTime(began + 30 * MINUTE - SECOND);
    await expect(phone.find('timer')).toHaveText('0:01');
    await phone.tap('Answer sheet');
    await phone.tap('Hand in');
    await phone.sees('49 questions are still blank');

    await page.clock.setFixedTime(began + 30 * MINUTE);
    await phone.sees('Time ran out');
    await phone.sees('1 / 50');
    await phone.sees('Failed');
    await expect(phone.find('dialog')).toHaveCount(0);
  });

  test('a restart keeps the answers, the place and the deadline', async ({ phone, page }) => {
    const began = Date.now();
    await page.clock.setFixedTime(began);
    await phone.open('/licence/exam');
    await phone.tap('Start the exam');
    await answer(phone, true);
    await phone.tap('Answer sheet');
    await phone.choose('Question 17, blank');
    const { options, answerIndex } = await answer(phone, true);

    await page.clock.setFixedTime(began + 10 * MINUTE);
    await phone.restart();
    await phone.sees('Question 17 of 50');
    await phone.sees('2 of 50 answered');
    await expect(phone.find('radio', options[answerIndex].en)).toBeChecked();
    await expect(phone.find('timer')).toHaveText('20:00');

    await page.goto('about:blank');
    await page.clock.setFixedTime(began + 90 * MINUTE);
    await phone.open('/licence/exam');
    await phone.sees('2 / 50');
    await phone.sees('30:00');
  });

  for (const [score, verdict] of [
    [44, 'Failed'],
    [45, 'Passed'],
  ] as const) {
    test(`${score} right answers: ${verdict}`, async ({ phone }) => {
      test.slow();
      const rider = await backEnd.newRider();
      await phone.signIn(rider, '/licence/exam');
      await phone.tap('Start the exam');
      const asked = [];
      for (let number = 1; number <= 50; number++) {
        await phone.sees(`Question ${number} of 50`);
        asked.push(await answer(phone, number <= score));
        await phone.tap(number < 50 ? 'Next' : 'Hand in');
      }
      await phone.choose('Hand in and see my score');

      expect(new Set(asked).size).toBe(50);
      for (const text of [
        `${score} / 50`,
        verdict,
        `${50 - score} mistakes`,
        asked[score].explanation.en,
      ])
        await phone.sees(text);
      await phone.tap('See my history and trend');
      await expect(phone.find('img', `Scores, oldest first: ${score}`)).toBeVisible();
      expect(await scoresOf(rider)).toEqual([[score, verdict === 'Passed']]);
    });
  }

  test('practice explains, resumes and fills the book of wrong answers, offline', async ({
    phone,
  }) => {
    await phone.open('/licence');
    await phone.sees('Practise by topic');
    await phone.goOffline();
    await phone.tap(/^Rules of the road/);
    await phone.sees((await answer(phone, true)).explanation.en);
    await phone.tap('Next');
    const missed = await answer(phone, false);
    await phone.sees('The answer is');

    await phone.restart();
    await phone.sees('Question 3 of');
    await phone.open('/licence');
    await phone.tap('Mistakes');
    await phone.sees('Question 1 of 1');
    expect(await answer(phone, true)).toBe(missed);
    await phone.tap('Done');
    await phone.sees('1 right and 0 wrong');
    await phone.tap('Choose a topic');
    await phone.tap('Mistakes');
    await phone.sees('No wrong answers to drill');
  });

  test('an exam taken signed out joins the history at sign-in', async ({ phone }) => {
    await phone.open('/licence/exam');
    await phone.tap('Start the exam');
    await answer(phone, true);
    await handInEarly(phone);
    await phone.sees('Sign in to add this');
    const rider = await backEnd.newRider();
    await phone.signIn(rider, '/licence/results');
    await phone.sees('1 / 50');
  });

  test('a lesson that failed plays on Retry, and stops on leaving', async ({ phone, page }) => {
    await phone.open('/licence');
    await phone.tap('Lessons');
    await phone.sees('The line through the slalom');
    await phone.goOffline();
    await phone.tap('Play The line through the slalom');
    await phone.sees('The video did not load');
    await phone.goOnline();
    await phone.find('button', 'Retry', phone.find('alert')).click();
    const video = page.frameLocator('#root iframe').locator('video');
    await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(1);
    await phone.tap('Back');
    await expect(page.locator('#root iframe')).toHaveCount(0);
  });
});
