import type { Area } from '../core/server';
import { chargeHandlers, checkCharges } from './charges';
import { checkPaidOut, erasePayoutAccount, savePayoutAccountHandler } from './payoutAccounts';
import { settleDebts } from './settling';

/** It erases after the areas that take payments, which may still need the payout account. */
export const paymentsArea: Area = {
  handlers: [...chargeHandlers, savePayoutAccountHandler],
  jobs: [
    { name: 'checkCharges', every: 'minute', run: checkCharges },
    { name: 'settleDebts', every: 'minute', run: settleDebts },
  ],
  checkErasable: checkPaidOut,
  erase: erasePayoutAccount,
};
