import { endSessions } from '../../../functions/src/accounts/users';
import { backEnd, expect, test } from '../support/journey';
import { market } from '../support/market';
import { openRecorder, ride } from '../support/riding';
import { answer } from '../support/study';
import { countDocuments, readField } from '../support/serverState';
import { signInAfterExpiry } from './WriteDriver';

/** Writes that the app stores on the device first, and sends by itself until they are confirmed. */
const QUEUED_WRITES = [
  {
    name: 'a recorded ride',
    endpoint: 'rides.upload',
    async createScenario(phone) {
      const user = await openRecorder(phone);
      await phone.tap('Start ride');
      await ride(phone, 0, 2);
      await phone.tap('Stop');
      return {
        user,
        submitButton: phone.button('Save ride'),
        expectQueued: () => phone.sees('To upload'),
        expectConfirmed: () => phone.sees('Uploaded'),
        countWrites: async () => (await readField(`rideTotals/all_${user.uid}`, 'rides')) ?? 0,
      };
    },
  },
  {
    name: 'an exam result',
    endpoint: 'licence.recordExam',
    async createScenario(phone) {
      const user = await backEnd.newRider();
      await phone.signIn(user, '/licence/exam');
      await phone.tap('Start the exam');
      await answer(phone, true);
      await phone.tap('Answer sheet');
      await phone.tap('Hand in');
      return {
        user,
        submitButton: phone.button('Hand in anyway'),
        expectQueued: () => phone.sees('Saved on this phone'),
        expectConfirmed: () => phone.sees('See my history and trend'),
        countWrites: () => countDocuments('mockExams', { userId: user.uid, score: 1 }),
      };
    },
  },
  {
    name: 'a chat message',
    endpoint: 'messages',
    async createScenario(phone) {
      const [user, listing] = await Promise.all([backEnd.newRider(), market.newListing()]);
      const messages = backEnd.server.db
        .collectionGroup('messages')
        .where('userId', '==', user.uid);
      await phone.signIn(user, `/listings/${listing.id}/chat`);
      await phone.sees('No messages yet');
      await phone.fill({ Message: 'Still for sale?' });
      return {
        user,
        submitButton: phone.button('Send'),
        expectQueued: () => phone.sees('Sending…'),
        async expectConfirmed() {
          await expect(phone.find('article')).toHaveText([/Still for sale\?/]);
          await phone.seesNo(/Sending…|Not sent/);
        },
        countWrites: async () => (await messages.get()).size,
      };
    },
  },
];

async function expectSingleWrite({ expectConfirmed, countWrites }) {
  await expectConfirmed();
  expect(await countWrites()).toBe(1);
}

for (const { name, endpoint, createScenario } of QUEUED_WRITES) {
  test.describe(`@faults ${name}`, () => {
    test('is stored offline, and sent after a restart and a reconnection', async ({ phone }) => {
      const scenario = await createScenario(phone);
      await phone.goOffline();
      await scenario.submitButton.click();
      await scenario.expectQueued();
      await phone.restart();
      await scenario.expectQueued();
      expect(await scenario.countWrites()).toBe(0);

      await phone.goOnline();
      await expectSingleWrite(scenario);
    });

    test('is sent again after the request is dropped', async ({ phone }) => {
      const scenario = await createScenario(phone);
      const route = await phone.interceptRequest(endpoint, () => scenario.submitButton.click());
      await route.abort('connectionreset');
      await expectSingleWrite(scenario);
    });

    test('is written once when the response is lost', async ({ phone }) => {
      const scenario = await createScenario(phone);
      await phone.dropResponse(endpoint, () => scenario.submitButton.click());
      await expectSingleWrite(scenario);
    });

    test('is written once when the app reloads before the response', async ({ phone }) => {
      const scenario = await createScenario(phone);
      const route = await phone.interceptRequest(endpoint, () => scenario.submitButton.click());
      await expect(await route.fetch()).toBeOK();
      await phone.restart();
      await expectSingleWrite(scenario);
    });

    test('is written once on a double tap', async ({ phone }) => {
      const scenario = await createScenario(phone);
      await scenario.submitButton.dblclick();
      await expectSingleWrite(scenario);
    });

    test('is sent after the next sign-in when the session expires', async ({ phone }) => {
      phone.expectRefusals();
      const scenario = await createScenario(phone);
      const route = await phone.interceptRequest(endpoint, () => scenario.submitButton.click());
      await endSessions(backEnd.server, scenario.user.uid);
      await route.fulfill({ response: await route.fetch() });
      expect(await scenario.countWrites()).toBe(0);

      await signInAfterExpiry(phone, scenario.user);
      await expectSingleWrite(scenario);
    });
  });
}
