import type { NoticeTemplate } from '../inbox/template';

export const communityNotices = {
  postCommented: {
    kind: 'comments',
    zh: ['你的帖子有新评论', '“{{title}}”'],
    en: ['New comment on your post', '“{{title}}”'],
  },
  postHidden: {
    kind: 'account',
    zh: ['你的帖子暂时被隐藏', '“{{title}}”被多位车友举报，等待平台审核。'],
    en: [
      'Your post is hidden for now',
      'Several riders reported “{{title}}”. Staff will look at it.',
    ],
  },
  postRestored: {
    kind: 'account',
    zh: ['你的帖子已恢复显示', '经审核，“{{title}}”没有违规。'],
    en: ['Your post is back', 'Staff found nothing wrong with “{{title}}”.'],
  },
  contentRemoved: {
    kind: 'account',
    zh: ['你发布的内容已被移除', '{{title}}：{{reason}}'],
    en: ['Staff removed something of yours', '{{title}}: {{reason}}'],
  },
  rideMoved: {
    kind: 'groupRides',
    urgent: true,
    zh: ['约骑的时间或地点有变', '“{{title}}”改为 {{when}} 在{{place}}集合。'],
    en: ['A ride has a new time or place', '“{{title}}” now meets at {{place}}, {{when}}.'],
  },
  rideEdited: {
    kind: 'groupRides',
    zh: ['约骑信息有更新', '发起人修改了“{{title}}”，集合时间和地点不变。'],
    en: [
      'A ride was updated',
      'The organiser changed “{{title}}”. Its time and place stay the same.',
    ],
  },
  rideCancelled: {
    kind: 'groupRides',
    urgent: true,
    zh: ['约骑已取消', '“{{title}}”：{{reason}}'],
    en: ['A ride is cancelled', '“{{title}}”: {{reason}}'],
  },
  rideAbandoned: {
    kind: 'groupRides',
    urgent: true,
    zh: ['约骑已取消', '“{{title}}”的发起人已无法带队。'],
    en: ['A ride is cancelled', 'The organiser of “{{title}}” can no longer lead it.'],
  },
  removedFromRide: {
    kind: 'groupRides',
    urgent: true,
    zh: ['你已被移出约骑', '发起人取消了你在“{{title}}”的名额。'],
    en: ['You were taken off a ride', 'The organiser removed you from “{{title}}”.'],
  },
} satisfies Record<string, NoticeTemplate>;
