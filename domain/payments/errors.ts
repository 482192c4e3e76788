export type PaymentsError =
  'paymentsClosed' | 'payoutAccountNeeded' | 'payoutPending' | 'cardInvalid' | 'alipayInvalid';
