import { sum } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { MINUTE } from '../../domain/core/time';
import { maskedNumber } from '../../domain/payments/payoutAccount';
import type { Server } from '../../functions/src/core/server';
import { amend, createOnce, parseDoc, parseIfPresent } from '../../functions/src/core/store';
import { checkCharge } from '../../functions/src/payments/charges';
import type { PaymentGateway, Verdict } from '../../functions/src/payments/gateway';

/** Longer than an order waits, so a payment that hangs lands late. */
const HANG_MS = 20 * MINUTE;
const CALLBACKS = { succeed: 1, decline: 1, hang: 0, callBackTwice: 2 };
export type SandboxOutcome = keyof typeof CALLBACKS;

const chargeSchema = z.object({
  amount: z.int(),
  expiresAt: z.number(),
  declined: z.boolean(),
  landsAt: z.number().nullable(),
  refunds: z.array(z.object({ key: z.string(), amount: z.int() })),
});

type Host = Pick<Server, 'db' | 'now'>;

const chargeRef = ({ db }: Host, key: string): DocumentReference => db.doc(`sandboxCharges/${key}`);

function verdictOf(
  { amount, expiresAt, declined, landsAt }: z.infer<typeof chargeSchema>,
  now: number,
): Verdict {
  if (landsAt !== null) return landsAt <= now ? { state: 'paid', amount } : { state: 'pending' };
  return { state: declined || expiresAt <= now ? 'failed' : 'pending' };
}

/** A provider that moves no money. Its books are in Firestore, where every dev process sees them. */
export function sandboxGateway(host: Host): PaymentGateway {
  return {
    async charge({ key, amount, expiresAt }) {
      await createOnce(chargeRef(host, key), {
        amount,
        expiresAt,
        declined: false,
        landsAt: null,
        refunds: [],
      });
      return { ticket: key };
    },
    async verify(key) {
      const charge = parseIfPresent(await chargeRef(host, key).get(), chargeSchema);
      return charge ? verdictOf(charge, host.now()) : { state: 'pending' };
    },
    async refund({ key, chargeKey, amount }) {
      await amend(chargeRef(host, chargeKey), current => {
        const charge = parseDoc(current, chargeSchema);
        if (charge.refunds.some(refund => refund.key === key)) return null;
        const refunds = [...charge.refunds, { key, amount }];
        if (
          verdictOf(charge, host.now()).state !== 'paid' ||
          sum(refunds.map(refund => refund.amount)) > charge.amount
        )
          throw new Error(`${chargeKey} has less than ${amount} to refund`);
        return { refunds };
      });
    },
    async payOut({ key, amount, to }) {
      await createOnce(host.db.doc(`sandboxPayouts/${key}`), {
        amount,
        to: 'payerOf' in to ? to.payerOf : maskedNumber(to),
      });
    },
  };
}

/** The payer's answer to a charge. Only the first one counts. */
export async function answerCharge(
  host: Host,
  ticket: string,
  outcome: SandboxOutcome,
): Promise<void> {
  await amend(chargeRef(host, ticket), current => {
    const charge = parseDoc(current, chargeSchema);
    if (charge.landsAt !== null || verdictOf(charge, host.now()).state === 'failed') return null;
    return outcome === 'decline'
      ? { declined: true }
      : { landsAt: host.now() + (outcome === 'hang' ? HANG_MS : 0) };
  });
}

/** Answers a charge, and calls the server back as a provider would. */
export async function payInSandbox(
  server: Server,
  ticket: string,
  outcome: SandboxOutcome,
): Promise<void> {
  await answerCharge(server, ticket, outcome);
  for (let sent = 0; sent < CALLBACKS[outcome]; sent++) await checkCharge(server, ticket);
}
