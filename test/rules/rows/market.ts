import { EVERYONE, OWNER, serverOnly, type Row } from '../matrix';

const listing = (status: string, where: Row['where'], allow: Row['allow']): Row => ({
  path: 'listings/l1',
  when: `${status}, by ${where[0][0]}`,
  stored: { sellerId: 'owner', status, price: 100 },
  where,
  allow,
});
const INSIDERS = [...OWNER, 'staff'] as const;
const PARTIES = [...INSIDERS, 'other'] as const;
const order = {
  path: 'escrowOrders/o1',
  stored: { partyIds: ['owner', 'other'], status: 'disputed', amount: 100 },
};

export const marketRows: Row[] = [
  ...['live', 'reserved', 'sold'].map(status =>
    listing(status, [['status', '==', status]], { get: EVERYONE, list: EVERYONE }),
  ),
  listing('pending_review', [['status', '==', 'pending_review']], {
    get: INSIDERS,
    list: ['staff'],
  }),
  ...['rejected', 'withdrawn'].map(status =>
    listing(status, [['sellerId', '==', 'owner']], { get: INSIDERS, list: INSIDERS }),
  ),
  {
    ...order,
    when: 'of a party',
    where: [['partyIds', 'array-contains', 'owner']],
    allow: { get: PARTIES, list: INSIDERS },
  },
  {
    ...order,
    when: 'in dispute',
    where: [['status', '==', 'disputed']],
    allow: { get: PARTIES, list: ['staff'] },
  },
  {
    path: 'savedSearches/s1',
    stored: { userId: 'owner', filters: {} },
    where: [['userId', '==', 'owner']],
    allow: { get: OWNER, list: OWNER, delete: OWNER },
  },
  {
    path: 'favourites/owner',
    when: 'of listings',
    stored: { listing: ['l1'] },
    change: { listing: ['l1', 'l2'] },
    allow: { get: OWNER, create: OWNER, update: OWNER },
    invalid: [{ listing: Array(201).fill('l') }, { listing: 'l1' }],
  },
  ...serverOnly('holds'),
];
