import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseClients } from '../../types/platform';

let connected: FirebaseClients | undefined;

export function connectFirebase(clients: FirebaseClients): void {
  connected = clients;
}

export function firebase(): FirebaseClients {
  if (!connected) throw new Error('connectFirebase has not been called');
  return connected;
}

/** After an outage Firestore waits out a long back-off. This makes it try again now. */
export async function reconnect(): Promise<void> {
  await disableNetwork(firebase().db);
  await enableNetwork(firebase().db);
}
