import { Refusal } from '../../../domain/core/errors';
import type { OrderName } from '../../../domain/payments/payment';
import type { Server } from '../core/server';
import type { Within } from '../core/steps';
import type { PaymentGateway } from './gateway';

export interface Bill {
  payerId: string | null;
  amount: number;
  description: string;
  /** Null once the order no longer waits for payment. */
  expiresAt: number | null;
}

/** A kind of order that takes money. Its area lists it under `payables`. */
export interface Payable {
  kind: OrderName['kind'];
  bill(server: Server, orderId: string): Promise<Bill>;
  /** Marks the order paid, or says false if it cannot take the money, which is then refunded. */
  receive(within: Within, orderId: string, chargeId: string): Promise<boolean>;
}

export function payableOf(server: Server, { kind }: OrderName): Payable {
  const payable = server.areas
    .flatMap(area => area.payables ?? [])
    .find(other => other.kind === kind);
  if (!payable) throw new Error(`No area takes payments of kind ${kind}`);
  return payable;
}

/** Refuses while no provider is handed in. Call it before holding anything for a buyer. */
export function gatewayOf(server: Server): PaymentGateway {
  if (!server.gateway) throw new Refusal('paymentsClosed');
  return server.gateway;
}
