import type { PaymentsRoutes } from '../../../src/types/routes/payments';
import type { Visits } from './visit';

export const paymentsVisits: Visits<PaymentsRoutes> = {
  PayoutAccount: { path: '/me/payout', as: 'seller' },
};
