import type { Query, Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import type { NoticeKey } from '../../../domain/inbox/notice';
import { standingChangesFor, type StandingChange } from '../../../domain/staff/people';
import { setRole, setSuspension } from '../accounts/users';
import type { Server } from '../core/server';
import { notifyWithin } from '../inbox/notify';
import { auditWithin } from './audit';
import { readPerson } from './people';

const NOTICES: Record<StandingChange, NoticeKey> = {
  grant: 'staffGranted',
  revoke: 'staffRevoked',
  suspend: 'accountSuspended',
  reinstate: 'accountReinstated',
};

const activeStaff = ({ db }: Server): Query =>
  db.collection('accounts').where('role', '==', 'staff').limit(2);

export async function checkNotLastStaff(
  server: Server,
  uid: string,
  transaction?: Transaction,
): Promise<void> {
  const { docs } = await (transaction?.get(activeStaff(server)) ?? activeStaff(server).get());
  if (docs.length === 1 && docs[0]?.id === uid) throw new Refusal('lastStaff');
}

/** Grants or revokes the staff role, or suspends or reinstates. What is already so is left alone. */
export async function applyStanding(
  server: Server,
  actorId: string,
  { uid, change, reason }: { uid: string; change: StandingChange; reason: string },
): Promise<void> {
  const person = await readPerson(server, uid);
  const alongside = async (transaction: Transaction): Promise<void> => {
    if (!standingChangesFor(person).includes(change))
      throw new Refusal(change === 'suspend' ? 'staffNotSuspendable' : 'notEligibleForStaff');
    if (change === 'revoke') await checkNotLastStaff(server, uid, transaction);
    auditWithin(transaction, server, {
      actorId,
      action: `staff.audit.${change}`,
      subject: '',
      riderId: uid,
      reason,
    });
    notifyWithin(transaction, server, {
      userId: uid,
      key: NOTICES[change],
      values: { reason },
      link: '/me',
      about: String(server.now()),
    });
  };

  if (change === 'grant' || change === 'revoke')
    await setRole(server, uid, change === 'grant' ? 'staff' : 'rider', alongside);
  else await setSuspension(server, uid, change === 'suspend' ? reason : null, alongside);
}
