import { memoize } from 'es-toolkit/function/memoize';
import { DAY, dayOf, HOUR, MINUTE } from '../../domain/core/time';
import { i18n } from '../locales/i18n';

const DAY_PARTS = { month: 'short', day: 'numeric' } as const;
const TIME_PARTS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const FORMS = {
  day: DAY_PARTS,
  date: { year: 'numeric', ...DAY_PARTS },
  month: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  time: TIME_PARTS,
  moment: { ...DAY_PARTS, ...TIME_PARTS },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Form = keyof typeof FORMS;

const formatters = memoize((language: string) =>
  memoize(
    (form: Form) =>
      new Intl.DateTimeFormat(language === 'zh' ? 'zh-CN' : 'en-GB', {
        ...FORMS[form],
        timeZone: 'Asia/Shanghai',
      }),
  ),
);

/** A moment on Shanghai's clock, in the rider's language. */
export function showTime(ms: number, form: Form): string {
  return formatters(i18n.language)(form).format(ms);
}

/** "5 min ago" for what is recent, and the date for the rest. */
export function showAge(ms: number): string {
  const now = Date.now();
  const age = now - ms;
  if (age < MINUTE) return i18n.t('common.justNow');
  if (age < HOUR) return i18n.t('common.minutesAgo', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('common.hoursAgo', { count: Math.floor(age / HOUR) });
  if (age < 7 * DAY) return i18n.t('common.daysAgo', { count: Math.floor(age / DAY) });
  return showTime(ms, dayOf(ms).slice(0, 4) === dayOf(now).slice(0, 4) ? 'day' : 'date');
}
