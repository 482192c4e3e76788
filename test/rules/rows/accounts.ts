import { EVERYONE, NOW, OWNER, serverOnly, THEN, type Row } from '../matrix';

const bike = { userId: 'owner', modelId: 'm1', nickname: '', year: null, km: null };
const readByOwner = { where: [['userId', '==', 'owner']], allow: { get: OWNER, list: OWNER } };

export const accountsRows: Row[] = [
  {
    path: 'accounts/owner',
    stored: { role: 'rider', status: 'active', validAfter: THEN },
    allow: { get: [...OWNER, 'revoked', 'suspended', 'deleted', 'staff'] },
  },
  {
    path: 'users/owner',
    stored: {
      displayName: 'A',
      city: '110100',
      avatarUrl: null,
      role: 'rider',
      totalKm: 0,
      createdAt: THEN,
    },
    change: { displayName: '山'.repeat(24), city: '310100', avatarUrl: 'public/owner/a' },
    allow: { get: EVERYONE, list: EVERYONE, update: OWNER },
    invalid: [
      { displayName: '' },
      { displayName: 'x'.repeat(25) },
      { city: 'Beijing' },
      { avatarUrl: 'public/stranger/a' },
      { role: 'staff' },
    ],
  },
  {
    path: 'preferences/owner',
    stored: { language: 'zh', mutedKinds: [] },
    change: { language: 'en', mutedKinds: ['account'] },
    allow: { get: OWNER, update: OWNER },
    invalid: [{ language: 'fr' }, { mutedKinds: 'account' }, { mutedKinds: [{}] }],
  },
  {
    path: 'favourites/owner',
    stored: { model: ['m1'] },
    change: { model: ['m1', 'm2'] },
    allow: { get: OWNER, create: OWNER, update: OWNER },
    invalid: [{ model: Array(201).fill('m') }, { model: ['x'.repeat(161)] }],
  },
  {
    path: 'bikes/b1',
    given: { 'models/m1': {}, 'models/m2': {} },
    stored: { ...bike, createdAt: THEN },
    created: { ...bike, createdAt: NOW },
    change: { modelId: 'm2', nickname: '小风', year: 2020, km: 100 },
    allow: { get: EVERYONE, list: EVERYONE, create: OWNER, update: OWNER, delete: OWNER },
    invalid: [{ modelId: 'unknown' }, { km: -1 }, { year: '2020' }, { userId: 'stranger' }],
  },
  { path: 'passkeys/p1', stored: { userId: 'owner', publicKey: 'k', counter: 0 }, ...readByOwner },
  {
    path: 'notices/n1',
    stored: { userId: 'owner', key: 'welcome', link: '/', read: false },
    ...readByOwner,
  },
  ...serverOnly('signInCodes', 'passkeyCeremonies', 'rateLimits', 'uploads', 'mediaBytes'),
];
