import { z } from 'zod';

/** A document id. It can never name another path. */
export const idSchema = z
  .string()
  .min(1)
  .regex(/^[A-Za-z0-9][\w-]{0,159}$/);

/** A moment in milliseconds. Firestore holds it as a timestamp. */
export const timeSchema = z.number();

function hasMillis(value: object): value is { toMillis(): number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

function withMillis(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (hasMillis(value)) return value.toMillis();
  if (Array.isArray(value)) return value.map(withMillis);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, withMillis(field)]));
}

/** A snapshot from either Firestore SDK as plain JSON: its id, and milliseconds for timestamps. */
export function plainDocument(snapshot: { id: string; data(): object | undefined }): unknown {
  return withMillis({ ...snapshot.data(), id: snapshot.id });
}
