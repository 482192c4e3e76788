export const payments = {
  pay: 'Pay {{amount}}',
  states: {
    pending:
      'No payment has arrived yet. If you paid, this updates by itself, and money that comes too late is returned.',
    failed: 'The payment was declined and nothing was taken. You can try again.',
    returned: 'That payment could not be used for this order, so it goes back to you.',
  },
  payout: {
    title: 'Payout account',
    current: 'You are paid to',
    none: 'No payout account yet',
    needed: 'You need one before you sell.',
    method: 'Pay me by',
    methods: {
      bank: 'Bank card',
      alipay: 'Alipay',
    },
    holder: 'Account holder',
    holderHint: 'Exactly as the account has it.',
    numbers: {
      bank: 'Card number',
      alipay: 'Alipay mobile or e-mail',
    },
    private: 'Only you can see this. It is used for nothing but paying you.',
  },
};

export const paymentsErrors = {
  paymentsClosed: 'Online payment is not open yet, so no order can be placed.',
  payoutAccountNeeded: 'Add a payout account first.',
  payoutPending:
    'A payout of {{amount}} has yet to reach you. Check your payout account, and try again once it arrives.',
  cardInvalid: 'That card number is not right. Check its 16 to 19 digits.',
  alipayInvalid: 'Enter the mobile number or e-mail of your Alipay account.',
};
