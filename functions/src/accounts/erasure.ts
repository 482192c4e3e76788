import { error as logError } from 'firebase-functions/logger';
import { isFresh } from '../../../domain/accounts/account';
import { deleteAccount } from '../../../domain/accounts/profile';
import { Refusal } from '../../../domain/core/errors';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import { amend, hasCode } from '../core/store';
import { forEachDoc } from '../core/walk';

/** Shuts the rider out, and leaves the mark from which an interrupted erasure resumes. */
async function markDeleting({ db }: Server, uid: string): Promise<void> {
  await amend(db.doc(`accounts/${uid}`), () => ({
    role: 'rider',
    status: 'deleting',
    statusReason: null,
    validAfter: Date.now(),
  }));
}

async function finishErasure(server: Server, uid: string): Promise<void> {
  for (const area of server.areas) await area.erase(server, uid);
  await server.auth.deleteUser(uid).catch((error: unknown) => {
    if (!hasCode(error, 'auth/user-not-found')) throw error;
  });
  await server.db.doc(`accounts/${uid}`).delete();
}

export async function eraseRider(server: Server, uid: string): Promise<void> {
  await markDeleting(server, uid);
  await finishErasure(server, uid);
}

export function resumeErasures(server: Server): Promise<void> {
  return forEachDoc(server.db.collection('accounts').where('status', '==', 'deleting'), account =>
    finishErasure(server, account.id),
  );
}

export const deleteAccountHandler = handle(deleteAccount, async (server, _, rider) => {
  // Sign-in times come from Auth's clock, so the server's own does not apply.
  if (!isFresh(rider, Date.now())) throw new Refusal('freshSignInNeeded');
  for (const area of server.areas) await area.checkErasable?.(server, rider.uid);
  await markDeleting(server, rider.uid);
  await finishErasure(server, rider.uid).catch((error: unknown) =>
    logError('An erasure broke off, and the job will resume it', error),
  );
});
