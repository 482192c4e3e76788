import { noop } from 'es-toolkit/function/noop';
import { flushSync } from 'react-dom';
import { z } from 'zod';
import { createStore } from 'zustand';
import { signInWithPassword } from '../../src/services/accounts/signIn';
import { readIfPresent } from '../../src/services/firebase/read';
import { recorder } from '../../src/stores/rides/recorder';
import { sessionStore } from '../../src/stores/session';
import { DEMO_PASSWORD, demoEmail } from '../logins';
import { setAirplaneMode } from './airplaneMode';
import { waitingAlerts } from './alerts';
import { setReceiver } from './location';

export const mountStore = createStore(() => ({ isMounted: true }));

/** What the dev panel, the journeys and the screenshots can ask of the running preview. */
export const devHandle = {
  setAirplaneMode,
  setReceiver,
  waitingAlerts,
  receiveFixes: recorder.receive,
  async signIn(uid: string): Promise<void> {
    const arrived = new Promise<void>(resolve => {
      const stop = sessionStore.subscribe(
        ({ identity }) => identity?.uid === uid && resolve(stop()),
      );
    });
    await signInWithPassword({ email: demoEmail(uid), password: DEMO_PASSWORD });
    await arrived;
  },
  /** Unmounts the app, and resolves once the emulator has removed the app's query listeners. */
  async unmountApp(): Promise<void> {
    flushSync(() => mountStore.setState({ isMounted: false }));
    // The listen stream is ordered, so this read completes after the removals. It rejects offline.
    await readIfPresent('catalogue/none', z.unknown()).catch(noop);
  },
};

declare global {
  interface Window {
    hairpinDev: typeof devHandle;
  }
}
