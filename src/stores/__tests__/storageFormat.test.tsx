import { measureRide } from '../../../domain/rides/measure';
import { alertsStore } from '../alerts';
import { cartStore } from '../cart';
import { compareStore } from '../compare';
import { deviceSettings } from '../device';
import { draftsStore } from '../drafts';
import { restoreDeviceStores, restoreRiderStores } from '../kept';
import { lastContactStore } from '../merchants';
import { outboxStore } from '../outbox';
import { recorder } from '../rides/recorder';
import { searchesStore } from '../searches';
import { sessionStore } from '../session';
import { studyStore } from '../study';
import { pickedFilesStore } from '../uploads';
// A dump of a device with format v1. Never edit it: a later format must migrate these rows.
import V1_ROWS from './fixtures/storageV1.json';

// Device stores read the storage when they are imported, so the mock is filled first.
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  );
  storage.multiSet(Object.entries(jest.requireActual('./fixtures/storageV1.json')));
  return storage;
});

const UID = 'rider1';

beforeAll(async () => {
  await restoreDeviceStores();
  await restoreRiderStores(UID);
  await recorder.openFor(UID);
});

test.each([
  ['device/compare', () => compareStore],
  ['device/session', () => sessionStore],
  ['device/settings', () => deviceSettings],
  [`riders/${UID}/alerts`, alertsStore],
  [`riders/${UID}/cart`, cartStore],
  [`riders/${UID}/drafts`, draftsStore],
  [`riders/${UID}/lastContact`, lastContactStore],
  [`riders/${UID}/outbox`, outboxStore],
  [`riders/${UID}/pickedFiles`, pickedFilesStore],
  [`riders/${UID}/searches`, searchesStore],
  [`riders/${UID}/study`, studyStore],
])('restores every field of v1/%s', (key, getStore) => {
  const expectedState = JSON.parse(V1_ROWS[`v1/${key}`]).state;
  expect(getStore(UID).getState()).toMatchObject(expectedState);
});

test('restores a paused v1 ride', () => {
  expect(recorder.store.getState().live.distanceKm).toBeCloseTo(1, 1);
});

test('restores the fixes of an unsent v1 ride', async () => {
  const [unsentRide] = recorder.store.getState().unsent;
  const segments = await recorder.read(UID, unsentRide.id);
  expect(measureRide(segments).distanceKm).toBeCloseTo(2, 2);
});
