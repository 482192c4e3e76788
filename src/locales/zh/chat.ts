export const chat = {
  title: '消息',
  message: '输入消息',
  send: '发送',
  sending: '发送中…',
  notSent: '未能发送',
  earlier: '更早的消息',
  blank: '还没有消息',
  blankHint: '打个招呼吧。',
  tradeHint: '问问车况、手续和看车时间。沟通和付款请都在发卡弯内完成。',
  empty: '还没有对话',
  emptyHint: '你和其他车友的聊天会出现在这里。',
  partnerLeft: '对方已注销账号。',
  cautions: {
    deposit: '当心：不要私下支付定金或转账。只有担保交易的款项受平台保护。',
    weChat: '当心：骗子常要求转到微信沟通。在站外付出的钱，平台无法追回。',
  },
};
