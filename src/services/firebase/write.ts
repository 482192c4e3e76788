import {
  doc,
  runTransaction,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import { firebase } from './clients';
import { answered } from './failures';

/**
 * A plain write waits unseen while offline, and shows for a moment even if the rules refuse it.
 * A transaction either commits now or fails and changes nothing.
 */
async function commit(
  path: string,
  write: (transaction: Transaction, ref: DocumentReference) => unknown,
): Promise<void> {
  const { db } = firebase();
  await answered(
    runTransaction(db, async transaction => await write(transaction, doc(db, path)), {
      maxAttempts: 1,
    }),
  );
}

export function changeFields(path: string, fields: DocumentData): Promise<void> {
  return commit(path, (transaction, ref) => transaction.set(ref, fields, { merge: true }));
}

/** Creates the document with both sets of fields or, if it exists, changes its content. So a retry is safe. */
export function saveDoc(
  path: string,
  content: DocumentData,
  atCreation: DocumentData,
): Promise<void> {
  return commit(path, async (transaction, ref) => {
    if (!(await transaction.get(ref)).exists()) transaction.set(ref, { ...atCreation, ...content });
    else if (Object.keys(content).length > 0) transaction.update(ref, content);
  });
}

export function removeDoc(path: string): Promise<void> {
  return commit(path, (transaction, ref) => transaction.delete(ref));
}
