import { addDays, dayOf, startOfDay } from '../../../domain/core/time';
import { communityMakers } from '../../support/community';
import { backEnd, expect } from './journey';

export const community = communityMakers(backEnd);

export const cardWith = (phone, text) => phone.find('article').filter({ hasText: text });

/** Reports through the first menu in `within`. */
export async function report(phone, kind, within = phone.page) {
  await phone.find('button', 'Report or block', within).first().click();
  await phone.tap(`Report this ${kind}`);
  await phone.find('radio', 'Spam').click();
  await phone.choose('Send report');
}

export async function chooseDay(phone, daysAhead) {
  const today = dayOf(Date.now());
  const day = addDays(today, daysAhead);
  if (day.slice(0, 7) !== today.slice(0, 7)) await phone.tap('Next month');
  await phone.choose(
    new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'Asia/Shanghai' }).format(
      startOfDay(day),
    ),
  );
}

export async function planRide(phone, title) {
  await phone.fill({ Title: title, 'Most riders': '3', 'Name of the place': 'North gate' });
  await phone.tap(/^Date:/);
  await chooseDay(phone, 1);
  await phone.tap(/^Time:/);
  await phone.choose('09:00', 'radio');
  await phone.find('application', 'Meeting point').click({ position: { x: 90, y: 130 } });
}

/** When each waiting local reminder is due. */
export const reminders = phone =>
  expect.poll(() =>
    phone.page.evaluate(() => window.hairpinDev.waitingAlerts().map(({ at }) => at)),
  );
