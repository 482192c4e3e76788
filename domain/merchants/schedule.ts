import { range } from 'es-toolkit/math/range';
import { z } from 'zod';
import { Refusal } from '../core/errors';
import { addDays, DAY, dayOf, HOUR, MINUTE, startOfDay } from '../core/time';
import type { Booking } from './booking';
import { openingOn } from './hours';
import type { Merchant } from './merchant';
import { discountOf, type Offer, type OfferKind } from './offer';

/** The least time that a merchant is given to answer. */
const LEAD_MS = 30 * MINUTE;
const DAYS_AHEAD: Record<OfferKind, number> = { repair: 14, rental: 90, school: 90 };
const MAX_RENTAL_DAYS = 30;

/** Both days are included, and both are paid for. */
export interface Period {
  firstDay: string;
  lastDay: string;
}

export function daysOf({ firstDay, lastDay }: Period): string[] {
  return range((startOfDay(lastDay) - startOfDay(firstDay)) / DAY + 1).map(index =>
    addDays(firstDay, index),
  );
}

export function startWindow(kind: OfferKind, now: number): { first: string; last: string } {
  return { first: dayOf(now), last: addDays(dayOf(now), DAYS_AHEAD[kind]) };
}

export function returnWindow(firstDay: string): { first: string; last: string } {
  return { first: firstDay, last: addDays(firstDay, MAX_RENTAL_DAYS - 1) };
}

function isDayIn(day: string, { first, last }: { first: string; last: string }): boolean {
  return z.regexes.date.test(day) && day >= first && day <= last;
}

/** The wished days where they can be booked. Otherwise it starts tomorrow, and lasts two days. */
export function rentalPeriod(
  { firstDay = '', lastDay = '' }: Partial<Period>,
  now: number,
): Period {
  const from = isDayIn(firstDay, startWindow('rental', now)) ? firstDay : addDays(dayOf(now), 1);
  return {
    firstDay: from,
    lastDay: isDayIn(lastDay, returnWindow(from)) ? lastDay : addDays(from, 1),
  };
}

export function hasRoom(taken: readonly string[], units: readonly string[], capacity = 1): boolean {
  return units.every(unit => taken.filter(other => other === unit).length < capacity);
}

/** Gives back one of each unit, since other bookings may hold the same slot. */
export function withoutUnits(taken: readonly string[], units: readonly string[]): string[] {
  return taken.filter((unit, index) => !units.includes(unit) || taken.indexOf(unit) !== index);
}

export interface Slot {
  hour: number;
  start: number;
  unit: string;
  free: boolean;
}

/** The whole hours of a day for which a repair shop is open, and that are still ahead. */
export function slotsOn(shop: Merchant, day: string, now: number): Slot[] {
  const opening = openingOn(shop.hours, day);
  if (!opening) return [];
  return range(24)
    .map(hour => ({ hour, start: startOfDay(day) + hour * HOUR, unit: `${day}/${hour}` }))
    .filter(
      ({ start }) => start >= Math.max(opening.start, now + LEAD_MS) && start + HOUR <= opening.end,
    )
    .map(slot => ({ ...slot, free: hasRoom(shop.taken, [slot.unit], shop.bays) }));
}

/** The first day from tomorrow on which a merchant is open. */
export function nextOpenDay({ hours }: Merchant, now: number): string {
  return (
    range(1, 8)
      .map(ahead => addDays(dayOf(now), ahead))
      .find(day => openingOn(hours, day)) ?? dayOf(now)
  );
}

export type Charges = Pick<Booking, 'total' | 'discount' | 'deposit'>;

export function chargesFor(offer: Offer, period: Period): Charges & { total: number } {
  return {
    total: offer.price * (offer.vehicle ? daysOf(period).length : 1),
    discount: discountOf(offer),
    deposit: offer.vehicle?.deposit ?? null,
  };
}

/** When a booking would run and what it would hold. Whether that is free is for the caller to see. */
export function scheduleBooking(
  merchant: Merchant,
  kind: OfferKind,
  wanted: Period & { hour: number | null },
  now: number,
): Pick<Booking, 'start' | 'end' | 'units'> | Refusal {
  const { firstDay, lastDay } = wanted;
  if (!isDayIn(firstDay, startWindow(kind, now)))
    return new Refusal('dayOutsideWindow', { days: DAYS_AHEAD[kind] });
  if (kind === 'repair') {
    const slot = slotsOn(merchant, firstDay, now).find(({ hour }) => hour === wanted.hour);
    return slot
      ? { start: slot.start, end: slot.start + HOUR, units: [slot.unit] }
      : new Refusal('slotTaken');
  }

  const arrival = openingOn(merchant.hours, firstDay);
  if (!arrival || now + LEAD_MS >= arrival.end)
    return new Refusal('closedThatDay', { day: firstDay });
  const start = Math.max(arrival.start, now + LEAD_MS);
  if (kind === 'school') return { start, end: null, units: [] };

  if (!isDayIn(lastDay, returnWindow(firstDay)))
    return new Refusal('rentalLength', { days: MAX_RENTAL_DAYS });
  const end = openingOn(merchant.hours, lastDay)?.end;
  return end
    ? { start, end, units: daysOf(wanted) }
    : new Refusal('closedThatDay', { day: lastDay });
}

/** Why a vehicle cannot be had for these days, or null if it can. */
export function rentalProblem(
  firm: Merchant,
  vehicle: Offer,
  period: Period,
  now: number,
): Refusal | null {
  const schedule = scheduleBooking(firm, 'rental', { ...period, hour: null }, now);
  if (schedule instanceof Refusal) return schedule;
  return hasRoom(vehicle.taken, schedule.units) ? null : new Refusal('vehicleTaken');
}
