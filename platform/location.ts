import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '../domain/rides/fixes';
import type { FixReceiver, LocationAccess, Locator } from '../src/types/places';

/** The system keeps this name across updates of the app. */
const TASK = 'hairpin-ride';

// iOS marks an unknown speed, and a position that is not valid, with a negative number.
function toFixes({
  coords: { latitude, longitude, speed, accuracy },
  timestamp,
}: Location.LocationObject): Fix[] {
  if (accuracy !== null && accuracy < 0) return [];
  return [
    {
      lat: latitude,
      lng: longitude,
      t: timestamp,
      speed: speed !== null && speed >= 0 ? speed : null,
      accuracy,
    },
  ];
}

async function access(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK);
}

/** Call it while the entry point loads: the system drops a task that fires before it is defined. */
export function phoneLocator(receiveFixes: FixReceiver): Locator {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    // An error brings no fixes, and the recorder warns of that itself.
    if (!error && !(await receiveFixes(data.locations.flatMap(toFixes)))) await stopTracking();
  });

  return {
    access,
    async ask(scope) {
      await (scope === 'always'
        ? Location.requestBackgroundPermissionsAsync()
        : Location.requestForegroundPermissionsAsync());
      return access();
    },
    watch(onPosition, onError) {
      const watching = Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, distanceInterval: 10 },
        ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
        onError,
      ).catch(onError);
      return () => void watching.then(subscription => subscription?.remove());
    },
    startTracking: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        activityType: Location.ActivityType.OtherNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          killServiceOnDestroy: false,
        },
      }),
    stopTracking,
  };
}
