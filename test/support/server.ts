import { deleteApp } from 'firebase-admin/app';
import { LOOPBACK } from '../../dev/addresses';
import { emulatedServer } from '../../dev/functions/emulatedServer';
import { callAs } from '../../dev/seed/seeding';
import { currentPorts } from '../../dev/stack/environment';
import { testProjectId } from '../../dev/stack/indexes';
import { makersFor } from './makers';

/** The real server on an emulator project that is emptied before each test. Triggers do not fire there. */
export function useTestServer() {
  const ports = currentPorts();
  const projectId = testProjectId(process.env.JEST_WORKER_ID);
  const emulated = emulatedServer(ports, projectId);
  const { server, clock, outbox } = emulated;

  beforeEach(async () => {
    await fetch(
      `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      { method: 'DELETE' },
    );
    Object.assign(clock, { aheadMs: 0, stoppedAt: Date.now() });
    outbox.length = 0;
  });
  afterAll(async () => {
    await server.db.terminate();
    await deleteApp(server.auth.app);
  });

  return {
    ...emulated,
    ...makersFor(server),
    call: (identity, contract, input, ip?) => callAs(server, identity, contract, input, ip),
    /** The clock stands still between calls of this. */
    advance: ms => void (clock.stoppedAt += ms),
    runJob: name =>
      server.areas
        .flatMap(area => area.jobs ?? [])
        .find(job => job.name === name)
        .run(server),
    read: async path => (await server.db.doc(path).get()).data(),
  };
}

/** The code with which something is refused, or 'accepted'. */
export function outcome(attempt) {
  return attempt.then(
    () => 'accepted',
    error => (error.name === 'Refusal' ? error.code : Promise.reject(error)),
  );
}
