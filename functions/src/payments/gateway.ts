import type { PayoutAccount } from '../../../domain/payments/payoutAccount';

/** `failed` is final: that charge can never be paid. A charge that the provider does not know is `pending`. */
export type Verdict = { state: 'pending' | 'failed' } | { state: 'paid'; amount: number };

/**
 * A payment provider. Amounts are whole yuan. A call that repeats a key moves no more money, and
 * one that is refused or gets no answer rejects.
 */
export interface PaymentGateway {
  /** Opens a charge, and gives what the app's payment sheet needs to collect it. */
  charge(request: {
    key: string;
    amount: number;
    description: string;
    expiresAt: number;
  }): Promise<{ ticket: string }>;
  verify(key: string): Promise<Verdict>;
  /** Returns some or all of a paid charge, and never more than is left of it. */
  refund(request: { key: string; chargeKey: string; amount: number }): Promise<void>;
  /** Pays out of Hairpin's balance, to an account or to whoever paid a charge. */
  payOut(request: {
    key: string;
    amount: number;
    to: PayoutAccount | { payerOf: string };
  }): Promise<void>;
}
