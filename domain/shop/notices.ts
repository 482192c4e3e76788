import type { NoticeTemplate } from '../inbox/template';

export const shopNotices = {
  gearPaid: {
    kind: 'gear',
    zh: ['付款成功', '{{title}} 已付款 {{amount}}，我们会尽快发货。'],
    en: ['Payment received', 'You paid {{amount}} for {{title}}. It ships soon.'],
  },
  gearExpired: {
    kind: 'gear',
    zh: ['装备订单已超时', '{{title}} 未在 15 分钟内付款，订单已自动取消。'],
    en: ['Your gear order expired', '{{title}} was not paid for within 15 minutes.'],
  },
  gearRefunded: {
    kind: 'gear',
    urgent: true,
    zh: ['付款将原路退回', '{{title}} 的订单关闭后才收到你的 {{amount}}，将全额退回。'],
    en: [
      'Your payment is being returned',
      'Your {{amount}} for {{title}} arrived after the order had closed.',
    ],
  },
  gearCancelled: {
    kind: 'gear',
    urgent: true,
    zh: ['装备订单已取消', '{{title}} 的 {{amount}} 将原路退回。{{reason}}'],
    en: ['Your gear order is cancelled', '{{amount}} for {{title}} goes back to you. {{reason}}'],
  },
  gearShipped: {
    kind: 'gear',
    zh: ['装备已发货', '{{title}} 已发出：{{shipment}}'],
    en: ['Your gear has shipped', '{{title}} is on its way: {{shipment}}'],
  },
  gearDelivered: {
    kind: 'gear',
    urgent: true,
    zh: ['装备已签收', '{{title}} 已签收，7 天内可无理由退货。'],
    en: ['Your gear was delivered', 'You have 7 days to return {{title}}, with no reason needed.'],
  },
  returnRefunded: {
    kind: 'gear',
    zh: ['退货已退款', '已收到你从订单“{{title}}”退回的商品，货款将原路退回。'],
    en: [
      'Your return is refunded',
      'We received what you sent back from your order of {{title}}. The money goes back the way you paid.',
    ],
  },
  returnRefused: {
    kind: 'gear',
    urgent: true,
    zh: ['退货未通过', '{{title}}：{{reason}}'],
    en: ['Your return was refused', '{{title}}: {{reason}}'],
  },
  claimConfirmed: {
    kind: 'gear',
    urgent: true,
    zh: ['假一赔三已确认', '很抱歉，{{title}} 确认为假货。连同已退的货款，共赔付 {{amount}}。'],
    en: [
      'Your claim is confirmed',
      'We are sorry: {{title}} is counterfeit. You get {{amount}} in all, counting any refund already made.',
    ],
  },
  claimRejected: {
    kind: 'gear',
    urgent: true,
    zh: ['假货索赔未通过', '{{title}}：{{reason}}'],
    en: ['Your claim was rejected', '{{title}}: {{reason}}'],
  },
} satisfies Record<string, NoticeTemplate>;
