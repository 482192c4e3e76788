import { PayoutAccountScreen } from '../../screens/payments/PayoutAccountScreen';
import type { PaymentsRoutes } from '../../types/routes/payments';
import type { RouteTable } from '../routeTable';

export const paymentsRoutes: RouteTable<PaymentsRoutes> = {
  PayoutAccount: { screen: PayoutAccountScreen, path: 'me/payout', access: 'verified' },
};
