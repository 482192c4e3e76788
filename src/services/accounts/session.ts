import { onIdTokenChanged, signOut } from 'firebase/auth';
import {
  accessProblem,
  accountSchema,
  identityOf,
  type Account,
  type Identity,
} from '../../../domain/accounts/account';
import { isRefusal, Refusal } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';
import { firebase } from '../firebase/clients';
import { answered } from '../firebase/failures';
import { docFeed } from '../firebase/listen';
import { readIfPresent } from '../firebase/read';

export interface SessionObserver {
  /** Who Auth holds now, before anything else is known of them. `chosen` is false if it just happened to the rider. */
  onUser(uid: string | null, chosen: boolean): void;
  /** The server rejected the session during `changeSession`, which `onUser` reports as `chosen`. */
  onExpiry(): void;
  /** The account is null until the rider has made a profile. */
  onSession(identity: Identity, account: Account | null): Promise<void>;
}

let observer: SessionObserver | undefined;
let latestReview = 0;
const changesUnderWay = new Set<Promise<unknown>>();

/** Reports the session as token and account have it now, or ends it if the account says it is over. */
async function review(uid: string, account: Account | null): Promise<void> {
  const { auth } = firebase();
  const user = auth.currentUser;
  if (user?.uid !== uid) return;
  const turn = ++latestReview;
  // A missing account may be a deleted one. If so, this fails and Auth signs the user out.
  if (!account) await user.reload();
  let identity = identityOf(uid, (await user.getIdTokenResult()).claims);
  const over = accessProblem('signedIn', identity, account) !== null;
  if (!over && account && identity.role !== account.role)
    identity = identityOf(uid, (await user.getIdTokenResult(true)).claims);
  if (auth.currentUser !== user || turn !== latestReview) return;
  await (over ? signOut(auth) : observer?.onSession(identity, account));
}

/** Follows an account until it is stopped, starting again after any failure. */
function followAccount(uid: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopFeed: (() => void) | undefined;
  let wanted = true;

  const pause = (): void => {
    clearTimeout(timer);
    stopFeed?.();
  };
  const startLater = (): void => {
    pause();
    if (wanted) timer = setTimeout(start, 5 * SECOND);
  };
  function start(): void {
    stopFeed = docFeed(`accounts/${uid}`, accountSchema)(account => {
      Promise.allSettled(changesUnderWay)
        .then(() => review(uid, account))
        .catch(startLater);
    }, startLater);
  }

  start();
  return () => {
    wanted = false;
    pause();
  };
}

export function watchSession(watcher: SessionObserver): void {
  observer = watcher;
  let followed: { uid: string; stop: () => void } | undefined;
  onIdTokenChanged(firebase().auth, user => {
    if (user && user.uid === followed?.uid) return;
    followed?.stop();
    followed = user ? { uid: user.uid, stop: followAccount(user.uid) } : undefined;
    watcher.onUser(user?.uid ?? null, changesUnderWay.size > 0);
  });
}

/**
 * Runs something that the rider chose and that changes the session. Its passing states, such as
 * the old token dying during a password reset, are not mistaken for an expiry.
 */
export async function changeSession(change: () => Promise<unknown>): Promise<void> {
  const changing = change();
  changesUnderWay.add(changing);
  try {
    await changing;
  } catch (error) {
    if (isRefusal(error, 'sessionExpired')) observer?.onExpiry();
    throw error;
  } finally {
    changesUnderWay.delete(changing);
  }
  const user = firebase().auth.currentUser;
  if (user)
    await answered(review(user.uid, await readIfPresent(`accounts/${user.uid}`, accountSchema)));
}

export async function idToken(refresh = false): Promise<string> {
  const { auth } = firebase();
  await auth.authStateReady();
  if (!auth.currentUser) throw new Refusal('signInNeeded');
  return answered(auth.currentUser.getIdToken(refresh));
}
