import { test as base, expect } from '@playwright/test';
import { contextOptions, unmountApp } from '../../../dev/browser/browser';
import { control } from '../../../dev/control';
import { emulatedServer } from '../../../dev/functions/emulatedServer';
import { callAs } from '../../../dev/seed/seeding';
import { currentPorts } from '../../../dev/stack/environment';
import { makersFor } from '../../support/makers';
import { Phone } from './Phone';

const ports = currentPorts();
const { server } = emulatedServer(ports);

/**
 * The back end that all journeys share while they run side by side. A journey makes its own
 * riders and things, backdates those, and leaves the demo data and the server's clock alone.
 */
export const backEnd = {
  server,
  ...makersFor(server),
  call: (identity, contract, input) => callAs(server, identity, contract, input),
  runJobs: () => control(ports, { jobs: ['minute', 'hour'] }),
  sentTo: async (address: string) =>
    (await control(ports)).outbox.filter(message => message.to === address),
};

async function tearDownPhones(phones: Phone[], { status }) {
  const errors = phones.flatMap(phone => phone.undeclaredErrors());
  // A failed test keeps its screen for the screenshot.
  if (status === 'passed') await Promise.allSettled(phones.map(phone => unmountApp(phone.page)));
  expect(errors).toEqual([]);
}

export const test = base.extend<{ phone: Phone; newPhone: () => Promise<Phone> }>({
  async phone({ page }, use, testInfo) {
    const phone = new Phone(page);
    // This waits until the emulator answers.
    await server.db.doc('catalogue/manifest').get();
    await use(phone);
    await tearDownPhones([phone], testInfo);
  },

  async newPhone({ browser, baseURL }, use, testInfo) {
    const phones: Phone[] = [];
    await use(async () => {
      phones.push(new Phone(await browser.newPage({ ...contextOptions(), baseURL })));
      return phones.at(-1);
    });
    await tearDownPhones(phones, testInfo).finally(() =>
      Promise.all(phones.map(phone => phone.page.close())),
    );
  },
});

export { expect };
