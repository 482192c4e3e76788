import { setTimeout as sleep } from 'node:timers/promises';
import { isPlainObject, mapValues } from 'es-toolkit';
import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { plainDocument } from '../../../domain/core/documents';
import { Refusal } from '../../../domain/core/errors';

const TIME_FIELD = /(At|Until|After)$|^(at|start|end)$/;

function storedValue(value: unknown, key: string): unknown {
  if (typeof value === 'number' && TIME_FIELD.test(key)) return Timestamp.fromMillis(value);
  if (Array.isArray(value)) return value.map(item => storedValue(item, ''));
  return isPlainObject(value) ? stored(value) : value;
}

/**
 * Fields ready to write. A number named `…At`, `…Until`, `…After`, `at`, `start` or `end` is a
 * moment, and becomes a timestamp.
 */
export function stored(fields: object): DocumentData {
  return mapValues(fields as Record<string, unknown>, storedValue);
}

export function parseIfPresent<Doc>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Doc>,
): Doc | null {
  return snapshot.exists ? schema.parse(plainDocument(snapshot)) : null;
}

export function parseDoc<Doc>(snapshot: DocumentSnapshot, schema: z.ZodType<Doc>): Doc {
  const doc = parseIfPresent(snapshot, schema);
  if (doc === null) throw new Refusal('notFound');
  return doc;
}

/** Whether an Admin SDK error carries one of these codes. */
export function hasCode(error: unknown, ...codes: (string | number)[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some(code => code === error.code)
  );
}

/** Creates a document, and says false if it was already there. */
export async function createOnce(ref: DocumentReference, fields: object): Promise<boolean> {
  try {
    await ref.create(stored(fields));
    return true;
  } catch (error) {
    if (hasCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

const AMEND_ATTEMPTS = 40;
const LOST_RACE = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Changes one contended document without taking locks: it writes only if nobody wrote since it
 * read, and otherwise decides again. `decide` gives the fields to write, or null for none.
 * What it adds to `batch` commits with those fields or not at all.
 * Resolves to the snapshot that the final decision saw.
 */
export async function amend(
  ref: DocumentReference,
  decide: (current: DocumentSnapshot, batch: WriteBatch) => object | null | Promise<object | null>,
): Promise<DocumentSnapshot> {
  for (let attempt = 1; attempt <= AMEND_ATTEMPTS; attempt++) {
    const current = await ref.get();
    const batch = ref.firestore.batch();
    const fields = await decide(current, batch);
    if (!fields) return current;
    try {
      if (current.exists) batch.update(ref, stored(fields), { lastUpdateTime: current.updateTime });
      else batch.create(ref, stored(fields));
      await batch.commit();
      return current;
    } catch (error) {
      if (!hasCode(error, ...LOST_RACE)) throw error;
      await sleep(Math.random() * 20 * attempt);
    }
  }
  throw new Refusal('busy');
}

/**
 * Recomputes fields that follow from other documents, such as counts. Each run leaves a mark even
 * when nothing changed, so a slower run that counted earlier always has to count again.
 */
export async function derive(
  ref: DocumentReference,
  compute: (current: DocumentSnapshot) => Promise<object>,
): Promise<void> {
  await amend(ref, async current =>
    current.exists ? { ...(await compute(current)), derivations: FieldValue.increment(1) } : null,
  );
}
