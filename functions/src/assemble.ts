import type { App } from 'firebase-admin/app';
import { AREAS } from './areas';
import { connectBackend } from './core/backend';
import type { Server } from './core/server';
import { firestoreBlobs } from './media/firestoreBlobs';

/** What an entry point chooses. */
export type HandedIn = Omit<Server, 'db' | 'auth' | 'blobs' | 'areas'>;

export function assembleServer(app: App, handedIn: HandedIn): Server {
  const backend = connectBackend(app);
  return { ...backend, blobs: firestoreBlobs(backend.db), areas: AREAS, ...handedIn };
}
