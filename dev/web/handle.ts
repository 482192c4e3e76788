import { signInWithPassword } from '../../src/services/accounts/signIn';
import { recorder } from '../../src/stores/rides/recorder';
import { sessionStore } from '../../src/stores/session';
import { DEMO_PASSWORD, demoEmail } from '../logins';
import { setAirplaneMode } from './airplaneMode';
import { waitingAlerts } from './alerts';
import { setReceiver } from './location';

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
};

declare global {
  interface Window {
    hairpinDev: typeof devHandle;
  }
}
