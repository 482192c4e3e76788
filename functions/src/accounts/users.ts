import { setTimeout as sleep } from 'node:timers/promises';
import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { accountSchema, type Account, type Role } from '../../../domain/accounts/account';
import { Refusal } from '../../../domain/core/errors';
import { SECOND } from '../../../domain/core/time';
import type { Backend, Server } from '../core/server';
import { amend, parseDoc } from '../core/store';

export async function findUser(
  { auth }: Backend,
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

/** Runs in the transaction of a change, unless it was made already. It may read, refuse, and then write. */
type Alongside = (transaction: Transaction) => void | Promise<void>;

async function accountWithin(
  { db }: Backend,
  transaction: Transaction,
  uid: string,
): Promise<Account> {
  const account = parseDoc(await transaction.get(db.doc(`accounts/${uid}`)), accountSchema);
  if (account.status === 'deleting') throw new Refusal('notFound');
  return account;
}

export async function setRole(
  server: Backend,
  uid: string,
  role: Role,
  alongside?: Alongside,
): Promise<void> {
  const { db, auth } = server;
  await db.runTransaction(async transaction => {
    if ((await accountWithin(server, transaction, uid)).role === role) return;
    await alongside?.(transaction);
    // The app refreshes its token when the account changes, so a new claim has to be there first.
    // On its own it opens nothing, since every check needs the account to agree.
    if (role !== 'rider') await auth.setCustomUserClaims(uid, { role });
    transaction
      .update(db.doc(`accounts/${uid}`), { role })
      .update(db.doc(`users/${uid}`), { role });
  });
  if (role === 'rider') await auth.setCustomUserClaims(uid, { role });
}

/** Suspends an account with a reason that the rider sees, or lifts the suspension with null. */
export async function setSuspension(
  server: Server,
  uid: string,
  reason: string | null,
  alongside?: Alongside,
): Promise<void> {
  const status = reason === null ? 'active' : 'suspended';
  await server.db.runTransaction(async transaction => {
    if ((await accountWithin(server, transaction, uid)).status === status) return;
    await alongside?.(transaction);
    transaction.update(server.db.doc(`accounts/${uid}`), { status, statusReason: reason });
  });
  for (const area of server.areas) await area.onSuspension?.(server, uid, reason !== null);
}
