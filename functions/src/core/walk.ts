import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE = 200;

/** Finishes every task, then throws whatever failed, so that one bad item stops no other. */
export async function settleAll(tasks: readonly Promise<unknown>[]): Promise<void> {
  throwAny(await failuresOf(tasks));
}

async function failuresOf(tasks: readonly Promise<unknown>[]): Promise<unknown[]> {
  const outcomes = await Promise.allSettled(tasks);
  return outcomes.flatMap((outcome): unknown[] =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
}

function throwAny(failures: unknown[]): void {
  if (failures.length > 0)
    throw new AggregateError(failures, `${failures.length} failed, first: ${String(failures[0])}`);
}

export async function* pagesOf(query: Query, size = PAGE): AsyncGenerator<QueryDocumentSnapshot[]> {
  let next = query;
  for (;;) {
    const { docs } = await next.limit(size).get();
    if (docs.length > 0) yield docs;
    if (docs.length < size) return;
    next = query.startAfter(docs.at(-1));
  }
}

/** Visits every match, a few at a time. Failures are thrown together at the end. */
export async function forEachDoc(
  query: Query,
  visit: (doc: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for await (const page of pagesOf(query, 20))
    failures.push(...(await failuresOf(page.map(async doc => visit(doc)))));
  throwAny(failures);
}

/** Writes to every match, a page to a commit. */
export async function writeEach(
  query: Query,
  write: (batch: WriteBatch, ref: DocumentReference) => void,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    const batch = query.firestore.batch();
    page.forEach(doc => write(batch, doc.ref));
    await batch.commit();
  }
}

export function deleteAll(query: Query): Promise<void> {
  return writeEach(query, (batch, ref) => batch.delete(ref));
}
