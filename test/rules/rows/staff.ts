import type { Row } from '../matrix';

export const staffRows: Row[] = [
  {
    path: 'auditLog/a1',
    stored: { actorId: 'merchant', riderId: 'owner', reason: 'x' },
    where: [['riderId', '==', 'owner']],
    allow: { get: ['staff'], list: ['staff'] },
  },
];
