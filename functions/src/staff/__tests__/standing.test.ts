import { deleteAccount } from '../../../../domain/accounts/profile';
import { changeStanding, findPeople } from '../../../../domain/staff/people';
import { outcome, useTestServer } from '../../../../test/support/server';

const { server, call, newRider } = useTestServer();
const change = (actor, { uid }, what) =>
  outcome(call(actor, changeStanding, { uid, change: what, reason: 'Because' }));
const staffCount = async () =>
  (await server.db.collection('accounts').where('role', '==', 'staff').get()).size;

test('the last staff member cannot be revoked, suspended or deleted', async () => {
  const last = await newRider({ role: 'staff' });
  expect(await change(last, last, 'revoke')).toBe('lastStaff');
  expect(await change(last, last, 'suspend')).toBe('staffNotSuspendable');
  expect(await outcome(call(last, deleteAccount, {}))).toBe('lastStaff');
  expect((await server.auth.getUser(last.uid)).customClaims).toEqual({ role: 'staff' });
});

test('two staff who revoke each other at once leave one', async () => {
  const [a, b] = [await newRider({ role: 'staff' }), await newRider({ role: 'staff' })];
  await Promise.all([change(a, b, 'revoke'), change(b, a, 'revoke')]);
  expect(await staffCount()).toBe(1);
});

test('a refused grant leaves the claim alone', async () => {
  const [staff, merchant] = [
    await newRider({ role: 'staff' }),
    await newRider({ role: 'merchant' }),
  ];
  expect(await change(staff, merchant, 'grant')).toBe('notEligibleForStaff');
  expect((await server.auth.getUser(merchant.uid)).customClaims).toEqual({ role: 'merchant' });
});

test('a change that is sent twice is logged once, and shows in a search', async () => {
  const [staff, rider] = [await newRider({ role: 'staff' }), await newRider()];
  expect([await change(staff, rider, 'suspend'), await change(staff, rider, 'suspend')]).toEqual([
    'accepted',
    'accepted',
  ]);
  expect((await server.db.collection('auditLog').get()).size).toBe(1);
  for (const query of [` ${rider.email.toUpperCase()}`, rider.displayName.slice(0, -2)]) {
    expect(await call(staff, findPeople, { query })).toMatchObject([
      { id: rider.uid, status: 'suspended', statusReason: 'Because' },
    ]);
  }
});
