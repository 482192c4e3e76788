import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { LOOPBACK } from '../../dev/addresses';
import { currentPorts } from '../../dev/stack/environment';
import { CALLERS, NOW, THEN } from './matrix';
import { ROWS } from './rows';

const rules = readFileSync('firestore.rules', 'utf8');
const signedInAt = THEN.seconds;
const active = role => ({ role, status: 'active', validAfter: THEN });

const ACCOUNTS = {
  stranger: active('rider'),
  other: active('rider'),
  demoted: active('rider'),
  merchant: active('merchant'),
  staff: active('staff'),
};
const OWNER_ACCOUNTS = { suspended: { ...active('rider'), status: 'suspended' }, deleted: null };
const CLAIMS = {
  merchant: { role: 'merchant' },
  staff: { role: 'staff' },
  demoted: { role: 'staff' },
  unverified: { email_verified: false },
  revoked: { auth_time: signedInAt - 1 },
};

let environment, admin, closeAdmin, clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules, host: LOOPBACK, port: currentPorts().firestore },
  });
  const contextOf = caller =>
    caller === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(caller in ACCOUNTS ? caller : 'owner', {
          auth_time: signedInAt,
          email_verified: true,
          ...CLAIMS[caller],
        });
  clients = Object.fromEntries(CALLERS.map(caller => [caller, contextOf(caller).firestore()]));
  // The client that ignores the rules lives only as long as this callback does.
  admin = await new Promise(opened =>
    environment.withSecurityRulesDisabled(context => {
      opened(context.firestore());
      return new Promise(close => (closeAdmin = close));
    }),
  );
});

afterAll(async () => {
  closeAdmin();
  await environment.cleanup();
});

function put(docs) {
  const batch = writeBatch(admin);
  for (const [path, fields] of Object.entries(docs)) {
    if (fields) batch.set(doc(admin, path), fields);
    else batch.delete(doc(admin, path));
  }
  return batch.commit();
}

function differentFrom(value) {
  if (typeof value === 'number') return value + 1;
  if (typeof value === 'boolean') return !value;
  if (value instanceof Timestamp) return NOW;
  return Array.isArray(value) ? [...value, 'stranger'] : 'stranger';
}

describe.each(ROWS.map(row => [`${row.path} ${row.when ?? ''}`.trim(), row]))('%s', (_, row) => {
  const { path, stored, created = stored, change = stored, allow } = row;
  const listing = (db, ...constraints) =>
    getDocsFromServer(query(collection(db, path.replace(/\/[^/]+$/, '')), ...constraints));
  const operations = {
    get: db => getDocFromServer(doc(db, path)),
    list: db => listing(db, ...(row.where ?? []).map(clause => where(...clause)), limit(20)),
    create: (db, extra = {}) => setDoc(doc(db, path), { ...created, ...extra }),
    update: (db, extra = {}) => updateDoc(doc(db, path), { ...change, ...extra }),
    delete: db => deleteDoc(doc(db, path)),
  };

  async function isAllowed(caller, operation, attempt = operations[operation]) {
    await put({
      [path]: stored,
      'accounts/owner': caller in OWNER_ACCOUNTS ? OWNER_ACCOUNTS[caller] : active('rider'),
      ...(operation === 'create' && { [path]: null }),
    });
    return attempt(clients[caller]).then(
      () => true,
      error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );
  }

  async function acceptedAmong(operation, extras) {
    const accepted = [];
    for (const extra of extras) {
      if (await isAllowed(allow[operation][0], operation, db => operations[operation](db, extra)))
        accepted.push(extra);
    }
    return accepted;
  }

  beforeAll(async () => {
    await environment.clearFirestore();
    await put({
      ...Object.fromEntries(
        Object.entries(ACCOUNTS).map(([uid, account]) => [`accounts/${uid}`, account]),
      ),
      ...row.given,
    });
  });

  test.each(Object.keys(operations))('%s is open to exactly those named', async operation => {
    const admitted = [];
    for (const caller of CALLERS) if (await isAllowed(caller, operation)) admitted.push(caller);
    expect(admitted.sort()).toEqual([...(allow[operation] ?? [])].sort());
  });

  test('a stranger cannot download the collection', async () => {
    expect(await isAllowed('stranger', 'list', listing)).toBe(false);
    if (row.where && !allow.list?.includes('stranger'))
      expect(await isAllowed('stranger', 'list', db => listing(db, limit(20)))).toBe(false);
  });

  for (const operation of ['create', 'update'].filter(name => allow[name]?.length)) {
    test(`${operation} refuses unknown fields and bad values`, async () => {
      expect(await acceptedAmong(operation, [{ unknown: true }, ...(row.invalid ?? [])])).toEqual(
        [],
      );
    });
  }

  if (allow.update?.length) {
    test('each field that the server owns is frozen', async () => {
      const frozen = Object.keys(stored).filter(field => !(field in change));
      expect(
        await acceptedAmong(
          'update',
          frozen.map(field => ({ [field]: differentFrom(stored[field]) })),
        ),
      ).toEqual([]);
    });
  }
});

test('every collection in the rules has a row', () => {
  const ruled = [...rules.matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);
  const covered = ROWS.map(row => row.path.split('/').at(-2));
  expect(ruled).toContain('reviews');
  expect(ruled.filter(name => !covered.includes(name))).toEqual([]);
});
