import type { TFunction } from 'i18next';
import { addDays, startOfDay } from '../../domain/core/time';
import type { Booking } from '../../domain/merchants/booking';
import { WEEKDAYS, type Hours } from '../../domain/merchants/hours';
import { showTime } from './dates';

const A_SUNDAY = '2023-12-31';

export function weekdayName(weekday: number): string {
  return showTime(startOfDay(addDays(A_SUNDAY, weekday)), 'weekday');
}

/** `Every day 09:00–18:00`, `Tue–Sun 09:00–18:00` or `Mon Wed Fri 09:00–18:00`. */
export function hoursText(t: TFunction, { days, opens, closes }: Hours): string {
  const names = days.map(weekdayName);
  const unbroken = days.length > 2 && Math.max(...days) - Math.min(...days) === days.length - 1;
  const some = unbroken ? `${names[0]}–${names.at(-1)}` : names.join(' ');
  return `${days.length === WEEKDAYS.length ? t('merchants.everyDay') : some} ${opens}–${closes}`;
}

export function bookingTime({ kind, start, end }: Booking): string {
  return kind === 'rental' && end !== null
    ? `${showTime(start, 'day')} – ${showTime(end, 'day')}`
    : `${showTime(start, 'weekday')} ${showTime(start, 'moment')}`;
}
