import { isMatch } from 'es-toolkit/compat';
import { backEnd } from './journey';

const { db } = backEnd.server;

/** The number of documents in `collection` whose fields equal `expectedFields`. */
export async function countDocuments(collection: string, expectedFields: object) {
  // The index check rejects unlisted multi-field queries, so the other fields are matched in memory.
  const [[field, value]] = Object.entries(expectedFields);
  const { docs } = await db.collection(collection).where(field, '==', value).get();
  return docs.filter(doc => isMatch(doc.data(), expectedFields)).length;
}

export function countAuditEntries({ uid }) {
  return countDocuments('auditLog', { actorId: uid });
}

export async function readField(path: string, field: string) {
  return (await db.doc(path).get()).get(field);
}

/** 1 if `field` has `expectedValue`, otherwise 0. */
export async function countFieldUpdate(path: string, field: string, expectedValue: unknown) {
  return (await readField(path, field)) === expectedValue ? 1 : 0;
}

/** 1 if the document at `path` no longer exists, otherwise 0. */
export async function countDeletion(path: string) {
  return (await db.doc(path).get()).exists ? 0 : 1;
}

/** Returns a function that counts the state transitions of the document at `path` from now on. */
export async function createTransitionCounter(path: string) {
  const initialVersion = await readField(path, 'version');
  return async () => (await readField(path, 'version')) - initialVersion;
}

/** Backdates `enteredAt`, so that the document precedes those of earlier tests in its staff queue. */
export async function moveToQueueFront(path: string) {
  await db.doc(path).update({ enteredAt: new Date(-Date.now()) });
}
