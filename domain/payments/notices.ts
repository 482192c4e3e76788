import type { NoticeTemplate } from '../inbox/template';

export const paymentNotices = {
  payoutAccountChanged: {
    kind: 'account',
    urgent: true,
    zh: ['收款账户已更改', '款项将打入 {{number}}。如果不是你本人操作，请立即改回并修改密码。'],
    en: [
      'Payout account changed',
      'Payouts now go to {{number}}. If this was not you, change it back and set a new password.',
    ],
  },
} satisfies Record<string, NoticeTemplate>;
