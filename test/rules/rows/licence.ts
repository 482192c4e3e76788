import { EVERYONE, OWNER, serverOnly, THEN, type Row } from '../matrix';

const STAFF_READ = { get: ['staff'], list: ['staff'] } as const;

export const licenceRows: Row[] = [
  { path: 'questions/q1', stored: { answerIndex: 0, archived: false }, allow: STAFF_READ },
  { path: 'questionBank/manifest', stored: { partIds: [] }, allow: { get: EVERYONE } },
  { path: 'questionBankParts/p1', stored: { text: '{}' }, allow: { get: EVERYONE } },
  ...serverOnly('answerKeys'),
  ...['tips', 'lessons'].flatMap((name): Row[] => [
    {
      path: `${name}/one`,
      stored: { archived: false },
      where: [['archived', '==', false]],
      allow: { get: ['staff'], list: EVERYONE },
    },
    { path: `${name}/one`, when: 'archived', stored: { archived: true }, allow: STAFF_READ },
  ]),
  {
    path: 'mockExams/e1_owner',
    stored: { userId: 'owner', score: 44, passed: false, takenAt: THEN },
    where: [['userId', '==', 'owner']],
    allow: { get: OWNER, list: OWNER },
  },
];
