import { readFile } from 'node:fs/promises';
import { setLocation } from '../../dev/browser/riding';
import { HOUR, MINUTE } from '../../domain/core/time';
import { uploadRide } from '../../domain/rides/track';
import { backdated, rideBy } from '../support/rides';
import { backEnd, expect, test } from './support/journey';
import { openRecorder, recordAndSave, ride, storedFixRows } from './support/riding';
import { countDocuments } from './support/serverState';

test.describe('@rides', () => {
  test('@check-09 a ride in airplane mode is kept, uploads on reconnect, and adds its 2 km', async ({
    phone,
    page,
  }) => {
    const rider = await openRecorder(phone);
    await backEnd.call(rider, uploadRide, rideBy(rider, 5, Date.now() - 20 * MINUTE));
    await phone.goOffline();
    await recordAndSave(phone, 2);
    await phone.sees('To upload');
    await phone.restart();
    await phone.tap(/\b2 km.*To upload/);
    await phone.sees('2.00 km');
    expect(await countDocuments('tracks', { userId: rider.uid })).toBe(1);

    await phone.tap('Back');
    await phone.goOnline();
    await expect(phone.button(/\b2 km.*Uploaded/)).toBeVisible();
    await expect.poll(() => storedFixRows(phone)).toEqual([]);
    await phone.open('/leaderboard');
    await phone.find('tab', 'All time').click();
    await expect(page.getByTestId('own-km')).toHaveText('7 km');
  });

  test('@check-10 without full permission there is an explanation and a settings link, and no recording', async ({
    phone,
    page,
  }) => {
    await openRecorder(phone);
    for (const [access, explanation] of [
      ['unasked', 'Hairpin needs your location'],
      ['approximate', 'Precise location is needed'],
      ['off', 'Location is switched off'],
      ['foreground', 'Location is needed with the screen off'],
    ] as const) {
      await setLocation(page, { access, agrees: false, signal: true });
      await phone.tap('Start ride');
      await phone.sees(explanation);
      await expect(phone.button('Open settings')).toBeVisible();
    }
    await phone.tap('Open settings');
    await phone.sees('A phone would now open its settings');
    await expect(phone.button('Pause')).toHaveCount(0);
    expect(await storedFixRows(phone)).toEqual([]);

    await setLocation(page, { agrees: true });
    await phone.tap('Allow all the time');
    await expect.poll(() => storedFixRows(phone)).toHaveLength(1);
  });

  test('a ride outlasts a reload, running or paused, and a ferry does not count', async ({
    phone,
  }) => {
    await openRecorder(phone);
    await phone.tap('Start ride');
    await ride(phone, 0, 3);
    await expect(phone.find('group', 'Speed, km/h 72')).toBeVisible();
    await phone.open('/');
    await phone.find('link', 'Recording').click();
    await ride(phone, 3, 4);
    await phone.tap('Pause');
    await phone.sees('Paused');
    await phone.restart();
    await phone.sees(/^(3\.99|4\.00)$/);
    await phone.tap('Resume');
    await ride(phone, 24, 25);
    await phone.tap('Stop');
    await phone.sees(/^(4\.99|5\.00) km$/);
    await expect(phone.find('img', /^Speed chart: .* 72 km\/h at most/)).toBeVisible();
  });

  test('silence is warned of, and a short ride can only be discarded', async ({ phone, page }) => {
    await openRecorder(phone);
    await phone.tap('Start ride');
    await expect(phone.button('Pause')).toBeVisible();
    await page.clock.setSystemTime(Date.now() - 9 * MINUTE);
    await phone.sees('No GPS signal');
    await ride(phone, 0, 0.4);
    await phone.seesNo('No GPS signal');
    await phone.tap('Stop');
    await phone.sees('under 0.5 km cannot be saved');
    await expect(phone.button('Save ride')).toBeDisabled();
    await phone.tap('Discard');
    await phone.choose('Discard');
    await expect(phone.button('Start ride')).toBeVisible();
    expect(await storedFixRows(phone)).toEqual([]);
  });

  test('a 10-hour ride reopens, exports and is deleted with its kilometres', async ({
    phone,
    page,
  }) => {
    const rider = await backdated(backEnd.server, await backEnd.newRider());
    await backEnd.call(rider, uploadRide, rideBy(rider, 720, Date.now() - 11 * HOUR));
    await phone.signIn(rider);
    await phone.tap('My rides');
    await phone.tap(/720 km/);
    await phone.sees('10:00:00');
    const download = page.waitForEvent('download');
    await phone.tap('Export GPX');
    expect((await readFile(await (await download).path(), 'utf8')).match(/<trkpt/g)).toHaveLength(
      36_001,
    );
    await phone.tap('Delete');
    await phone.choose('Delete');
    await phone.sees('Record your first ride');
    await phone.seesNo(/^720$/);
  });

  test('the dev panel replays a ride', async ({ phone, page }) => {
    await page.setViewportSize({ width: 1100, height: 900 });
    await phone.signIn(await backEnd.newRider(), '/record');
    await page.getByLabel('Replay a ride').selectOption('miaofeng');
    await phone.tap('Start ride');
    await expect(phone.find('group', /^Distance, km 0\.(0[5-9]|[1-9])/)).toBeVisible();
  });
});
