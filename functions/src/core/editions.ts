import { createHash } from 'node:crypto';
import type { Query } from 'firebase-admin/firestore';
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

/** Publishes texts for phones to keep: each as a part named by its hash, and a manifest that lists them. */
export async function publishEdition(
  db: Server['db'],
  paths: { manifest: string; parts: string },
  build: () => Promise<{ texts: string[]; manifest?: object }>,
): Promise<void> {
  const manifestRef = db.doc(paths.manifest);
  const { readTime } = await manifestRef.get();
  const { texts, manifest } = await build();
  const parts = new Map(texts.map(text => [idOfText(text), text]));

  await db.runTransaction(async transaction => {
    const current = await transaction.get(manifestRef);
    // A run that began later has seen everything that this one saw.
    if (current.exists && current.get('readAt') > readTime) return;
    const oldIds = (current.get('partIds') ?? []) as string[];
    oldIds
      .filter(id => !parts.has(id))
      .forEach(id => transaction.delete(db.doc(`${paths.parts}/${id}`)));
    for (const [id, text] of parts)
      if (!oldIds.includes(id)) transaction.set(db.doc(`${paths.parts}/${id}`), { text });
    transaction.set(manifestRef, { ...manifest, partIds: [...parts.keys()], readAt: readTime });
  });
}
