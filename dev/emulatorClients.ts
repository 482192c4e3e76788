import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { AppSettings } from '../platform/settings';
import type { FirebaseClients } from '../src/types/platform';
import {
  functionAddress,
  LOOPBACK,
  previewOrigin,
  PROJECT_ID,
  REGION,
  type Ports,
} from './addresses';

export function emulatorSettings(ports: Ports): AppSettings {
  return {
    projectId: PROJECT_ID,
    apiKey: 'demo',
    region: REGION,
    linkOrigin: previewOrigin(ports),
    mediaAddress: functionAddress(ports, 'media'),
  };
}

export function onEmulators(clients: FirebaseClients, ports: Ports): FirebaseClients {
  connectAuthEmulator(clients.auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.db, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(clients.functions, LOOPBACK, ports.functions);
  return clients;
}
