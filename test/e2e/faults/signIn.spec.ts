import { addAuthenticator } from '../../../dev/browser/browser';
import { DEMO_PASSWORD, demoEmail } from '../../../dev/logins';
import { endSessions } from '../../../functions/src/accounts/users';
import { unique } from '../../support/makers';
import { createCode } from '../support/codes';
import { backEnd, expect, test } from '../support/journey';
import { countDocuments } from '../support/serverState';
import { signInAfterExpiry } from './WriteDriver';

const CONNECTION_ERROR = 'Check your connection and try again';
const GATED_PATH = '/me/bikes';
const GATED_SCREEN_TEXT = 'Your garage is empty';

async function openCodeForm(phone) {
  const { email } = await backEnd.newRider();
  await phone.open(GATED_PATH);
  await phone.find('tab', 'E-mail code').click();
  await phone.fill({ 'E-mail': email });
  return email;
}

async function completeWelcomeForm(phone) {
  const uid = unique('u');
  const user = await backEnd.server.auth.createUser({
    uid,
    email: demoEmail(uid),
    password: DEMO_PASSWORD,
  });
  await phone.signIn(user, GATED_PATH);
  await phone.fill({ 'Display name': 'New Rider' });
  await phone.find('checkbox', /I accept/).click();
  return user;
}

test.describe('@faults sign-in', () => {
  test('a dropped code request can be repeated at once', async ({ phone }) => {
    const email = await openCodeForm(phone);
    const route = await phone.interceptRequest('accounts.sendCode', () => phone.tap('Send code'));
    await route.abort();
    await phone.sees(CONNECTION_ERROR);
    await phone.tap('Send code');
    await phone.sees('Sent to');
    expect(await backEnd.sentTo(email)).toHaveLength(1);
  });

  test('a double tap sends one code', async ({ phone }) => {
    const email = await openCodeForm(phone);
    await phone.button('Send code').dblclick();
    await phone.sees('Sent to');
    expect(await backEnd.sentTo(email)).toHaveLength(1);
  });

  test('a code submitted offline is still valid after reconnecting', async ({ phone }) => {
    await phone.fill({ Code: await createCode('email', await openCodeForm(phone)) });
    await phone.goOffline();
    await phone.tap('Sign in');
    await phone.sees(CONNECTION_ERROR);
    await phone.goOnline();
    await phone.seesNo('No connection');
    await phone.tap('Sign in');
    await phone.sees(GATED_SCREEN_TEXT);
  });

  test('a code whose response is lost stays single-use, and the error says to request another', async ({
    phone,
  }) => {
    phone.expectRefusals();
    await phone.fill({ Code: await createCode('email', await openCodeForm(phone)) });
    await phone.dropResponse('accounts.redeemCode', () => phone.tap('Sign in'));
    await phone.sees(CONNECTION_ERROR);
    await phone.tap('Sign in');
    await phone.sees('Ask for a new one');
  });

  test('a passkey sign-in succeeds on retry after its response is lost', async ({
    phone,
    page,
  }) => {
    await addAuthenticator(page);
    await phone.signIn(await backEnd.newRider(), '/me/security');
    await phone.tap('Add a passkey');
    await phone.sees(/^Added/);
    await phone.open('/settings');
    await phone.tap('Sign out');
    await phone.choose('Sign out');

    await phone.open(GATED_PATH);
    await phone.dropResponse('accounts.finishPasskeySignIn', () => phone.tap('Use a passkey'));
    await phone.sees(CONNECTION_ERROR);
    await phone.tap('Use a passkey');
    await phone.sees(GATED_SCREEN_TEXT);
  });
});

test.describe('@faults the welcome form', () => {
  test('restores its values after a reload', async ({ phone }) => {
    await completeWelcomeForm(phone);
    await phone.restart();
    await expect(phone.field('Display name')).toHaveValue('New Rider');
  });

  test('succeeds on retry after the request is dropped', async ({ phone }) => {
    await completeWelcomeForm(phone);
    const route = await phone.interceptRequest('accounts.open', () => phone.tap('Get started'));
    await route.abort();
    await phone.sees(CONNECTION_ERROR);
    await phone.tap('Get started');
    await phone.sees(GATED_SCREEN_TEXT);
  });

  test('opens the account when the response is lost', async ({ phone }) => {
    await completeWelcomeForm(phone);
    await phone.dropResponse('accounts.open', () => phone.tap('Get started'));
    await phone.sees(GATED_SCREEN_TEXT);
  });

  test('opens one account on a double tap', async ({ phone }) => {
    const { uid } = await completeWelcomeForm(phone);
    await phone.button('Get started').dblclick();
    await phone.sees(GATED_SCREEN_TEXT);
    expect(await countDocuments('notices', { userId: uid, key: 'welcome' })).toBe(1);
  });

  test('restores its values after the session expires', async ({ phone }) => {
    phone.expectRefusals();
    const user = await completeWelcomeForm(phone);
    const route = await phone.interceptRequest('accounts.open', () => phone.tap('Get started'));
    await endSessions(backEnd.server, user.uid);
    await route.continue();
    await signInAfterExpiry(phone, user);
    await expect(phone.field('Display name')).toHaveValue('New Rider');
  });
});
