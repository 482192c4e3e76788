import { DEMO_QUESTIONS } from '../../../dev/seed/licence/questions';
import { backEnd } from './journey';

/** Answers the question on screen, rightly or wrongly, and gives it. */
export async function answer(phone, rightly) {
  const text = await phone.page.getByTestId('question').innerText();
  const question = DEMO_QUESTIONS.find(known => known.text.en === text);
  await phone
    .find('radio')
    .nth((question.answerIndex + (rightly ? 0 : 1)) % question.options.length)
    .click();
  return question;
}

export async function handInEarly(phone) {
  await phone.tap('Answer sheet');
  await phone.tap('Hand in');
  await phone.choose('Hand in anyway');
}

export async function scoresOf(rider) {
  const { docs } = await backEnd.server.db
    .collection('mockExams')
    .where('userId', '==', rider.uid)
    .get();
  return docs.map(exam => [exam.get('score'), exam.get('passed')]);
}
