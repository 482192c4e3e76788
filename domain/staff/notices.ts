import type { NoticeTemplate } from '../inbox/template';

export const staffNotices = {
  staffGranted: {
    kind: 'account',
    zh: ['你已成为工作人员', '“我的”页面现在可以进入管理功能。'],
    en: ['You are now on the staff', 'The staff tools are under Me.'],
  },
  staffRevoked: {
    kind: 'account',
    zh: ['工作人员权限已收回', '原因：{{reason}}'],
    en: ['You are no longer on the staff', 'Reason: {{reason}}'],
  },
  accountSuspended: {
    kind: 'account',
    urgent: true,
    zh: ['你的账号已被停用', '原因：{{reason}}'],
    en: ['Your account is suspended', 'Reason: {{reason}}'],
  },
  accountReinstated: {
    kind: 'account',
    urgent: true,
    zh: ['你的账号已恢复', '现在可以正常使用发卡弯了。'],
    en: ['Your account is back', 'You can use all of Hairpin again.'],
  },
} satisfies Record<string, NoticeTemplate>;
