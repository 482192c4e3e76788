import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { AREAS } from './areas';
import type { Server } from './core/server';
import { firestoreBlobs } from './media/firestoreBlobs';

/** What an entry point chooses. */
export type HandedIn = Omit<Server, 'db' | 'auth' | 'blobs' | 'areas'>;

export function assembleServer(app: App, handedIn: HandedIn): Server {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app), blobs: firestoreBlobs(db), areas: AREAS, ...handedIn };
}
