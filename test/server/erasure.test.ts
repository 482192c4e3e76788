import { randomInt } from 'node:crypto';
import { deleteAccount, openAccount } from '../../domain/accounts/profile';
import { MINUTE } from '../../domain/core/time';
import { markNoticesRead } from '../../domain/inbox/notice';
import { eraseRider } from '../../functions/src/accounts/erasure';
import { findUser } from '../../functions/src/accounts/users';
import { outcome, useTestServer } from '../support/server';
import { AREA_CHECKS } from './areas';

const kit = useTestServer();
const { server, call, newRider, runJob } = kit;

async function everyDocument(parent = server.db) {
  const found = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      found.push(
        { path: ref.path, text: `${ref.path} ${JSON.stringify((await ref.get()).data())}` },
        ...(await everyDocument(ref)),
      );
    }
  }
  return found;
}

async function tracesOf({ uid, displayName, email, phone }) {
  const needles = [uid, displayName, email, phone.slice(3)];
  return (await everyDocument())
    .filter(({ text }) => needles.some(needle => text.includes(needle)))
    .map(({ path }) => path);
}

async function riderWhoUsedEverything() {
  const leaver = { ...(await newRider()), phone: `+86139${randomInt(1e7, 1e8)}` };
  const other = await newRider();
  const checks = [];
  for (const area of AREA_CHECKS) checks.push(await area.useEverything(kit, leaver, other));
  expect((await tracesOf(leaver)).length).toBeGreaterThan(10);

  async function expectGone() {
    expect(await tracesOf(leaver)).toEqual([]);
    expect(await findUser(server, { uid: leaver.uid })).toBeUndefined();
    for (const check of checks) await check();
  }
  return { leaver, expectGone };
}

test('a deleted rider leaves no trace, and their old token opens nothing', async () => {
  const { leaver, expectGone } = await riderWhoUsedEverything();
  await call(leaver, deleteAccount, {});
  expect(
    await outcome(
      call(leaver, openAccount, {
        displayName: 'Back',
        city: '110100',
        acceptsTerms: true,
        language: 'en',
      }),
    ),
  ).toBe('sessionExpired');
  await expectGone();
});

test('an interrupted deletion shuts the rider out, and the job finishes it', async () => {
  const { leaver, expectGone } = await riderWhoUsedEverything();
  jest.spyOn(server.areas[1], 'erase').mockRejectedValueOnce(new Error('Interrupted on purpose'));
  await call(leaver, deleteAccount, {});
  expect(await tracesOf(leaver)).not.toEqual([]);
  expect(await outcome(call(leaver, markNoticesRead, { upTo: 0 }))).toBe('sessionExpired');
  await runJob('resumeErasures');
  await expectGone();
});

test('deleting the Auth user directly erases the same things', async () => {
  const { leaver, expectGone } = await riderWhoUsedEverything();
  await server.auth.deleteUser(leaver.uid);
  await eraseRider(server, leaver.uid);
  await expectGone();
});

test('deletion needs a fresh sign-in', async () => {
  const rider = await newRider();
  await server.db.doc(`accounts/${rider.uid}`).update({ validAfter: new Date(0) });
  expect(
    await outcome(call({ ...rider, signedInAt: Date.now() - 6 * MINUTE }, deleteAccount, {})),
  ).toBe('freshSignInNeeded');
});
