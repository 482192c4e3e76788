import {
  checkPayment,
  startPayment,
  type ChargeState,
  type OrderName,
} from '../../../domain/payments/payment';
import {
  payoutAccountSchema,
  savePayoutAccount,
  type PayoutAccount,
} from '../../../domain/payments/payoutAccount';
import { call } from '../firebase/call';
import { readIfPresent } from '../firebase/read';

export async function openCharge(order: OrderName): Promise<string | null> {
  return (await call(startPayment, order)).ticket;
}

export async function askAfterCharge(order: OrderName): Promise<ChargeState> {
  return (await call(checkPayment, order)).state;
}

export function readPayoutAccount(uid: string): Promise<PayoutAccount | null> {
  return readIfPresent(`payoutAccounts/${uid}`, payoutAccountSchema);
}

export function sendPayoutAccount(account: PayoutAccount): Promise<void> {
  return call(savePayoutAccount, account);
}
