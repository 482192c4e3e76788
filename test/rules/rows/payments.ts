import { OWNER, serverOnly, type Row } from '../matrix';

export const paymentsRows: Row[] = [
  {
    path: 'payoutAccounts/owner',
    stored: { method: 'bank', holder: 'A B', number: '6200000000000005' },
    allow: { get: OWNER },
  },
  ...serverOnly('charges', 'ledger', 'debts', 'keptPayoutAccounts'),
];
