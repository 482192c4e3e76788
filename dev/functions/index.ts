import { once } from 'es-toolkit';
import { onRequest } from 'firebase-functions/v2/https';
import { runJobs } from '../../functions/src/core/jobs';
import { defineEndpoints } from '../../functions/src/endpoints';
import { REGION } from '../addresses';
import type { ControlOrder, ControlState } from '../control';
import { payInSandbox } from '../payments/sandboxGateway';
import { currentPorts } from '../stack/environment';
import { emulatedServer } from './emulatedServer';

const emulated = once(() => emulatedServer(currentPorts()));

export const { api, media, links, on } = defineEndpoints(() => emulated().server, {
  region: REGION,
  secrets: [],
});

export const control = onRequest({ region: REGION, cors: true }, async (request, response) => {
  const { server, clock, outbox } = emulated();
  const { advanceMs = 0, jobs = [], pay } = JSON.parse(request.rawBody.toString()) as ControlOrder;
  clock.aheadMs += advanceMs;
  if (pay) await payInSandbox(server, pay.ticket, pay.outcome);
  await runJobs(server, jobs).then(
    () => response.json({ now: server.now(), outbox } satisfies ControlState),
    (error: unknown) => response.status(500).send(String(error)),
  );
});
