import { z } from 'zod';
import { timeSchema } from '../../../domain/core/documents';
import { orderNameSchema } from '../../../domain/payments/payment';
import type { Within } from '../core/steps';
import { stored } from '../core/store';

/** Money that Hairpin owes and has yet to send. A compensation is paid on top of what came in. */
export const debtSchema = orderNameSchema.extend({
  id: z.string(),
  type: z.enum(['refund', 'release', 'compensation']),
  amount: z.int().positive(),
  chargeId: z.string(),
  /** Who gets a release. It is null for the other types, and once that rider is deleted. */
  payeeId: z.string().nullable(),
  createdAt: timeSchema,
});
export type Debt = z.infer<typeof debtSchema>;

type Sum = Pick<Debt, 'kind' | 'orderId' | 'amount' | 'chargeId'>;

/** A row of the ledger, which is only ever added to. It names an order and never a person. */
export function ledgerRow(
  type: Debt['type'] | 'received' | 'sent',
  { kind, orderId, amount, chargeId }: Sum,
  createdAt: number,
): object {
  return stored({ type, kind, orderId, amount, chargeId, createdAt });
}

export function recordReceipt({ server, transaction }: Within, sum: Sum): void {
  transaction.create(
    server.db.doc(`ledger/received_${sum.chargeId}`),
    ledgerRow('received', sum, server.now()),
  );
}

/**
 * Records a debt in the transaction that causes it. `occasion` names it within its order, and a
 * second debt for one occasion fails the transaction. Call `settleOrder` after the commit.
 */
export function oweWithin(
  { server, transaction }: Within,
  {
    occasion,
    ...owed
  }: Sum & Pick<Debt, 'type'> & Partial<Pick<Debt, 'payeeId'>> & { occasion: string },
): void {
  const createdAt = server.now();
  const { id, ...debt } = debtSchema.parse({
    payeeId: null,
    ...owed,
    createdAt,
    id: `${owed.kind}_${owed.orderId}.${occasion}`,
  });
  transaction.create(server.db.doc(`ledger/owed_${id}`), ledgerRow(debt.type, debt, createdAt));
  transaction.create(server.db.doc(`debts/${id}`), stored({ ...debt, retryAt: createdAt }));
}
