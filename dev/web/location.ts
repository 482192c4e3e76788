import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { SECOND } from '../../domain/core/time';
import type { Point } from '../../domain/places/geo';
import type { Fix } from '../../domain/rides/fixes';
import type { FixReceiver, LocationAccess, Locator } from '../../src/types/places';
import { DEMO_ROUTES } from '../seed/rides/routes';
import { fixesAlong } from '../seed/rides/tracks';

export interface Receiver {
  access: LocationAccess;
  /** Whether the rider would say yes to the system's question. */
  agrees: boolean;
  signal: boolean;
  position: Point;
  replay: { routeId: string; startAt: number } | null;
}

/** The preview's GPS. Like a real one it goes on across a restart. */
export const receiver = createStore<Receiver>()(
  persist(
    (): Receiver => ({
      access: 'always',
      agrees: true,
      signal: true,
      position: { lat: 39.93, lng: 116.36 },
      replay: null,
    }),
    { name: 'dev/location' },
  ),
);

/** Where the phone is this second. A replay runs in real time, since the server refuses a ride from the future. */
function nextFix(): Fix {
  const { position, replay } = receiver.getState();
  const t = Date.now();
  const standing = { ...position, t, speed: 0, accuracy: 5 };
  if (!replay) return standing;
  const line = DEMO_ROUTES.find(route => route.id === replay.routeId)?.line ?? [];
  const fix = fixesAlong(line, { startAt: replay.startAt, kmh: 90, swing: 0.25 }).find(
    later => later.t > t - SECOND,
  );
  receiver.setState(fix ? { position: { lat: fix.lat, lng: fix.lng } } : { replay: null });
  return fix ?? standing;
}

export function replayedLocator(receiveFixes: FixReceiver): Locator {
  let tracking = false;
  setInterval(() => {
    const fix = nextFix();
    const { signal, access } = receiver.getState();
    if (tracking && signal && access === 'always') void receiveFixes([fix]);
  }, SECOND);

  const access = (): Promise<LocationAccess> => Promise.resolve(receiver.getState().access);
  return {
    access,
    ask(scope) {
      const { access: before, agrees } = receiver.getState();
      if (before === 'unasked') receiver.setState({ access: agrees ? 'foreground' : 'denied' });
      if (before === 'foreground' && agrees) receiver.setState({ access: scope });
      return access();
    },
    watch(onPosition) {
      const report = ({ signal, position }: Receiver): void =>
        void (signal && onPosition(position));
      report(receiver.getState());
      return receiver.subscribe(report);
    },
    startTracking: () => Promise.resolve(void (tracking = true)),
    stopTracking: () => Promise.resolve(void (tracking = false)),
  };
}

export function setReceiver(change: Partial<Receiver>): void {
  receiver.setState(change);
  // On a phone, permission changes in the settings, and the app then comes to the front again.
  if (change.access) dispatchEvent(new Event('visibilitychange'));
}
