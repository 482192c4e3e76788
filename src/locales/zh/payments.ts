export const payments = {
  pay: '支付 {{amount}}',
  states: {
    pending: '还没有收到付款。如果你已支付，到账后会自动更新；超时到账的款项会原路退回。',
    failed: '支付未成功，没有扣款。可以再试一次。',
    returned: '这笔付款未能用于本订单，将原路退回。',
  },
  payout: {
    title: '收款账户',
    current: '当前收款账户',
    none: '还没有收款账户',
    needed: '卖车前需要先添加。',
    method: '收款方式',
    methods: {
      bank: '银行卡',
      alipay: '支付宝',
    },
    holder: '户名',
    holderHint: '须与账户的实名一致。',
    numbers: {
      bank: '银行卡号',
      alipay: '支付宝手机号或邮箱',
    },
    private: '只有你本人能看到，仅用于向你打款。',
  },
};

export const paymentsErrors = {
  paymentsClosed: '在线支付暂未开通，现在还不能下单。',
  payoutAccountNeeded: '请先添加收款账户。',
  payoutPending: '还有一笔 {{amount}} 的款项尚未打给你。请核对收款账户，到账后再注销。',
  cardInvalid: '卡号有误，请核对这 16 至 19 位数字。',
  alipayInvalid: '请填写支付宝绑定的手机号或邮箱。',
};
