import { createHash } from 'node:crypto';
import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { z } from 'zod';
import { plainDocument } from '../../../domain/core/documents';
import type { Server } from './server';
import { pagesOf } from './walk';

export const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export const idOfText = (text: string): string => digest(text).toString('hex', 0, 12);

export async function readWellFormed<Doc>(query: Query, schema: z.ZodType<Doc>): Promise<Doc[]> {
  const docs: Doc[] = [];
  for await (const page of pagesOf(query, 2000)) {
    for (const snapshot of page) {
      const parsed = schema.safeParse(plainDocument(snapshot));
      if (parsed.success) docs.push(parsed.data);
      else logError(`${snapshot.ref.path} is malformed and was not published`, parsed.error.issues);
    }
  }
  return docs;
}

interface EditionPaths {
  manifest: string;
  parts: string;
}

/** Texts for phones to keep. Each is stored as a part named by its hash, and a manifest lists them. */
export interface Edition {
  texts: string[];
  manifest?: object;
}

export function partIdsOf(manifest: DocumentSnapshot): string[] {
  return (manifest.get('partIds') ?? []) as string[];
}

export function writeEdition(
  transaction: Transaction,
  paths: EditionPaths,
  current: DocumentSnapshot,
  { texts, manifest }: Edition,
): void {
  const stored = current.ref.firestore.collection(paths.parts);
  const parts = new Map(texts.map(text => [idOfText(text), text]));
  const oldIds = partIdsOf(current);
  oldIds.filter(id => !parts.has(id)).forEach(id => transaction.delete(stored.doc(id)));
  for (const [id, text] of parts)
    if (!oldIds.includes(id)) transaction.set(stored.doc(id), { text });
  transaction.set(current.ref, { ...manifest, partIds: [...parts.keys()] });
}

/** Builds an edition and publishes it. If another was published meanwhile, it builds again. */
export async function publishEdition(
  db: Server['db'],
  paths: EditionPaths,
  build: () => Promise<Edition>,
): Promise<void> {
  const before = await db.doc(paths.manifest).get();
  const edition = await build();
  const overtaken = await db.runTransaction(async transaction => {
    const current = await transaction.get(before.ref);
    if (partIdsOf(current).join() !== partIdsOf(before).join()) return true;
    writeEdition(transaction, paths, current, edition);
    return false;
  });
  if (overtaken) await publishEdition(db, paths, build);
}
