import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/core/errors';
import { yuan } from '../../../domain/core/figures';
import type { OrderName } from '../../../domain/payments/payment';
import {
  maskedNumber,
  payoutAccountSchema,
  savePayoutAccount,
} from '../../../domain/payments/payoutAccount';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import type { Within } from '../core/steps';
import { amend, parseIfPresent } from '../core/store';
import { forEachDoc } from '../core/walk';
import { notifyWithin } from '../inbox/notify';
import { debtSchema } from './ledger';

export function payoutAccountRef({ db }: Server, uid: string): DocumentReference {
  return db.doc(`payoutAccounts/${uid}`);
}

/** Where a deleted seller's account is kept until their order has ended. */
export function keptAccountRef({ db }: Server, { kind, orderId }: OrderName): DocumentReference {
  return db.doc(`keptPayoutAccounts/${kind}_${orderId}`);
}

/** Keeps a leaving rider's account for one order, so that its money still has somewhere to go. */
export async function keepAccountFor(
  { server, transaction }: Within,
  order: OrderName,
  uid: string,
): Promise<void> {
  const account = parseIfPresent(
    await transaction.get(payoutAccountRef(server, uid)),
    payoutAccountSchema,
  );
  if (account) transaction.set(keptAccountRef(server, order), account);
}

export const savePayoutAccountHandler = handle(
  savePayoutAccount,
  async (server, account, { uid }) => {
    await amend(payoutAccountRef(server, uid), (current, batch) => {
      if (current.exists && current.get('number') !== account.number)
        notifyWithin(batch, server, {
          userId: uid,
          key: 'payoutAccountChanged',
          link: '/me/payout',
          about: String(server.now()),
          values: { number: maskedNumber(account) },
        });
      return account;
    });
  },
);

const debtsTo = ({ db }: Server, uid: string): Query =>
  db.collection('debts').where('payeeId', '==', uid);

export async function checkPaidOut(server: Server, uid: string): Promise<void> {
  const [debt] = (await debtsTo(server, uid).limit(1).get()).docs;
  if (debt) throw new Refusal('payoutPending', { amount: yuan(Number(debt.get('amount'))) });
}

export async function erasePayoutAccount(server: Server, uid: string): Promise<void> {
  await forEachDoc(debtsTo(server, uid), ({ ref }) =>
    server.db.runTransaction(async transaction => {
      const debt = parseIfPresent(await transaction.get(ref), debtSchema);
      if (!debt) return;
      await keepAccountFor({ server, transaction }, debt, uid);
      transaction.update(ref, { payeeId: null });
    }),
  );
  await payoutAccountRef(server, uid).delete();
}
