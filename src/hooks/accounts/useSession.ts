import { useStore } from 'zustand';
import { accessProblem } from '../../../domain/accounts/account';
import type { Access } from '../../../domain/core/contract';
import type { ErrorCode } from '../../../domain/core/errors';
import { i18n } from '../../locales/i18n';
import { showToast } from '../../stores/overlays';
import { ownerOf, sessionStore, signInPrompt, type Session } from '../../stores/session';
import { useGo } from '../useGo';

export function useSession(): Session {
  return useStore(sessionStore);
}

/** The rider's uid, or `GUEST`. On a route that needs an account it is always the uid. */
export function useOwner(): string {
  return useStore(sessionStore, ownerOf);
}

export function useAccessProblem(access: Access): ErrorCode | null {
  return useStore(sessionStore, ({ identity, account }) =>
    accessProblem(access, identity, account),
  );
}

export function useHasAccess(access: Access): boolean {
  return useAccessProblem(access) === null;
}

/** Does something as the rider. One who is signed out signs in first, lands back, and then it happens. */
export function useAsRider(): (act: (uid: string) => void) => void {
  const go = useGo();
  return act => {
    const session = sessionStore.getState();
    const problem = accessProblem('rider', session.identity, session.account);
    if (problem === null) act(ownerOf(session));
    else if (problem === 'suspended') showToast(i18n.t('errors.suspended'), 'bad');
    else {
      signInPrompt.setState({ resume: act });
      go.navigate('SignIn');
    }
  };
}
