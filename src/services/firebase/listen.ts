import { doc, onSnapshot, type QuerySnapshot, type SnapshotMetadata } from 'firebase/firestore';
import type { z } from 'zod';
import { Refusal } from '../../../domain/core/errors';
import { firebase } from './clients';
import { answered, asRefusal } from './failures';
import { parseEach, parseOne, toQuery, type Selection } from './read';

/** Starts listening, and gives the function that stops it. A listener that failed stays dead. */
export type Feed<Value> = (
  onValue: (value: Value) => void,
  onError: (error: Error) => void,
) => () => void;

const WITH_METADATA = { includeMetadataChanges: true };

/** Passes on only what the server has confirmed: offline, Firestore's cache would claim "nothing". */
function observer<Snapshot extends { metadata: SnapshotMetadata }>(
  accept: (snapshot: Snapshot) => void,
  onError: (error: Error) => void,
): { next: (snapshot: Snapshot) => void; error: (error: unknown) => void } {
  const error = (cause: unknown): void => onError(asRefusal(cause));
  return {
    error,
    next(snapshot) {
      try {
        if (!snapshot.metadata.fromCache) accept(snapshot);
      } catch (cause) {
        error(cause);
      }
    },
  };
}

export function docFeed<Doc>(path: string, schema: z.ZodType<Doc>): Feed<Doc | null> {
  return (onValue, onError) =>
    onSnapshot(
      doc(firebase().db, path),
      WITH_METADATA,
      observer(snapshot => onValue(parseOne(snapshot, schema)), onError),
    );
}

/** Fails with `notFound` if the document is missing, or once it goes. */
export function requiredDocFeed<Doc>(path: string, schema: z.ZodType<Doc>): Feed<Doc> {
  return (onValue, onError) =>
    docFeed(path, schema)(
      found => (found === null ? onError(new Refusal('notFound')) : onValue(found)),
      onError,
    );
}

export function listFeed<Doc>(selection: Selection<Doc>): Feed<Doc[]> {
  return (onValue, onError) =>
    onSnapshot(
      toQuery(selection),
      WITH_METADATA,
      observer<QuerySnapshot>(
        ({ docs }) =>
          onValue(
            parseEach(
              docs.filter(found => !found.metadata.hasPendingWrites),
              selection.schema,
            ),
          ),
        onError,
      ),
    );
}

export function firstValue<Value>(feed: Feed<Value>): Promise<Value> {
  let stop: (() => void) | undefined;
  const first = new Promise<Value>((resolve, reject) => {
    stop = feed(resolve, reject);
  });
  return answered(first).finally(stop);
}
