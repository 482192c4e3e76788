import { BAD_PHOTO_LISTS, EVERYONE, NOW, OWNER, THEN, VERIFIED_OWNER, type Row } from '../matrix';

const PUBLIC = { get: EVERYONE, list: EVERYONE };
const dated = (fields, key = 'createdAt') => ({
  stored: { ...fields, [key]: THEN },
  created: { ...fields, [key]: NOW },
});

const given = {
  'circles/c1': { kind: 'region', archived: false },
  'circles/club': { kind: 'group', archived: false },
  'circles/closed': { kind: 'region', archived: true },
  'posts/shown': { hidden: false },
  'posts/second': { hidden: false },
  'posts/hidden': { hidden: true },
  'threads/t1': { memberIds: ['owner', 'other'], unreadIds: [] },
  'threads/t2': { memberIds: ['stranger', 'other'], unreadIds: [] },
};

const post = {
  circleId: 'c1',
  userId: 'owner',
  text: 'Hello',
  photoUrls: ['public/owner/a'],
  likeCount: 0,
  commentCount: 0,
  hidden: false,
};
const postRow: Row = {
  path: 'posts/p1',
  given,
  ...dated(post),
  change: { text: '山'.repeat(2000), photoUrls: Array(9).fill('public/owner/a') },
  where: [['hidden', '==', false]],
  allow: { ...PUBLIC, create: VERIFIED_OWNER, update: OWNER, delete: OWNER },
};

function reportRow(targetType, status, threadId = ''): Row {
  const report = {
    targetType,
    targetId: 'x1',
    threadId,
    reporterId: 'owner',
    verified: true,
    reason: 'spam',
    note: '',
    status: 'open',
  };
  const { created } = dated(report);
  return {
    path: `reports/${targetType}_${threadId}_x1_owner`,
    when: status,
    given,
    stored: { ...report, status, createdAt: THEN },
    created,
    change: created,
    allow: {
      get: OWNER,
      create: VERIFIED_OWNER,
      update: status !== 'open' && targetType !== 'post' ? VERIFIED_OWNER : [],
    },
    invalid: [
      { reporterId: 'other' },
      { targetId: 'x2' },
      { threadId: 't2' },
      { reason: 'dull' },
      { note: 'x'.repeat(301) },
      { status: 'actioned' },
      { createdAt: THEN },
    ],
  };
}

function messageRow(when, blocks, group, create): Row {
  const members = [...OWNER, 'other'] as const;
  return {
    path: 'threads/t1/messages/m1',
    when,
    given: { 'threads/t1': { ...given['threads/t1'], group }, 'blocks/other': { userIds: blocks } },
    ...dated({ threadId: 't1', userId: 'owner', clientId: 'c1', text: 'Hello' }, 'sentAt'),
    allow: { get: members, list: members, create },
  };
}

export const communityRows: Row[] = [
  {
    path: 'circles/own',
    stored: { kind: 'group', founderId: 'owner', memberCount: 1 },
    allow: PUBLIC,
  },
  {
    path: 'rideEvents/r1',
    stored: { organiserId: 'owner', joinedIds: ['owner'], status: 'open' },
    allow: PUBLIC,
  },
  {
    path: 'reportCases/k1',
    stored: { authorId: 'owner', status: 'open' },
    allow: { get: ['staff'], list: ['staff'] },
  },
  {
    path: 'memberships/c1_owner',
    given,
    ...dated({ circleId: 'c1', userId: 'owner' }),
    allow: { ...PUBLIC, create: OWNER, delete: OWNER },
    invalid: [{ circleId: 'club' }, { userId: 'other' }, { createdAt: THEN }],
  },
  {
    path: 'memberships/closed_owner',
    given,
    ...dated({ circleId: 'closed', userId: 'owner' }),
    allow: { ...PUBLIC, delete: OWNER },
  },
  {
    ...postRow,
    invalid: [
      { text: ' ' },
      { text: 'x'.repeat(2001) },
      { likeCount: 1 },
      { commentCount: 1 },
      { hidden: true },
      { userId: 'other' },
      ...['club', 'closed', 'missing'].map(circleId => ({ circleId })),
      ...[...BAD_PHOTO_LISTS, Array(10).fill('public/owner/a')].map(photoUrls => ({ photoUrls })),
    ],
  },
  {
    ...postRow,
    when: 'in a group of its author’s',
    given: { ...given, 'memberships/club_owner': {} },
    ...dated({ ...post, circleId: 'club' }),
  },
  {
    ...postRow,
    when: 'hidden',
    stored: { ...postRow.stored, hidden: true },
    where: [['userId', '==', 'owner']],
    allow: {
      get: [...OWNER, 'staff'],
      list: [...OWNER, 'staff'],
      create: VERIFIED_OWNER,
      delete: OWNER,
    },
  },
  {
    path: 'comments/k1',
    given,
    ...dated({ postId: 'shown', userId: 'owner', text: 'Nice' }),
    change: { text: '山'.repeat(500) },
    allow: postRow.allow,
    invalid: [
      { text: ' ' },
      { text: 'x'.repeat(501) },
      { postId: 'hidden' },
      { postId: 'missing' },
      { userId: 'other' },
    ],
  },
  ...['shown', 'hidden'].map((postId): Row => ({
    path: `likes/${postId}_owner`,
    given,
    ...dated({ postId, userId: 'owner' }),
    where: [['userId', '==', 'owner']],
    allow: { get: OWNER, list: OWNER, create: postId === 'shown' ? OWNER : [], delete: OWNER },
    invalid: [{ postId: 'second' }, { userId: 'other' }, { createdAt: THEN }],
  })),
  {
    path: 'blocks/owner',
    stored: { userIds: ['other'] },
    allow: { get: OWNER, create: OWNER, update: OWNER },
    invalid: [{ userIds: ['owner'] }, { userIds: 'other' }, { userIds: Array(501).fill('other') }],
  },
  reportRow('post', 'open'),
  reportRow('post', 'dismissed'),
  reportRow('rider', 'dismissed'),
  reportRow('message', 'open', 't1'),
  { ...reportRow('message', 'open', 't2'), allow: { get: OWNER } },
  {
    ...reportRow('review', 'open'),
    when: 'by an unverified rider',
    created: { ...reportRow('review', 'open').created, verified: false },
    allow: { get: OWNER, create: ['unverified'] },
  },
  messageRow('to someone who blocked its writer', ['owner'], false, []),
  messageRow('to someone who blocked another', ['stranger'], false, OWNER),
  messageRow('in a group with someone who blocked its writer', ['owner'], true, OWNER),
];
