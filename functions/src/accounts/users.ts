import { setTimeout as sleep } from 'node:timers/promises';
import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { Account, Role } from '../../../domain/accounts/account';
import { Refusal } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';
import type { Server } from '../core/server';
import { amend } from '../core/store';

export async function findUser(
  { auth }: Server,
  by: UserIdentifier,
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([by])).users[0];
}

export function validAfterOf(user: UserRecord): number {
  return user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
}

/** Ends every session so far, ID tokens included. It goes by Auth's clock, not the server's. */
export async function endSessions(server: Server, uid: string): Promise<void> {
  // Tokens carry their sign-in time in whole seconds, so the cut-off has to be a later second.
  await sleep(SECOND - (Date.now() % SECOND) + 1);
  await server.auth.revokeRefreshTokens(uid);
  const validAfter = validAfterOf(await server.auth.getUser(uid));
  await amend(server.db.doc(`accounts/${uid}`), account =>
    account.exists ? { validAfter } : null,
  );
}

export async function mintToken(server: Server, uid: string): Promise<{ token: string }> {
  // A custom token would bring a deleted user back to life.
  const account = await server.db.doc(`accounts/${uid}`).get();
  if (account.get('status') === 'deleting') throw new Refusal('busy');
  return { token: await server.auth.createCustomToken(uid) };
}

/** The claim goes first: the app refreshes its token when it sees the account change. */
export async function setRole({ auth, db }: Server, uid: string, role: Role): Promise<void> {
  await auth.setCustomUserClaims(uid, { role });
  await db
    .batch()
    .update(db.doc(`accounts/${uid}`), { role })
    .update(db.doc(`users/${uid}`), { role })
    .commit();
}

/** Suspends an account with a reason that the rider sees, or lifts the suspension with null. */
export async function setSuspension(
  { db }: Server,
  uid: string,
  reason: string | null,
): Promise<void> {
  await amend(db.doc(`accounts/${uid}`), (account): Partial<Account> => {
    if (!account.exists || account.get('status') === 'deleting') throw new Refusal('notFound');
    return { status: reason === null ? 'active' : 'suspended', statusReason: reason };
  });
}
