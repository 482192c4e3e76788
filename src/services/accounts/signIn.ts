import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { z } from 'zod';
import { beginPasskeySignIn, finishPasskeySignIn } from '../../../domain/accounts/passkeys';
import { openAccount } from '../../../domain/accounts/profile';
import {
  listChannels,
  redeemCode,
  sendCode,
  type Channel,
  type Destination,
} from '../../../domain/accounts/signIn';
import { isRefusal } from '../../../domain/core/errors';
import type { Language } from '../../../domain/core/language';
import type { Passkeys } from '../../types/platform';
import { call } from '../firebase/call';
import { firebase } from '../firebase/clients';
import { answered } from '../firebase/failures';
import { changeSession } from './session';

export interface Credentials {
  email: string;
  password: string;
}

export function signInWithPassword({ email, password }: Credentials): Promise<void> {
  return changeSession(() =>
    answered(signInWithEmailAndPassword(firebase().auth, email, password)),
  );
}

export async function signUpWithPassword(credentials: Credentials): Promise<void> {
  try {
    await changeSession(() =>
      answered(
        createUserWithEmailAndPassword(firebase().auth, credentials.email, credentials.password),
      ),
    );
  } catch (error) {
    if (!isRefusal(error, 'signUpRefused')) throw error;
    // The account may be this rider's own, made by a try whose answer was lost.
    await signInWithPassword(credentials).catch(() => {
      throw error;
    });
  }
}

export function readChannels(): Promise<Channel[]> {
  return call(listChannels, {});
}

export function requestCode(to: Destination, language: Language): Promise<void> {
  return call(sendCode, { to, language });
}

function signInWithToken(minting: () => Promise<{ token: string }>): Promise<void> {
  return changeSession(async () =>
    answered(signInWithCustomToken(firebase().auth, (await minting()).token)),
  );
}

export function signInWithCode(proof: z.input<typeof redeemCode.input>): Promise<void> {
  return signInWithToken(() => call(redeemCode, proof));
}

export async function signInWithPasskey(passkeys: Passkeys): Promise<void> {
  const { ceremonyId, options } = await call(beginPasskeySignIn, {});
  const credential = await passkeys.get(options);
  if (credential)
    await signInWithToken(() => call(finishPasskeySignIn, { ceremonyId, credential }));
}

export function finishSignUp(welcome: z.input<typeof openAccount.input>): Promise<void> {
  return changeSession(() => call(openAccount, welcome));
}

export function leave(): Promise<void> {
  return changeSession(() => signOut(firebase().auth));
}
