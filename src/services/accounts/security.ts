import { signOut } from 'firebase/auth';
import {
  beginAddingPasskey,
  finishAddingPasskey,
  passkeySchema,
  removePasskey,
  type Passkey,
} from '../../../domain/accounts/passkeys';
import { deleteAccount } from '../../../domain/accounts/profile';
import { addPhone, verifyEmail, type Destination } from '../../../domain/accounts/signIn';
import type { Passkeys } from '../../types/platform';
import { call } from '../firebase/call';
import { firebase } from '../firebase/clients';
import { readList } from '../firebase/read';
import { changeSession, idToken } from './session';

/** Verifies the account's e-mail address, or gives it a phone number. */
export function proveAddress({ to, code }: { to: Destination; code: string }): Promise<void> {
  return changeSession(async () => {
    await (to.channel === 'email'
      ? call(verifyEmail, { code })
      : call(addPhone, { phone: to.address, code }));
    await idToken(true);
  });
}

export async function readPasskeys(uid: string): Promise<Passkey[]> {
  const passkeys = await readList({
    from: 'passkeys',
    schema: passkeySchema,
    where: [['userId', '==', uid]],
  });
  return passkeys.sort((a, b) => a.createdAt - b.createdAt);
}

export async function addPasskey(passkeys: Passkeys): Promise<void> {
  const { ceremonyId, options } = await call(beginAddingPasskey, {});
  const credential = await passkeys.create(options);
  if (credential)
    await call(finishAddingPasskey, { ceremonyId, credential, label: passkeys.deviceName });
}

export function dropPasskey(id: string): Promise<void> {
  return call(removePasskey, { id });
}

export function eraseAccount(): Promise<void> {
  return changeSession(async () => {
    await call(deleteAccount, {});
    await signOut(firebase().auth);
  });
}
