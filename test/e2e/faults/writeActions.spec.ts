import { readFileSync } from 'node:fs';
import { difference } from 'es-toolkit';
import { endSessions } from '../../../functions/src/accounts/users';
import { AREAS } from '../../../functions/src/areas';
import { backEnd, expect, test } from '../support/journey';
import { ENDPOINTS_WITHOUT_ACTION, WRITE_ACTIONS } from './actions';
import { signInAfterExpiry, WriteDriver } from './WriteDriver';

for (const action of WRITE_ACTIONS) {
  test.describe(`@faults ${action.name}:`, () => {
    test('succeeds on retry after being submitted offline', async ({ phone }) => {
      const driver = await WriteDriver.start(phone, action);
      const submitButton = await driver.showSubmitButton();
      await phone.goOffline();
      await submitButton.click();
      await driver.expectConnectionError();

      await phone.goOnline();
      await phone.seesNo('No connection');
      await driver.expectWriteCount(0);
      await driver.expectSuccessfulRetry();
    });

    test('succeeds on retry after the request is dropped', async ({ phone }) => {
      const driver = await WriteDriver.start(phone, action);
      const route = await phone.interceptRequest(action.endpoint, () => driver.submit());
      await route.abort('connectionreset');
      await driver.expectConnectionError();

      await driver.expectWriteCount(0);
      await driver.expectSuccessfulRetry();
    });

    test('writes once when the response is lost', async ({ phone }) => {
      const driver = await WriteDriver.start(phone, action);
      await phone.dropResponse(action.endpoint, () => driver.submit());

      if (action.syncsWithServer === 'immediately') {
        await driver.expectSyncedState();
      } else {
        await driver.expectConnectionError();
        await driver.expectSuccessfulRetry();
      }
    });

    test('writes once when the app reloads before the response', async ({ phone }) => {
      const driver = await WriteDriver.start(phone, action);
      const route = await phone.interceptRequest(action.endpoint, () => driver.submit());
      await expect(await route.fetch()).toBeOK();
      await phone.restart();

      if (action.syncsWithServer === 'never') {
        await driver.scenario.openForm?.();
        await driver.expectSuccessfulRetry();
      } else {
        await driver.expectSyncedState();
      }
    });

    test('succeeds on retry after the session expires during the request', async ({ phone }) => {
      phone.expectRefusals();
      const driver = await WriteDriver.start(phone, action);
      const route = await phone.interceptRequest(action.endpoint, () => driver.submit());
      await endSessions(backEnd.server, driver.scenario.user.uid);
      await route.fulfill({ response: await route.fetch() });
      await driver.expectWriteCount(0);

      await signInAfterExpiry(phone, driver.scenario.user);
      await driver.scenario.openForm?.();
      await driver.expectSuccessfulRetry();
    });

    if (action.isToggle) {
      test('is reverted by a second tap during the request', async ({ phone }) => {
        const driver = await WriteDriver.start(phone, action);
        const route = await phone.interceptRequest(action.endpoint, () => driver.submit());
        await driver.scenario.undoButton.click();
        await route.fulfill({ response: await route.fetch() });

        await driver.expectWriteCount(0);
        await expect(driver.scenario.submitButton).toBeVisible();
      });
    } else {
      test('writes once on a double tap', async ({ phone }) => {
        const driver = await WriteDriver.start(phone, action);
        const submitButton = await driver.showSubmitButton();
        await submitButton.dblclick();
        await driver.expectSingleSuccess();
      });
    }
  });
}

test.describe('@faults the list of write actions', () => {
  const listedEndpoints = [
    ...WRITE_ACTIONS.map(action => action.endpoint),
    ...ENDPOINTS_WITHOUT_ACTION,
  ];

  test('includes every callable', () => {
    const callableNames = AREAS.flatMap(area => area.handlers).map(({ contract }) => contract.name);
    expect(difference(callableNames, listedEndpoints)).toEqual([]);
  });

  test('includes every collection that a client may write', () => {
    const writableCollections = readFileSync('firestore.rules', 'utf8')
      .split('match /')
      .filter(block => /allow (create|update|delete|write)/.test(block))
      .map(block => block.split('/')[0]);
    expect(writableCollections).toContain('reviews');
    expect(difference(writableCollections, listedEndpoints)).toEqual([]);
  });
});
