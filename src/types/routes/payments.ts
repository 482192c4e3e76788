export type PaymentsRoutes = {
  PayoutAccount: undefined;
};
