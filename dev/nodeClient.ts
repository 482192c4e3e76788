import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { connectFirebase } from '../src/services/firebase/clients';
import type { FirebaseClients } from '../src/types/platform';
import { PROJECT_ID, type Ports } from './addresses';
import { emulatorSettings, onEmulators } from './emulatorClients';

/** Lets Node run the app's own services against the emulators. Sign-in and calls need the default project. */
export function connectAppServices(ports: Ports, projectId = PROJECT_ID): FirebaseClients {
  const { apiKey, region } = emulatorSettings(ports);
  const app = initializeApp({ projectId, apiKey });
  const clients = onEmulators(
    { auth: getAuth(app), db: getFirestore(app), functions: getFunctions(app, region) },
    ports,
  );
  connectFirebase(clients);
  return clients;
}
