import type { NoticeTemplate } from '../inbox/template';

export const accountNotices = {
  welcome: {
    kind: 'account',
    zh: ['欢迎来到发卡弯', '把你的车加进车库，再写下第一条车主点评。'],
    en: [
      'Welcome to Hairpin',
      'Add your bike to your garage, then tell other riders what it is like.',
    ],
  },
  passkeyAdded: {
    kind: 'account',
    urgent: true,
    zh: ['已添加通行密钥', '“{{label}}”现在可以登录你的账号。如果不是你本人操作，请立即移除。'],
    en: [
      'Passkey added',
      '“{{label}}” can now sign in to your account. If this was not you, remove it now.',
    ],
  },
  passwordChanged: {
    kind: 'account',
    zh: ['密码已更改', '其他设备上的登录已退出。'],
    en: ['Password changed', 'Your other devices have been signed out.'],
  },
  passwordCleared: {
    kind: 'account',
    zh: ['原密码已失效', '该密码是在邮箱验证之前设置的。如需用密码登录，请重新设置。'],
    en: [
      'Your old password no longer works',
      'It was set before your e-mail was verified. Set a new one if you want to use a password.',
    ],
  },
} satisfies Record<string, NoticeTemplate>;
