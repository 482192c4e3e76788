import { EVERYONE, NOW, OWNER, THEN, type Row } from '../matrix';

const INSIDERS = [...OWNER, 'staff'] as const;
const address = {
  userId: 'owner',
  recipient: 'Lin',
  phone: '+8613800138000',
  city: '110100',
  street: '18 Example Road',
};

export const shopRows: Row[] = [
  {
    path: 'products/p1',
    stored: { price: 100, stock: 3, archived: false },
    where: [['archived', '==', false]],
    allow: { get: EVERYONE, list: EVERYONE },
  },
  {
    path: 'addresses/a1',
    stored: { ...address, createdAt: THEN },
    created: { ...address, createdAt: NOW },
    change: { recipient: 'Zhou', phone: '+8613900139000', city: '310100', street: '9 Sample Lane' },
    where: [['userId', '==', 'owner']],
    allow: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
    invalid: [
      { recipient: ' ' },
      { recipient: 'x'.repeat(31) },
      { phone: '13800138000' },
      { city: 'Beijing' },
      { street: 'x' },
      { street: 'x'.repeat(121) },
    ],
  },
  ...['gearOrders', 'gearClaims'].flatMap((name): Row[] => {
    const doc = { path: `${name}/o1`, stored: { userId: 'owner', status: 'open', total: 100 } };
    return [
      {
        ...doc,
        when: 'of a rider',
        where: [['userId', '==', 'owner']],
        allow: { get: INSIDERS, list: INSIDERS },
      },
      {
        ...doc,
        when: 'in the queue',
        where: [['status', '==', 'open']],
        allow: { get: INSIDERS, list: ['staff'] },
      },
    ];
  }),
];
