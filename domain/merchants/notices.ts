import type { NoticeTemplate } from '../inbox/template';

export const merchantNotices = {
  merchantApproved: {
    kind: 'account',
    urgent: true,
    zh: ['入驻申请已通过', '“{{title}}”已上线，可在“我的”里管理店铺。'],
    en: ['Your business is approved', '{{title}} is now in the directory. Manage it from Me.'],
  },
  merchantRejected: {
    kind: 'account',
    zh: ['入驻申请未通过', '{{title}}：{{reason}}'],
    en: ['Your application needs changes', '{{title}}: {{reason}}'],
  },
  enquiryReceived: {
    kind: 'bookings',
    urgent: true,
    zh: ['有新的询价', '有车友想了解 {{title}} 的价格。'],
    en: ['A new price enquiry', 'A rider would like a price for the {{title}}.'],
  },
  enquiryQuoted: {
    kind: 'bookings',
    zh: ['收到新报价', '{{merchant}} 给出了 {{title}} 的报价。'],
    en: ['You have a new quote', '{{merchant}} has quoted for the {{title}}.'],
  },
  enquiryDeclined: {
    kind: 'bookings',
    zh: ['经销商无法报价', '{{merchant}}（{{title}}）：{{reason}}'],
    en: ['A dealer cannot quote', '{{merchant}}, on the {{title}}: {{reason}}'],
  },
  enquiryClosed: {
    kind: 'bookings',
    zh: ['询价已结束', '发给 {{merchant}} 的 {{title}} 询价已结束。'],
    en: ['An enquiry is closed', 'The enquiry to {{merchant}} about the {{title}} is closed.'],
  },
  bookingRequested: {
    kind: 'bookings',
    urgent: true,
    zh: ['有新的预约', '有车友预约了“{{title}}”，请在开始前答复。'],
    en: ['A new booking request', '{{title}}: answer before it is due to start.'],
  },
  towRequested: {
    kind: 'bookings',
    urgent: true,
    zh: ['有车友需要拖车', '车友正在路边等候，请在 30 分钟内答复。'],
    en: ['A rider needs a tow', 'They are waiting by the road. Answer within 30 minutes.'],
  },
  bookingConfirmed: {
    kind: 'bookings',
    urgent: true,
    zh: ['预约已确认', '{{merchant}} 已确认你的“{{title}}”。'],
    en: ['Your booking is confirmed', '{{merchant}} has accepted: {{title}}.'],
  },
  bookingDeclined: {
    kind: 'bookings',
    urgent: true,
    zh: ['商家无法接待', '{{merchant}}（{{title}}）：{{reason}}'],
    en: ['Your booking cannot go ahead', '{{merchant}}, on {{title}}: {{reason}}'],
  },
  bookingCancelled: {
    kind: 'bookings',
    urgent: true,
    zh: ['预约已取消', '{{merchant}} 的“{{title}}”预约已取消。'],
    en: ['A booking is cancelled', '{{title}} at {{merchant}} is cancelled.'],
  },
  bookingLapsed: {
    kind: 'bookings',
    urgent: true,
    zh: ['预约已失效', '{{merchant}} 未及时答复，“{{title}}”预约已失效。'],
    en: ['A request has lapsed', '{{merchant}} did not answer in time: {{title}}.'],
  },
  bookingDone: {
    kind: 'bookings',
    zh: ['预约已完成', '你在 {{merchant}} 的“{{title}}”已完成。'],
    en: ['Your booking is done', '{{title}} at {{merchant}} is done.'],
  },
} satisfies Record<string, NoticeTemplate>;
