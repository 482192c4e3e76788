import { NOW, OWNER, THEN, type Row } from '../matrix';

const thread = { memberIds: ['owner', 'other'], unreadIds: ['owner'] };
const message = { threadId: 't1', userId: 'owner', clientId: 'c1', text: '山'.repeat(1000) };
const MEMBERS = [...OWNER, 'other'] as const;
const written = {
  path: 'threads/t1/messages/m1',
  stored: { ...message, sentAt: THEN },
  created: { ...message, sentAt: NOW },
};

export const chatRows: Row[] = [
  ...Object.keys(thread).map((field): Row => ({
    path: 'threads/t1',
    when: `by ${field}`,
    stored: thread,
    where: [[field, 'array-contains', 'owner']],
    allow: { get: MEMBERS, list: OWNER },
  })),
  {
    ...written,
    given: { 'threads/t1': thread },
    allow: { get: MEMBERS, list: MEMBERS, create: OWNER },
    invalid: [
      { userId: 'other' },
      { threadId: 't2' },
      { text: ' ' },
      { text: 'x'.repeat(1001) },
      { clientId: 1 },
      { sentAt: THEN },
    ],
  },
  {
    ...written,
    when: 'after its writer left',
    given: { 'threads/t1': { memberIds: ['other'], unreadIds: [] } },
    allow: { get: ['other'], list: ['other'] },
  },
];
