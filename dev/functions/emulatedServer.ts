import { initializeApp } from 'firebase-admin/app';
import { assembleServer } from '../../functions/src/assemble';
import type { Server } from '../../functions/src/core/server';
import { LOOPBACK, PROJECT_ID, type Ports } from '../addresses';
import { sandboxGateway } from '../payments/sandboxGateway';
import { createStandIns, type StandIns } from './standIns';

/** The real server on the emulators, with the stand-ins handed in. */
export function emulatedServer(
  ports: Ports,
  projectId = PROJECT_ID,
): StandIns & { server: Server } {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  const standIns = createStandIns(ports);
  const server = assembleServer(
    initializeApp({ projectId }, crypto.randomUUID()),
    standIns.handedIn,
  );
  return { ...standIns, server: { ...server, gateway: sandboxGateway(server) } };
}
