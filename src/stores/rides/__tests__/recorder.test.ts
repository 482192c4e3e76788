import { chunk } from 'es-toolkit';
import { memoryShelves } from '../../../../dev/memoryShelves';
import { shifted, straightRide } from '../../../../dev/seed/rides/tracks';
import { HOUR, MINUTE } from '../../../../domain/core/time';
import { isRunning } from '../../../../domain/rides/recording';
import { createRecorder } from '../createRecorder';

let rows, now, recorder, place;
const state = () => recorder.store.getState();
const kill = () => void (recorder = createRecorder({ ...rows, now: () => now }));

function travel(km) {
  const fixes = straightRide(km, now + 1000, place);
  place = fixes.at(-1);
  now = place.t;
  return fixes;
}

async function ride(km) {
  for (const fix of travel(km)) await recorder.receive([fix]);
}

async function savedKm() {
  await recorder.save();
  return state().unsent.at(-1).distanceKm;
}

beforeEach(async () => {
  [rows, now, place] = [memoryShelves(), Date.UTC(2027, 0, 8), undefined];
  kill();
  await recorder.openFor('ann');
  await recorder.record('first');
});

test('after a kill, the background task alone carries the ride on', async () => {
  await ride(3);
  kill();
  await ride(2);
  expect(state().live.distanceKm).toBeCloseTo(5, 1);
  expect(await savedKm()).toBeCloseTo(5, 2);
  kill();
  await recorder.openFor('ann');
  expect(state()).toMatchObject({ current: null, unsent: [{ id: 'first' }] });
});

test('a paused ride is still paused after a kill, and takes no fixes', async () => {
  await ride(1);
  await recorder.pause();
  kill();
  expect(await recorder.receive(travel(20))).toBe(false);
  expect(state().live.distanceKm).toBeCloseTo(1, 2);
  await recorder.record('unused');
  await ride(1);
  expect(await savedKm()).toBeCloseTo(2, 2);
  expect(state().unsent).toMatchObject([{ id: 'first', durationS: 100 }]);
});

test('batches that come at once, twice, backwards or after the stop all count once', async () => {
  const [first, ...batches] = chunk(travel(4), 30);
  await Promise.all([...batches, ...batches].reverse().map(recorder.receive));
  await recorder.pause();
  await recorder.receive(first);
  expect(await savedKm()).toBeCloseTo(4, 2);
});

test('a cached fix from before the start is not part of the ride', async () => {
  await recorder.receive(straightRide(0.1, now - 4 * MINUTE, { lat: 30.03, lng: 114 }));
  await ride(1);
  expect(await savedKm()).toBeCloseTo(1, 2);
});

test.each([
  [2 * MINUTE, true, 5],
  [20 * MINUTE, true, 2],
  [8 * HOUR, false, 2],
])('dead for %i ms while carried 3 km: recording %s, %i km in all', async (ms, running, km) => {
  await ride(1);
  [now, place] = [now + ms, shifted(place, 3000, 0)];
  kill();
  await recorder.openFor('ann');
  expect(isRunning(state().current.spans)).toBe(running);
  await recorder.record('unused');
  await ride(1);
  expect(await savedKm()).toBeCloseTo(km, 2);
});

test('a full disk is reported, and nothing is lost once there is room', async () => {
  rows.written.full = true;
  await ride(5);
  expect(state().storageFailed).toBe(true);
  await expect(recorder.save()).rejects.toThrow('full');
  rows.written.full = false;
  expect(await savedKm()).toBeCloseTo(5, 2);
  await recorder.record('second');
  expect(state()).toMatchObject({ storageFailed: false, live: { distanceKm: 0 } });
});

test('a ride under 0.5 km cannot be saved, and can go on', async () => {
  await ride(0.48);
  await expect(recorder.save()).rejects.toMatchObject({ code: 'rideTooShort' });
  expect(state().current.id).toBe('first');
});

test('another account sees nothing of a ride, which waits for its own', async () => {
  await ride(1);
  await recorder.openFor('bo');
  expect(await recorder.receive(travel(1))).toBe(false);
  expect(state()).toMatchObject({ current: null, unsent: [] });
  expect(await recorder.read('bo', 'first')).toBeNull();
  await recorder.openFor('ann');
  expect(await savedKm()).toBeCloseTo(1, 2);
});

test('saving twice keeps one ride, and forgetting it leaves no fixes', async () => {
  await ride(3);
  await Promise.all([recorder.save(), recorder.save()]);
  expect(state().unsent).toHaveLength(1);
  await recorder.forget('ann', 'first');
  expect([...rows.kept.keys()]).toEqual(['device/recorderOwner', 'ann/logbook']);
});
