import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { timeSchema } from '../../../domain/core/documents';
import { Refusal } from '../../../domain/core/errors';
import { DAY } from '../../../domain/core/time';
import {
  chargeStateSchema,
  checkPayment,
  orderNameSchema,
  startPayment,
  type ChargeState,
  type OrderName,
} from '../../../domain/payments/payment';
import { handle } from '../core/calls';
import type { Server } from '../core/server';
import type { Within } from '../core/steps';
import { amend, createOnce, parseDoc } from '../core/store';
import { forEachDoc } from '../core/walk';
import { nextTryAt } from './backOff';
import { oweWithin, recordReceipt } from './ledger';
import { gatewayOf, payableOf, type Bill } from './payable';
import { settleOrder } from './settling';

const STOP_ASKING_AFTER_MS = 30 * DAY;

const chargeSchema = orderNameSchema.extend({
  id: z.string(),
  attempt: z.int(),
  amount: z.int(),
  state: chargeStateSchema,
  createdAt: timeSchema,
});
type Charge = z.infer<typeof chargeSchema>;

async function takeMoney(within: Within, charge: Charge, amount: number): Promise<ChargeState> {
  const { id: chargeId, kind, orderId } = charge;
  const taken =
    amount === charge.amount &&
    (await payableOf(within.server, charge).receive(within, orderId, chargeId));
  const sum = { kind, orderId, chargeId, amount };
  recordReceipt(within, sum);
  if (taken) return 'paid';
  oweWithin(within, { ...sum, type: 'refund', occasion: `returned-${charge.attempt}` });
  return 'returned';
}

/** Asks the gateway about a charge, and acts on its word once. A provider's callback calls this too. */
export async function checkCharge(server: Server, chargeId: string): Promise<ChargeState> {
  const ref = server.db.collection('charges').doc(chargeId);
  const verdict = await gatewayOf(server).verify(chargeId);
  if (verdict.state === 'pending') return 'pending';
  const checked = await server.db.runTransaction(async transaction => {
    const charge = parseDoc(await transaction.get(ref), chargeSchema);
    if (charge.state !== 'pending') return charge;
    const state =
      verdict.state === 'paid'
        ? await takeMoney({ server, transaction }, charge, verdict.amount)
        : 'failed';
    transaction.update(ref, { state, checkAt: null });
    return { ...charge, state };
  });
  if (checked.state === 'returned') await settleOrder(server, checked.orderId);
  return checked.state;
}

/** Finds the payments of which neither the app nor a callback brought word. */
export function checkCharges(server: Server): Promise<void> {
  const now = server.now();
  return forEachDoc(
    server.db.collection('charges').where('checkAt', '<=', new Date(now)),
    async snapshot => {
      const { id, createdAt } = parseDoc(snapshot, chargeSchema);
      if ((await checkCharge(server, id)) !== 'pending') return;
      const checkAt = now - createdAt < STOP_ASKING_AFTER_MS ? nextTryAt(createdAt, now) : null;
      await amend(snapshot.ref, current =>
        current.get('state') === 'pending' ? { checkAt } : null,
      );
    },
  );
}

async function ownBill(server: Server, order: OrderName, uid: string): Promise<Bill> {
  const bill = await payableOf(server, order).bill(server, order.orderId);
  if (bill.payerId !== uid) throw new Refusal('notAllowed');
  return bill;
}

/** The order's latest charge, as the gateway now has it. */
async function latestCharge(
  server: Server,
  { kind, orderId }: OrderName,
): Promise<Charge | undefined> {
  const { docs } = await server.db.collection('charges').where('orderId', '==', orderId).get();
  const charges = docs
    .map(doc => parseDoc(doc, chargeSchema))
    .filter(charge => charge.kind === kind);
  const latest = maxBy(charges, charge => charge.attempt);
  return latest?.state === 'pending'
    ? { ...latest, state: await checkCharge(server, latest.id) }
    : latest;
}

export const chargeHandlers = [
  handle(startPayment, async (server, order, rider) => {
    const gateway = gatewayOf(server);
    const { amount, description, expiresAt } = await ownBill(server, order, rider.uid);
    const latest = await latestCharge(server, order);
    if (latest?.state === 'paid') return { ticket: null };
    const now = server.now();
    if (expiresAt === null || expiresAt <= now) throw new Refusal('movedOn');

    // An order has one open charge at a time, and it is on record before the gateway hears of it.
    const attempt = (latest?.attempt ?? 0) + (latest?.state === 'pending' ? 0 : 1);
    const key = `${order.kind}_${order.orderId}.${attempt}`;
    await createOnce(server.db.doc(`charges/${key}`), {
      ...order,
      attempt,
      amount,
      state: 'pending',
      checkAt: now,
      createdAt: now,
    });
    return gateway.charge({ key, amount, description, expiresAt });
  }),

  handle(checkPayment, async (server, order, rider) => {
    await ownBill(server, order, rider.uid);
    const latest = await latestCharge(server, order);
    if (!latest) throw new Refusal('notFound');
    return { state: latest.state };
  }),
];
