import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MINUTE, SECOND } from '../../../domain/core/time';
import { isRunning } from '../../../domain/rides/recording';
import { usePlatform } from '../../context/platform';
import { i18n } from '../../locales/i18n';
import { showToast } from '../../stores/overlays';
import { recorder } from '../../stores/rides/recorder';
import { uploadSavedRide } from '../../stores/rides/savedRides';
import { GUEST, signInPrompt } from '../../stores/session';
import { useAccessProblem, useOwner } from '../accounts/useSession';
import { startTracking } from './useRecorder';

/** Keeps the phone's tracking on exactly while a ride records. */
function useTracking(): void {
  const { location } = usePlatform();
  const running = useStore(recorder.store, ({ owner, current }) =>
    owner === null ? null : isRunning(current?.spans ?? []),
  );
  useEffect(() => {
    // Neither failure needs a word here: the task stops itself, and the recorder warns when no fixes come.
    if (running === false) location.stopTracking().catch(noop);
    if (!running) return;
    // After a kill, Android gives the service back only to an app that is in front.
    const renew = (inFront: boolean): void => void (inFront && startTracking(location).catch(noop));
    renew(true);
    return focusManager.subscribe(renew);
  }, [location, running]);
}

/** Sends the oldest waiting ride: now, on reconnecting, and ever more slowly while it fails. */
function useUploads(uid: string): void {
  const rideId = useStore(recorder.store, ({ owner, unsent }) =>
    owner === uid ? unsent.find(ride => !ride.refusal)?.id : undefined,
  );
  useEffect(() => {
    if (!rideId) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wanted = true;
    const send = (waitMs = 5 * SECOND): void => {
      uploadSavedRide(uid, rideId).catch(() => {
        clearTimeout(timer);
        if (wanted) timer = setTimeout(() => send(Math.min(2 * waitMs, 5 * MINUTE)), waitMs);
      });
    };
    send();
    const stop = onlineManager.subscribe(online => online && send());
    return () => {
      wanted = false;
      clearTimeout(timer);
      stop();
    };
  }, [uid, rideId]);
}

/** What the recorder needs whichever screen is open. */
export function useRideWork(): void {
  const owner = useOwner();
  const problem = useAccessProblem('rider');
  const uid = problem ? GUEST : owner;
  // Signing out pauses a ride. A session that ends by itself, on the road, must not.
  const expired = useStore(signInPrompt, state => state.expired) || problem === 'sessionExpired';
  useEffect(() => {
    if (!expired)
      recorder.openFor(uid).catch(() => showToast(i18n.t('rides.recorder.storageFailed'), 'bad'));
  }, [uid, expired]);
  useTracking();
  useUploads(uid);
}
