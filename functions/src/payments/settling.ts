import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { payoutAccountSchema } from '../../../domain/payments/payoutAccount';
import type { Server } from '../core/server';
import { amend, createOnce, parseDoc } from '../core/store';
import { forEachDoc } from '../core/walk';
import { nextTryAt } from './backOff';
import { debtSchema, ledgerRow, type Debt } from './ledger';
import { gatewayOf } from './payable';
import { keptAccountRef, payoutAccountRef } from './payoutAccounts';

async function send(server: Server, debt: Debt): Promise<void> {
  const gateway = gatewayOf(server);
  const { id: key, amount, chargeId, payeeId } = debt;
  if (debt.type === 'refund') return gateway.refund({ key, amount, chargeKey: chargeId });
  if (debt.type === 'compensation')
    return gateway.payOut({ key, amount, to: { payerOf: chargeId } });
  // Read at each try, so that correcting a wrong account is enough to get paid.
  const account = payeeId ? payoutAccountRef(server, payeeId) : keptAccountRef(server, debt);
  return gateway.payOut({ key, amount, to: parseDoc(await account.get(), payoutAccountSchema) });
}

async function settle(server: Server, snapshot: DocumentSnapshot): Promise<void> {
  const debt = parseDoc(snapshot, debtSchema);
  try {
    await send(server, debt);
  } catch (error) {
    await amend(snapshot.ref, ({ exists }) =>
      exists ? { retryAt: nextTryAt(debt.createdAt, server.now()) } : null,
    );
    throw error;
  }
  await createOnce(server.db.doc(`ledger/sent_${debt.id}`), ledgerRow('sent', debt, server.now()));
  const batch = server.db.batch().delete(snapshot.ref);
  if (debt.type === 'release') batch.delete(keptAccountRef(server, debt));
  await batch.commit();
}

/** Sends what an order owes now. It never fails, since the job tries again. */
export function settleOrder(server: Server, orderId: string): Promise<void> {
  return forEachDoc(server.db.collection('debts').where('orderId', '==', orderId), debt =>
    settle(server, debt),
  ).catch((error: unknown) => warn('A debt is left for the settling job', error));
}

export function settleDebts(server: Server): Promise<void> {
  return forEachDoc(
    server.db.collection('debts').where('retryAt', '<=', new Date(server.now())),
    debt => settle(server, debt),
  );
}
