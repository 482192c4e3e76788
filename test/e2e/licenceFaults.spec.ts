import { backEnd, expect, test } from './support/journey';
import { answer, handInEarly, scoresOf } from './support/study';

async function beginExam(phone) {
  const rider = await backEnd.newRider();
  await phone.signIn(rider, '/licence/exam');
  await phone.tap('Start the exam');
  await answer(phone, true);
  return rider;
}

test.describe('@licence @faults', () => {
  test('an exam finished offline shows its result, and is sent on reconnecting', async ({
    phone,
  }) => {
    const rider = await beginExam(phone);
    await phone.goOffline();
    await handInEarly(phone);
    await phone.restart();
    await phone.sees('49 mistakes');
    await phone.sees('Saved on this phone');
    expect(await scoresOf(rider)).toEqual([]);
    await phone.goOnline();
    await phone.sees('See my history and trend');
    expect(await scoresOf(rider)).toEqual([[1, false]]);
  });

  test('a double tap, a lost answer and a restart make one result', async ({ phone }) => {
    const rider = await beginExam(phone);
    await phone.loseNextAnswer('licence.recordExam');
    await phone.tap('Answer sheet');
    await phone.tap('Hand in');
    await phone.button('Hand in anyway').dblclick();
    await expect.poll(() => scoresOf(rider)).toHaveLength(1);
    await phone.sees('Saved on this phone');
    await phone.restart();
    await phone.sees('See my history and trend');
    expect(await scoresOf(rider)).toEqual([[1, false]]);
  });
});
