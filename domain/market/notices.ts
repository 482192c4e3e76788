import type { NoticeTemplate } from '../inbox/template';

export const marketNotices = {
  listingApproved: {
    kind: 'trades',
    zh: ['车源已上架', '你的 {{title}} 已通过审核，买家现在可以看到了。'],
    en: ['Your listing is live', 'Your {{title}} passed review, and buyers can now see it.'],
  },
  listingRejected: {
    kind: 'trades',
    zh: ['车源未通过审核', '{{title}}：{{reason}}'],
    en: ['Your listing needs changes', '{{title}}: {{reason}}'],
  },
  priceCut: {
    kind: 'watching',
    zh: ['收藏的车降价了', '{{title}} 从 {{from}} 降到了 {{price}}。'],
    en: ['A favourite got cheaper', 'The {{title}} went from {{from}} to {{price}}.'],
  },
  searchMatched: {
    kind: 'watching',
    zh: ['有符合订阅的新车源', '{{title}}，售价 {{price}}。'],
    en: ['A new match for your search', '{{title}}, at {{price}}.'],
  },
  escrowPaid: {
    kind: 'trades',
    urgent: true,
    zh: ['买家已付款', '{{title}} 的车款 {{amount}} 已由平台担保，请在 7 天内交车。'],
    en: [
      'Your bike is paid for',
      'Hairpin holds {{amount}} for your {{title}}. Hand it over within 7 days.',
    ],
  },
  escrowExpired: {
    kind: 'trades',
    zh: ['订单已超时', '{{title}} 的订单未在 15 分钟内付款，已自动取消。'],
    en: [
      'Your hold ran out',
      'The {{title}} was not paid for within 15 minutes, so the order is cancelled.',
    ],
  },
  escrowPaidLate: {
    kind: 'trades',
    urgent: true,
    zh: ['付款将原路退回', '{{title}} 的订单关闭后才收到你的 {{amount}}，将全额退回。'],
    en: [
      'Your payment is being returned',
      'Your {{amount}} for the {{title}} arrived after the order had closed. All of it goes back to you.',
    ],
  },
  escrowCancelled: {
    kind: 'trades',
    urgent: true,
    zh: ['交易已取消', '{{title}} 的交易在交车前取消，{{amount}} 将全额退给买家。'],
    en: [
      'The trade is cancelled',
      'The {{title}} was not handed over, so {{amount}} goes back to the buyer.',
    ],
  },
  escrowHandedOver: {
    kind: 'trades',
    urgent: true,
    zh: [
      '卖家已交车或发运',
      '请按清单查验 {{title}}。7 天后 {{amount}} 将自动打给卖家；没收到车或车况不符，请在此之前申请平台介入。',
    ],
    en: [
      'The seller has shipped or handed over',
      'Inspect the {{title}} with the checklist. {{amount}} goes to the seller in 7 days, so open a dispute before then if it is missing or not as described.',
    ],
  },
  escrowReminder: {
    kind: 'trades',
    urgent: true,
    zh: ['2 天后自动放款', '{{title}} 的 {{amount}} 即将打给卖家。如有问题，请现在申请平台介入。'],
    en: [
      'Two days left to inspect',
      '{{amount}} for the {{title}} is about to go to the seller. If something is wrong, open a dispute now.',
    ],
  },
  escrowReleased: {
    kind: 'trades',
    urgent: true,
    zh: ['交易完成', '{{title}} 的车款 {{amount}} 将打入卖家的收款账户。'],
    en: ['The trade is complete', '{{amount}} for the {{title}} is released to the seller.'],
  },
  escrowDisputed: {
    kind: 'trades',
    urgent: true,
    zh: ['对方申请了平台介入', '{{title}} 的 {{amount}} 已冻结，请提交你的说明和照片。'],
    en: [
      'A dispute was opened',
      '{{amount}} for the {{title}} is frozen. Give your side, with photos.',
    ],
  },
  disputeReleased: {
    kind: 'trades',
    urgent: true,
    zh: ['平台裁定：放款给卖家', '{{title}}，{{amount}}。理由：{{reason}}'],
    en: ['Dispute decided: the seller is paid', '{{title}}, {{amount}}. Reason: {{reason}}'],
  },
  disputeRefunded: {
    kind: 'trades',
    urgent: true,
    zh: ['平台裁定：退款给买家', '{{title}}，{{amount}}。理由：{{reason}}'],
    en: ['Dispute decided: the buyer is refunded', '{{title}}, {{amount}}. Reason: {{reason}}'],
  },
} satisfies Record<string, NoticeTemplate>;
