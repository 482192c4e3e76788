import { marketMakers } from '../../support/market';
import { backEnd } from './journey';

export const market = marketMakers(backEnd);

/** Fills the sell form as a seller would type it. */
export async function describeBike(phone, { model = 'Z900', price = '6.18万', description }) {
  const year = new Date().getFullYear() - 2;
  await phone.addPhotos(3);
  await phone.tap(/^Model:/);
  await phone.find('dialog').getByRole('textbox').fill(model);
  await phone.choose(new RegExp(model));
  await phone.find('radio', 'China IV').click();
  await phone.fill({
    'Model year': `${year}`,
    'First registered': `${year}年6月`,
    Mileage: '1万2',
    Transfers: '0',
    Price: price,
    Description: description,
  });
}

/** The queue's card that holds `text`. The list mounts only what is in view, so this scrolls to it. */
export async function queueCard(phone, text) {
  const card = phone.find('article').filter({ hasText: text });
  await phone.find('article').first().hover();
  while ((await card.count()) === 0) {
    await phone.page.mouse.wheel(0, 400);
    await phone.page.waitForTimeout(150);
  }
  return card;
}

export async function say(phone, text) {
  await phone.fill({ Message: text });
  await phone.tap('Send');
  await phone.find('article').filter({ hasText: text }).waitFor();
}
