import { readFileSync } from 'node:fs';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { phoneLocator } from '../location';

// The stand-in has the installed library's own enums, and exactly the functions that it declares.
jest.mock('expo-location', () => {
  const read = name =>
    jest.requireActual('node:fs').readFileSync(`node_modules/expo-location/src/${name}.ts`, 'utf8');
  const source = read('Location');
  const enumOf = name =>
    Object.fromEntries(
      [
        ...read('Location.types')
          .split(`export enum ${name} `)[1]
          .split('\n}')[0]
          .matchAll(/(\w+) = (\d)/g),
      ].map(([, key, value]) => [key, Number(value)]),
    );
  return {
    ...Object.fromEntries(
      [...source.matchAll(/export async function (\w+)/g)].map(([, name]) => [name, jest.fn()]),
    ),
    Accuracy: enumOf('LocationAccuracy'),
    ActivityType: enumOf('LocationActivityType'),
    PermissionStatus: { UNDETERMINED: 'undetermined' },
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const receive = jest.fn();
let locator, taskName, runTask;
const reading = (coords = {}) => ({
  timestamp: 5,
  coords: { latitude: 30, longitude: 114, speed: 9, accuracy: 4, ...coords },
});

beforeEach(() => {
  jest.resetAllMocks();
  locator = phoneLocator(receive);
  [[taskName, runTask]] = defineTask.mock.calls;
});

test.each([
  ['off', false, { granted: true }, true],
  ['unasked', true, { granted: false, status: 'undetermined' }, false],
  ['denied', true, { granted: false, status: 'denied' }, false],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }, true],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }, true],
  ['foreground', true, { granted: true, android: { accuracy: 'fine' } }, false],
  ['always', true, { granted: true, ios: { accuracy: 'full' } }, true],
])('access reads as %s', async (expected, enabled, foreground, background) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: background });
  expect(await locator.ask('foreground')).toBe(expected);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('tracking asks for every second, with a service and no automatic pause', async () => {
  await locator.startTracking({ title: 'Title', body: 'Body' });
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      taskName,
      {
        accuracy: 6,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
      },
    ],
  ]);
});

test('the task hands on fixes, and stops itself when no ride wants them', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  receive.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await runTask({ data: null, error: { message: 'kCLErrorLocationUnknown' } });
  await runTask({
    data: { locations: [reading(), reading({ speed: -1 }), reading({ accuracy: -1 })] },
  });
  expect(receive.mock.calls).toEqual([
    [[9, null].map(speed => ({ lat: 30, lng: 114, t: 5, speed, accuracy: 4 }))],
  ]);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  await runTask({ data: { locations: [reading()] } });
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('a watch that is stopped before it has begun still ends', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  locator.watch(jest.fn(), jest.fn())();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalled();
});

describe('the native projects', () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  const plist = readFileSync('ios/Hairpin/Info.plist', 'utf8');
  const chinese = readFileSync('ios/Hairpin/Supporting/zh-Hans.lproj/InfoPlist.strings', 'utf8');

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
  ])('Android holds %s', name => {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  });

  test('Android has a place for the maps key, and room for unsent rides', () => {
    expect(manifest).toContain('com.google.android.geo.API_KEY" android:value="${mapsApiKey}"');
    expect(readFileSync('android/gradle.properties', 'utf8')).toMatch(
      /^AsyncStorage_db_size_in_MB=\d{2,}$/m,
    );
  });

  test.each(['WhenInUse', 'Always', 'AlwaysAndWhenInUse'])(
    'iOS explains %s in both languages',
    use => {
      expect(plist).toMatch(
        new RegExp(`<key>NSLocation${use}UsageDescription</key>\\s*<string>.{20,}</string>`),
      );
      expect(chinese).toContain(`NSLocation${use}UsageDescription`);
    },
  );

  test('iOS runs location in the background', () => {
    expect(/<key>UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(plist)[1]).toContain(
      '<string>location</string>',
    );
  });
});
