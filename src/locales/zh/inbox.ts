export const inbox = {
  title: '通知',
  unread: '未读',
  empty: '还没有通知',
  permission: '系统通知权限',
  mutedHint: '关闭后不再弹出提醒，也不发邮件或短信，通知列表里仍可查看。',
  kinds: {
    account: '账号与安全',
    trades: '车源与交易',
    gear: '装备订单',
    bookings: '询价与预约',
    watching: '降价与订阅',
    comments: '帖子评论',
    groupRides: '约骑提醒',
    messages: '聊天消息',
  },
};
