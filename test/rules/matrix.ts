import { serverTimestamp, Timestamp } from 'firebase/firestore';

/**
 * `other` is the second party of a two-party document. `demoted` has a staff token but a rider's
 * account. The last four hold the owner's uid: on an unverified address, on a token from before
 * `validAfter`, suspended, and deleted.
 */
export const CALLERS = [
  'signedOut',
  'stranger',
  'owner',
  'other',
  'merchant',
  'staff',
  'demoted',
  'unverified',
  'revoked',
  'suspended',
  'deleted',
] as const;
export type Caller = (typeof CALLERS)[number];

export const EVERYONE = [...CALLERS];
export const OWNER = ['owner', 'unverified'] as const;
export const VERIFIED_OWNER = ['owner'] as const;

export const NOW = serverTimestamp();
export const THEN = Timestamp.fromMillis(1e12);

/** One document, and who may do what to it. Whoever is not named is tested to be refused. */
export interface Row {
  path: string;
  /** Tells apart several rows of one collection. */
  when?: string;
  stored: object;
  /** Other documents that the rules look at. */
  given?: Record<string, object>;
  /** What a create sends, if it differs from `stored`. */
  created?: object;
  /** A valid change of every field that a client may change. Each other field is tested to be frozen. */
  change?: object;
  /** The filters of the list query that the app makes. */
  where?: [string, string, unknown][];
  allow: Partial<Record<'get' | 'list' | 'create' | 'update' | 'delete', readonly Caller[]>>;
  /** Fields that spoil a write which is otherwise allowed. */
  invalid?: object[];
}

export const serverOnly = (...collections: string[]): Row[] =>
  collections.map(name => ({
    path: `${name}/owner`,
    stored: { userId: 'owner', ownerId: 'owner' },
    where: [['userId', '==', 'owner']],
    allow: {},
  }));

export const BAD_PHOTO_LISTS = [
  ['public/stranger/a'],
  ['private/owner/a'],
  ['https://example.com/a.jpg'],
  ['public/owner/a public/owner/b'],
  [1],
  'public/owner/a',
  Array(13).fill('public/owner/a'),
];
