export const safety = {
  menu: 'Report or block',
  report: {
    post: 'Report this post',
    comment: 'Report this comment',
    review: 'Report this review',
    listing: 'Report this listing',
    message: 'Report this message',
    rider: 'Report this rider',
  },
  kinds: {
    post: 'Post',
    comment: 'Comment',
    review: 'Review',
    listing: 'Listing',
    message: 'Message',
    rider: 'Rider',
  },
  reason: 'What is wrong?',
  reasons: {
    spam: 'Spam',
    fraud: 'Scam or false',
    abuse: 'Abuse',
    danger: 'Dangerous riding',
    unlawful: 'Illegal or obscene',
    other: 'Something else',
  },
  note: 'Details',
  noteHint: 'Needed only for “Something else”.',
  anonymous: 'Staff look at every report. The rider is not told who sent it.',
  messageShown: 'Staff see only this one message. The rider is not told who reported it.',
  send: 'Send report',
  reported: 'Thank you. Staff will look at it',
  hidden:
    'Several riders reported this post ({{reasons}}). It is hidden from others until staff decide.',
  block: 'Block',
  blockRider: 'Block this rider',
  blockQuestion: 'Block this rider?',
  blockText:
    'You stop seeing what they write, and they cannot message you or join your rides. Undo it in Settings.',
  blocked: 'You have blocked this rider.',
  unblock: 'Unblock',
  list: {
    title: 'Blocked riders',
    none: 'You have blocked nobody',
    noneHint: 'To report or block, tap the three dots beside what a rider wrote.',
  },
  status: {
    open: 'Waiting',
    actioned: 'Removed',
    dismissed: 'Dismissed',
  },
  queue: {
    tab: 'Reports',
    reports: '{{count}} reports',
    reports_one: '{{count}} report',
    open: 'Open',
    hidden: 'The post is hidden. Dismissing brings it back.',
    riderHint: 'Reported under the name “{{name}}”. Removing resets the name and photo.',
    dismiss: 'Dismiss',
    suspend: 'Remove and suspend',
    removeHint: 'It is taken down, and its author sees your reason.',
    suspendHint: 'It is taken down and the account is suspended. Its author sees your reason.',
  },
  audit: {
    dismissed: 'Dismissed a report',
    removed: 'Removed reported content',
  },
};

export const safetyErrors = {
  tooManyBlocked: 'You can block {{max}} riders. Unblock some in Settings first.',
  reportDecided: 'You reported this post before, and staff have decided.',
  listingInEscrow:
    'Money is held for this bike, so it can be removed only once its order ends. To suspend the seller now, use People.',
};
