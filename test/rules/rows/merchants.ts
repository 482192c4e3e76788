import { EVERYONE, OWNER, type Row } from '../matrix';

const listedBy = (collection: string, flag: string): Row[] =>
  [true, false].map(shown => ({
    path: `${collection}/x1`,
    when: shown ? 'in the directory' : 'suspended',
    stored: { ownerUserId: 'merchant', [flag]: shown },
    where: [[flag, '==', shown]],
    allow: shown ? { get: EVERYONE, list: EVERYONE } : {},
  }));

const dealings = (collection: string): Row[] => {
  const path = `${collection}/x1`;
  const stored = { userId: 'owner', merchantUserId: 'merchant', status: 'open' };
  const get = [...OWNER, 'merchant', 'staff'] as const;
  return [
    {
      path,
      stored,
      when: 'by rider',
      where: [['userId', '==', 'owner']],
      allow: { get, list: [...OWNER, 'staff'] },
    },
    {
      path,
      stored,
      when: 'by merchant',
      where: [['merchantUserId', '==', 'merchant']],
      allow: { get, list: ['merchant', 'staff'] },
    },
    {
      path,
      stored: { ...stored, merchantUserId: 'rival' },
      when: 'of another merchant',
      where: [['merchantUserId', '==', 'rival']],
      allow: { get: [...OWNER, 'staff'], list: ['staff'] },
    },
  ];
};

const contactFor = (merchantUserId: string, when: string, allow: Row['allow']): Row => ({
  path: 'riderContacts/enquiries_x1',
  when,
  stored: { merchantUserId, name: 'A', phone: '+8613800138000' },
  where: [['merchantUserId', '==', merchantUserId]],
  allow,
});

export const merchantsRows: Row[] = [
  ...listedBy('merchants', 'verified'),
  ...listedBy('offers', 'listed'),
  {
    path: 'merchantApplications/owner',
    stored: { status: 'pending' },
    where: [['status', '==', 'pending']],
    allow: { get: [...OWNER, 'staff'], list: ['staff'] },
  },
  ...dealings('enquiries'),
  ...dealings('bookings'),
  contactFor('merchant', 'for its merchant, and never in a list', { get: ['merchant'] }),
  contactFor('rival', 'of another merchant', {}),
];
