import { randomInt } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { openAccount } from '../../../../domain/accounts/profile';
import { addPhone, listChannels, redeemCode, sendCode } from '../../../../domain/accounts/signIn';
import { HOUR, MINUTE } from '../../../../domain/core/time';
import { markNoticesRead } from '../../../../domain/inbox/notice';
import { identityFor } from '../../../../dev/seed/accounts/riders';
import { callAs } from '../../../../dev/seed/seeding';
import { unique } from '../../../../test/support/makers';
import { outcome, useTestServer } from '../../../../test/support/server';
import { CODE_LIMITS } from '../codes';

const { server, call, outbox, advance, clock, newRider } = useTestServer();
const email = (address = `${unique()}@example.com`) => ({ channel: 'email', address });
const send = (to, ip?) => call(null, sendCode, { to, language: 'en' }, ip);
const redeem = (to, code) => outcome(call(null, redeemCode, { to, code }));
const another = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(to) {
  await send(to);
  return outbox.at(-1).text.match(/\d{6}/)[0];
}

test('a code works once, even when it is sent back in parallel', async () => {
  const to = email();
  const code = await codeFor(to);
  const outcomes = await Promise.all(range(6).map(() => redeem(to, code)));
  expect(countBy(outcomes, String)).toEqual({ accepted: 1, codeSpent: 5 });
});

test('twenty parallel guesses get five tries, and then the right code is dead', async () => {
  const to = email();
  const code = await codeFor(to);
  const outcomes = await Promise.all(range(20).map(() => redeem(to, another(code))));
  expect(countBy(outcomes, String)).toEqual({ codeWrong: 5, codeSpent: 15 });
  expect(await redeem(to, code)).toBe('codeSpent');
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [email(), email()];
  const codes = [await codeFor(early), await codeFor(late)];
  advance(10 * MINUTE - 1);
  expect(await redeem(early, codes[0])).toBe('accepted');
  advance(1);
  expect(await redeem(late, codes[1])).toBe('codeSpent');
});

test('neither the code nor the address is stored', async () => {
  await codeFor(email());
  const [stored] = (await server.db.collection('signInCodes').get()).docs;
  const digest = expect.stringMatching(/^[\da-f]{40}$/);
  expect({ id: stored.id, ...stored.data() }).toEqual({
    id: digest,
    hash: digest,
    triesLeft: 5,
    expireAt: expect.anything(),
  });
});

test('an address reaches the same account however it is typed', async () => {
  const digits = String(randomInt(1e7, 1e8));
  const code = await codeFor({ channel: 'phone', address: `0086 138-${digits}` });
  expect(
    await redeem(
      { channel: 'phone', address: `１３８${digits}` },
      ` ${code.slice(0, 3)} ${code.slice(3)}`,
    ),
  ).toBe('accepted');
  await expect(server.auth.getUserByPhoneNumber(`+86138${digits}`)).resolves.toBeDefined();
});

test('asking for a code reveals nothing about who has an account', async () => {
  const answers = [await send(email((await newRider()).email)), await send(email())];
  const [known, unknown] = outbox.map(message => message.text.replace(/\d{6}/, ''));
  expect([answers[0], known]).toEqual([answers[1], unknown]);
});

test('codes are limited per address, per caller and overall', async () => {
  clock.stoppedAt = Date.UTC(2030, 0, 1);
  const acceptedOf = async (count, attempt) => {
    let accepted = 0;
    for (const index of range(count))
      if ((await outcome(attempt(index))) === 'accepted') accepted += 1;
    return accepted;
  };
  const to = email();
  const hourly = [];
  for (const hour of range(3)) {
    hourly.push(await acceptedOf(7, index => send(to, `caller ${hour} ${index}`)));
    advance(HOUR);
  }
  expect(hourly).toEqual([5, 5, 0]);
  expect(await acceptedOf(33, () => send(email(), 'one caller'))).toBe(30);

  const overall = jest.replaceProperty(CODE_LIMITS.overall, 'max', 42);
  expect(await acceptedOf(5, index => send(email(), `fresh ${index}`))).toBe(2);
  overall.restore();
});

test('a channel with no sender is not offered', async () => {
  const mailOnly = { ...server, senders: { email: server.senders.email, phone: undefined } };
  expect(await callAs(mailOnly, null, listChannels, {})).toEqual(['email']);
  expect(
    await outcome(
      callAs(mailOnly, null, sendCode, {
        to: { channel: 'phone', address: '13800138000' },
        language: 'zh',
      }),
    ),
  ).toBe('methodUnavailable');
});

test('a phone number belongs to one account', async () => {
  const to = { channel: 'phone', address: `137${randomInt(1e7, 1e8)}` };
  const add = async () =>
    outcome(call(await newRider(), addPhone, { phone: to.address, code: await codeFor(to) }));
  expect([await add(), await add()]).toEqual(['accepted', 'addressTaken']);
});

describe('when the real holder proves an address that a stranger registered', () => {
  const welcome = { displayName: 'Squatter', city: '110100', acceptsTerms: true, language: 'en' };

  async function squatter() {
    const identity = identityFor(unique());
    await server.auth.createUser({
      uid: identity.uid,
      email: identity.email,
      password: 'known to the stranger',
      phoneNumber: `+86136${randomInt(1e7, 1e8)}`,
    });
    return { ...identityFor(identity.uid), emailVerified: false };
  }
  const prove = async ({ email: address }) => redeem(email(address), await codeFor(email(address)));

  test('the stranger loses their session, phone number and passkeys', async () => {
    const stranger = await squatter();
    await call(stranger, openAccount, welcome);
    await server.db.doc('passkeys/planted').set({ userId: stranger.uid });
    expect(await prove(stranger)).toBe('accepted');

    expect(await outcome(call(stranger, markNoticesRead, { upTo: 0 }))).toBe('sessionExpired');
    expect(await server.auth.getUser(stranger.uid)).toMatchObject({
      emailVerified: true,
      phoneNumber: undefined,
    });
    expect((await server.db.doc('passkeys/planted').get()).exists).toBe(false);
  });

  test('a stranger who had made no profile cannot make one with their old token', async () => {
    const stranger = await squatter();
    await prove(stranger);
    expect(await outcome(call(stranger, openAccount, welcome))).toBe('sessionExpired');
  });
});
