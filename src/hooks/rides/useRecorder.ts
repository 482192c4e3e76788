import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isRunning } from '../../../domain/rides/recording';
import { usePlatform } from '../../context/platform';
import { i18n } from '../../locales/i18n';
import type { Recording } from '../../services/rides/logbook';
import { showToast } from '../../stores/overlays';
import { recorder } from '../../stores/rides/recorder';
import { discardRide } from '../../stores/rides/savedRides';
import type { LocationAccess, Locator } from '../../types/places';
import { useOwner } from '../accounts/useSession';
import { useAction, type Action } from '../data/useAction';
import { useLocationAccess } from '../places/useLocationAccess';
import { useGo } from '../useGo';

export type RecorderStatus = 'idle' | 'recording' | 'paused';

/** The rider's unfinished ride: null if there is none, and undefined until the phone has been read. */
export function useCurrentRide(): Recording | null | undefined {
  const uid = useOwner();
  return useStore(recorder.store, ({ owner, current }) => (owner === uid ? current : undefined));
}

export function useRecorderStatus(): RecorderStatus {
  const ride = useCurrentRide();
  if (!ride) return 'idle';
  return isRunning(ride.spans) ? 'recording' : 'paused';
}

export function startTracking(location: Locator): Promise<void> {
  return location.startTracking({
    title: i18n.t('rides.notice.title'),
    body: i18n.t('rides.notice.body'),
  });
}

export type Obstacle = Exclude<LocationAccess, 'always' | 'unasked'>;

export interface RecorderControls {
  /** Starts or resumes, after asking for this much permission. */
  record: Action<'foreground' | 'always'>;
  pause: Action;
  stop: Action;
  /** What keeps the phone from recording, once the rider has tried. */
  obstacle: Obstacle | null;
}

export function useRecorderControls(): RecorderControls {
  const { location } = usePlatform();
  const go = useGo();
  const { access, ask } = useLocationAccess();
  const [tried, setTried] = useState(false);
  const wanted = useRecorderStatus() === 'recording' || tried;
  const lacking = access === 'unasked' ? 'denied' : access;
  const pausing = { run: () => recorder.pause(), worksOffline: true };

  return {
    obstacle: wanted && lacking !== 'always' ? lacking : null,
    record: useAction({
      worksOffline: true,
      async run(scope: 'foreground' | 'always') {
        const granted = await ask(scope);
        setTried(true);
        if (granted !== 'always') return;
        await recorder.record(randomUUID());
        await startTracking(location).catch(async (error: unknown) => {
          await recorder.pause();
          throw error;
        });
      },
    }),
    pause: useAction(pausing),
    stop: useAction({ ...pausing, onDone: () => go.navigate('FinishRide') }),
  };
}

export function useRideEnding(): { save: Action; discard: Action<string> } {
  const uid = useOwner();
  const go = useGo();
  return {
    save: useAction({
      worksOffline: true,
      run: () => recorder.save(),
      onDone() {
        showToast(i18n.t('rides.finish.saved'));
        const earlier = go
          .getState()
          .routes.filter(({ name }) => !['Recorder', 'FinishRide', 'MyRides'].includes(name));
        go.reset({
          routes: [
            ...earlier.map(({ key, name, params }) => ({ key, name, params })),
            { name: 'MyRides' },
          ],
        });
      },
    }),
    discard: useAction({
      worksOffline: true,
      run: (rideId: string) => discardRide(uid, rideId),
      onDone: go.goBack,
    }),
  };
}
