import { randomInt } from 'node:crypto';
import { addAuthenticator } from '../../dev/browser/browser';
import { DEMO_PASSWORD } from '../../dev/logins';
import { unique } from '../support/makers';
import { enterCode } from './support/codes';
import { backEnd, expect, test } from './support/journey';

async function finishWelcome(phone, name) {
  await phone.fill({ 'Display name': name });
  await phone.find('checkbox', /I accept/).click();
  await phone.tap('Get started');
}

async function usePassword(phone, email, password, action = 'Sign in') {
  await phone.find('tab', 'Password').click();
  if (action !== 'Sign in') await phone.tap('Sign up with a password');
  await phone.fill({ 'E-mail': email, Password: password });
  await phone.tap(action);
}

test.describe('@accounts', () => {
  test('a phone code signs up a rider, who lands back on the heart that they tapped', async ({
    phone,
  }) => {
    const digits = String(randomInt(1e7, 1e8));
    await phone.open('/models/honda-cm300');
    await phone.tap('Add to favourites');
    await phone.fill({ 'Mobile number': '138' });
    await phone.tap('Send code');
    await phone.sees('Enter an 11-digit');
    await phone.fill({ 'Mobile number': `138 ${digits.slice(0, 4)} ${digits.slice(4)}` });
    await enterCode(phone, `+86138${digits}`);
    await phone.tap('Sign in');

    await phone.tap('Get started');
    await phone.sees('You need to accept these');
    await phone.tap('Privacy notice');
    await phone.sees('What we hold');
    await phone.tap('Back');
    await finishWelcome(phone, 'New Rider');
    await expect(phone.button('Remove from favourites')).toBeVisible();
    await phone.open('/me/favourites');
    await phone.sees('Honda CM300');
  });

  test('a password account verifies its address on the way to a review', async ({ phone }) => {
    const email = `${unique()}@example.com`;
    await phone.open('/models/honda-cm300/my-review');
    await usePassword(phone, ` ${email.toUpperCase()} `, 'a long password', 'Create account');
    await finishWelcome(phone, 'Password Rider');
    await phone.sees('Verify your e-mail');
    await enterCode(phone, email);
    await phone.tap('Verify');
    await expect(phone.field('Your review')).toBeVisible();
  });

  test('a forgotten password is reset, which signs out the other phone', async ({
    phone,
    newPhone,
  }) => {
    const rider = await backEnd.newRider();
    const other = await newPhone();
    other.expectRefusals();
    await other.signIn(rider, '/ranking');
    phone.expectRefusals();
    await phone.open('/me/profile');
    await usePassword(phone, rider.email, 'not the password');
    await phone.sees('The e-mail or password is wrong');
    await phone.tap('Forgot it?');
    await phone.fill({ 'E-mail': rider.email, 'New password': 'a newer password' });
    await enterCode(phone, rider.email);
    await phone.tap('Save');
    await expect(phone.field('Display name')).toHaveValue(rider.displayName);

    await other.sees('Your session has ended');
    await usePassword(other, rider.email, DEMO_PASSWORD);
    await other.sees('The e-mail or password is wrong');
    await usePassword(other, rider.email, 'a newer password');
    await other.sees('CFMOTO 450SR');
  });

  test('an e-mail code takes an address back from whoever registered it unproven', async ({
    phone,
    newPhone,
  }) => {
    const email = `${unique()}@example.com`;
    const stranger = await newPhone();
    stranger.expectRefusals();
    await stranger.open('/me/bikes');
    await usePassword(stranger, email, 'the stranger knows', 'Create account');
    await finishWelcome(stranger, 'Stranger');
    await stranger.sees('Your garage is empty');

    await phone.open('/inbox');
    await phone.find('tab', 'E-mail code').click();
    await phone.fill({ 'E-mail': email });
    await enterCode(phone, email);
    await phone.tap('Sign in');
    await phone.sees('Your old password no longer works');

    await stranger.sees('Your session has ended');
    await usePassword(stranger, email, 'the stranger knows');
    await stranger.sees('The e-mail or password is wrong');
  });

  test('a passkey is added, signs in, and stops working once removed', async ({ phone, page }) => {
    await addAuthenticator(page);
    const signOutAndUsePasskey = async () => {
      await phone.open('/settings');
      await phone.tap('Sign out');
      await phone.choose('Sign out');
      await phone.open('/me/security');
      await phone.tap('Use a passkey');
    };

    await phone.signIn(await backEnd.newRider(), '/me/security');
    await phone.tap('Add a passkey');
    await phone.sees(/^Added/);
    await signOutAndUsePasskey();
    await phone.sees('last used just now');

    await phone.tap('Remove “Browser”');
    await phone.choose('Remove');
    await phone.seesNo(/^Added/);
    phone.expectRefusals();
    await signOutAndUsePasskey();
    await phone.sees('The passkey was not accepted');
  });
});
