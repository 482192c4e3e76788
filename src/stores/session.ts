import { z } from 'zod';
import { createStore } from 'zustand';
import { accountSchema, identitySchema } from '../../domain/accounts/account';
import { watchSession } from '../services/accounts/session';
import { deviceStore, restoreRiderStores } from './kept';
import { forgetQueriesOf } from './queries';

/** The owner of what a signed-out rider keeps. */
export const GUEST = 'guest';

/** Kept, so that a start with no network is still signed in. */
export const sessionStore = deviceStore(
  'session',
  z.object({
    identity: identitySchema.nullable().catch(null),
    account: accountSchema.nullable().catch(null),
  }),
);
export type Session = ReturnType<typeof sessionStore.getState>;

export const signInPrompt = createStore<{
  /** The last session ended without the rider asking. */
  expired: boolean;
  /** What the rider was doing when they were asked to sign in. */
  resume: ((uid: string) => void) | null;
}>(() => ({ expired: false, resume: null }));

export function ownerOf({ identity, account }: Session): string {
  return identity && account ? identity.uid : GUEST;
}

/** `onLeave` clears what else could show one rider's things to the next. */
export async function startSession(onLeave: () => void): Promise<void> {
  await Promise.all([GUEST, ownerOf(sessionStore.getState())].map(restoreRiderStores));
  watchSession({
    onUser(uid, chosen) {
      const previous = sessionStore.getState().identity?.uid;
      if (!previous || previous === uid) return;
      sessionStore.setState({ identity: null, account: null });
      signInPrompt.setState({ expired: !chosen });
      void forgetQueriesOf(previous);
      onLeave();
    },
    onExpiry: () => signInPrompt.setState({ expired: true }),
    async onSession(identity, account) {
      await restoreRiderStores(identity.uid);
      sessionStore.setState({ identity, account });
      signInPrompt.setState({ expired: false });
    },
  });
}
