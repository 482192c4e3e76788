import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { HOUR } from '../core/time';

/** The kinds of order that can be paid for. Each has a `Payable` on the server. */
const PAYABLE_KINDS = ['escrow', 'gear'] as const;

export const orderNameSchema = z.object({ kind: z.enum(PAYABLE_KINDS), orderId: idSchema });
export type OrderName = z.infer<typeof orderNameSchema>;

/** A `returned` charge was paid, but its order could not take the money, so it is refunded. */
export const chargeStateSchema = z.enum(['pending', 'paid', 'failed', 'returned']);
export type ChargeState = z.infer<typeof chargeStateSchema>;

/** Gives the ticket that opens the payment sheet, or null if the order is already paid. */
export const startPayment = contract({
  name: 'payments.start',
  access: 'rider',
  input: orderNameSchema,
  result: z.object({ ticket: z.string().nullable() }),
  limit: { max: 30, perMs: HOUR },
});

/** Has the server ask the gateway what became of the order's latest charge. */
export const checkPayment = contract({
  name: 'payments.check',
  access: 'rider',
  input: orderNameSchema,
  result: z.object({ state: chargeStateSchema }),
  limit: { max: 120, perMs: HOUR },
});
