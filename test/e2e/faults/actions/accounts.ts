import { randomInt } from 'node:crypto';
import { addAuthenticator } from '../../../../dev/browser/browser';
import { findUser } from '../../../../functions/src/accounts/users';
import { createCode } from '../../support/codes';
import { backEnd, expect } from '../../support/journey';
import {
  countDeletion,
  countDocuments,
  countFieldUpdate,
  readField,
} from '../../support/serverState';
import type { WriteAction } from '../writeAction';

const { server } = backEnd;

export const accountsActions: WriteAction[] = [
  {
    name: 'edit the profile',
    endpoint: 'users',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/me/profile',
        fieldValues: { 'Display name': 'Renamed' },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countFieldUpdate(`users/${user.uid}`, 'displayName', 'Renamed'),
      };
    },
  },
  {
    name: 'mute a kind of notification',
    endpoint: 'preferences',
    syncsWithServer: 'immediately',
    isToggle: true,
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const undoButton = phone.page.getByRole('switch', { name: 'Gear orders', checked: false });
      return {
        user,
        path: '/settings',
        submitButton: phone.page.getByRole('switch', { name: 'Gear orders', checked: true }),
        undoButton,
        expectSuccess: () => expect(undoButton).toBeVisible(),
        countWrites: async () => (await readField(`preferences/${user.uid}`, 'mutedKinds')).length,
      };
    },
  },
  {
    name: 'add a bike',
    endpoint: 'bikes',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      return {
        user,
        path: '/me/bikes/edit',
        async selectOptions() {
          await phone.tap('Model: Choose');
          await phone.choose(/CFMOTO 450SR/);
        },
        fieldValues: { Nickname: 'Blue' },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: () => countDocuments('bikes', { userId: user.uid }),
      };
    },
  },
  {
    name: 'remove a bike',
    endpoint: 'bikes',
    syncsWithServer: 'afterReload',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const bike = await server.db.collection('bikes').add({
        userId: user.uid,
        modelId: 'honda-cm300',
        nickname: '',
        year: null,
        km: null,
        createdAt: new Date(),
      });
      return {
        user,
        path: `/me/bikes/edit?bikeId=${bike.id}`,
        openConfirmation: () => phone.tap('Remove from my garage'),
        submitButton: phone.getSheetButton('Remove'),
        expectSuccess: () => phone.sees('Bike removed'),
        expectSyncedState: () => phone.sees('This is no longer here'),
        countWrites: () => countDeletion(bike.path),
      };
    },
  },
  {
    name: 'verify the e-mail address',
    endpoint: 'accounts.verifyEmail',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      await server.auth.updateUser(user.uid, { emailVerified: false });
      const code = await createCode('email', user.email);
      return {
        user,
        path: '/me/security/email',
        openForm: () => phone.fill({ Code: code }),
        submitButton: phone.button('Verify'),
        expectSuccess: () => phone.sees(/^Verified$/),
        countWrites: async () => ((await server.auth.getUser(user.uid)).emailVerified ? 1 : 0),
      };
    },
  },
  {
    name: 'add a mobile number',
    endpoint: 'accounts.addPhone',
    syncsWithServer: 'never',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const mobileNumber = `+86137${randomInt(1e7, 1e8)}`;
      const code = await createCode('phone', mobileNumber);
      return {
        user,
        path: '/me/security/phone',
        openForm: () => phone.fill({ Code: code }),
        fieldValues: { 'Mobile number': mobileNumber },
        submitButton: phone.button('Save'),
        expectSuccess: () => phone.sees(/^Saved$/),
        countWrites: async () => ((await findUser(server, { phoneNumber: mobileNumber })) ? 1 : 0),
      };
    },
  },
  {
    name: 'add a passkey',
    endpoint: 'accounts.finishAddingPasskey',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      await addAuthenticator(phone.page);
      return {
        user,
        path: '/me/security',
        submitButton: phone.button('Add a passkey'),
        expectSuccess: () => phone.sees(/^Added/),
        countWrites: () => countDocuments('passkeys', { userId: user.uid }),
      };
    },
  },
  {
    name: 'remove a passkey',
    endpoint: 'accounts.removePasskey',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const passkey = await server.db
        .collection('passkeys')
        .add({ userId: user.uid, label: 'Old phone', createdAt: new Date(), lastUsedAt: null });
      return {
        user,
        path: '/me/security',
        openConfirmation: () => phone.tap('Remove “Old phone”'),
        submitButton: phone.getSheetButton('Remove'),
        async expectSuccess() {
          await expect(phone.button('Add a passkey')).toBeVisible();
          await phone.seesNo('Old phone');
        },
        countWrites: () => countDeletion(passkey.path),
      };
    },
  },
  {
    name: 'delete the account',
    endpoint: 'accounts.delete',
    syncsWithServer: 'immediately',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      const readStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
      return {
        user,
        path: '/me/delete',
        openForm: () => phone.fill({ 'Type DELETE to confirm': 'DELETE' }),
        submitButton: phone.button('Delete my account'),
        expectSuccess: () => phone.sees('Your account is deleted'),
        async expectSyncedState() {
          phone.expectRefusals();
          await expect.poll(readStorage).not.toContain(user.uid);
        },
        countWrites: () => countDeletion(`users/${user.uid}`),
      };
    },
  },
];
