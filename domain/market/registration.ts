import { dayOf } from '../core/time';

export const SERVICE_LIFE_MONTHS = 13 * 12;
const NO_TRANSFER_MONTHS = 12;

/** `2021.6`, `2021年6月`, `202106`, `6/2021` or a whole date, as `2021-06`. */
export function parseMonth(text: string): string | null {
  const [, year, month] =
    /^((?:19|20)\d\d)\s*[-/.。年 ]\s*(\d{1,2})\s*(?:月份?|[-/.。月]\s*\d{1,2}\s*[日号]?)?$/.exec(
      text
        .normalize('NFKC')
        .trim()
        .replace(/^(\d{1,2})[-/.](\d{4})$/, '$2-$1')
        .replace(/^(\d{4})(\d\d)(\d\d)?$/, '$1-$2'),
    ) ?? [];
  return month && Number(month) >= 1 && Number(month) <= 12
    ? `${year}-${month.padStart(2, '0')}`
    : null;
}

const monthNumber = (month: string): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7));

export interface ServiceLife {
  monthsLeft: number;
  stage: 'transferable' | 'lastYear' | 'expired';
}

/** How long a bike may stay on the road. An e-bike is not a motor vehicle, and has no limit. */
export function serviceLife(
  bike: { registeredMonth: string; powertrain: string },
  now: number,
): ServiceLife | null {
  if (bike.powertrain === 'ebike') return null;
  const monthsLeft =
    monthNumber(bike.registeredMonth) + SERVICE_LIFE_MONTHS - monthNumber(dayOf(now));
  if (monthsLeft <= 0) return { monthsLeft: 0, stage: 'expired' };
  return { monthsLeft, stage: monthsLeft <= NO_TRANSFER_MONTHS ? 'lastYear' : 'transferable' };
}
