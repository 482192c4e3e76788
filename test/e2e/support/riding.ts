import { rideAlong, setLocation } from '../../../dev/browser/riding';
import { shifted } from '../../../dev/seed/rides/tracks';
import { MINUTE } from '../../../domain/core/time';
import { backdated } from '../../support/rides';
import { backEnd, expect } from './journey';
import type { Phone } from './Phone';

const milestone = (km: number) => shifted({ lat: 30, lng: 114 }, km * 1000, 0);

/** A new rider at the recorder, on a phone whose clock leaves time for a ride before now. */
export async function openRecorder(phone: Phone, clockAheadMs = -10 * MINUTE) {
  const rider = await backdated(backEnd.server, await backEnd.newRider());
  await phone.page.clock.setSystemTime(Date.now() + clockAheadMs);
  await phone.signIn(rider);
  await setLocation(phone.page, { signal: false });
  await phone.find('link', 'Ride').click();
  return rider;
}

/** Rides between two milestones of a straight road, once the recorder runs. */
export async function ride(phone: Phone, fromKm: number, toKm: number) {
  await expect(phone.button('Pause')).toBeVisible();
  await rideAlong(phone.page, [milestone(fromKm), milestone(toKm)]);
}

export async function recordAndSave(phone: Phone, km: number) {
  await phone.tap('Start ride');
  await ride(phone, 0, km);
  await phone.tap('Stop');
  await phone.tap('Save ride');
}

export function storedFixRows(phone: Phone) {
  return phone.page.evaluate(() =>
    Object.keys(localStorage).filter(key => key.includes('/fixes/')),
  );
}
