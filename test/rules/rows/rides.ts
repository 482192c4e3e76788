import { EVERYONE, OWNER, serverOnly, type Row } from '../matrix';

const total = { userId: 'owner', period: 'all', km: 2, rides: 1 };

export const ridesRows: Row[] = [
  ...['routes', 'checkpoints'].map(name => ({
    path: `${name}/one`,
    stored: { name: 'x', checkInCount: 0, archived: false },
    allow: { get: EVERYONE, list: EVERYONE },
  })),
  { path: 'stamps/owner', stored: { days: { one: '2027-01-08' } }, allow: { get: OWNER } },
  {
    path: 'tracks/r1_owner',
    stored: { userId: 'owner', distanceKm: 2 },
    where: [['userId', '==', 'owner']],
    allow: { get: OWNER, list: OWNER },
  },
  {
    path: 'trackChunks/r1_0_owner',
    stored: { userId: 'owner', text: '??' },
    where: [['userId', '==', 'owner']],
    allow: { get: OWNER },
  },
  {
    path: 'rideTotals/all_owner',
    stored: { ...total, listed: true },
    where: [['listed', '==', true]],
    allow: { list: EVERYONE },
  },
  {
    path: 'rideTotals/all_owner',
    when: 'opted out',
    stored: { ...total, listed: false },
    where: [['userId', '==', 'owner']],
    allow: {},
  },
  {
    path: 'favourites/owner',
    when: 'of routes',
    stored: { route: ['r1'] },
    change: { route: ['r1', 'r2'] },
    allow: { get: OWNER, create: OWNER, update: OWNER },
    invalid: [{ route: Array(201).fill('r') }, { route: 'r1' }],
  },
  ...serverOnly('checkIns'),
];
