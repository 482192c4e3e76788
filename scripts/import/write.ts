import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { Backend } from '../../functions/src/core/server';
import { stored } from '../../functions/src/core/store';

/** Merges fields into documents, showing progress. What a file does not mention stays as it is. */
export async function mergeAll(
  { db }: Backend,
  what: string,
  docs: [path: string, fields: object][],
): Promise<void> {
  // An editor that was opened before the import then knows that it is out of date.
  const editId = randomUUID();
  let written = 0;
  for (const some of chunk(docs, 500)) {
    const batch = db.batch();
    some.forEach(([path, fields]) =>
      batch.set(db.doc(path), stored({ ...fields, editId }), { merge: true }),
    );
    await batch.commit();
    console.error(`${(written += some.length)} of ${docs.length} ${what}`);
  }
}
