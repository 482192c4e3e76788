import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { plainDocument } from '../../../domain/core/documents';
import { Refusal } from '../../../domain/core/errors';
import { HOUSE, mediaUrlsIn } from '../../../domain/media/media';
import {
  archiveEntry,
  listEntries,
  openEntry,
  saveEntry,
  type EntryKind,
} from '../../../domain/staff/editing';
import { accept, handle } from '../core/calls';
import type { Handler, Server } from '../core/server';
import { parseDoc, parseIfPresent, stored } from '../core/store';
import { claimUploads } from '../media/uploads';
import { auditWithin } from './audit';
import { EDITORS } from './editors';

const PAGE = 20;

const isArchived = (entry: DocumentSnapshot): boolean => entry.get('archived') === true;
const editIdOf = (entry: DocumentSnapshot): string | null =>
  (entry.get('editId') as string | undefined) ?? null;

async function findEntries(
  server: Server,
  { kind, archived, query, afterId }: z.output<typeof listEntries.input>,
): Promise<DocumentSnapshot[]> {
  const editor = EDITORS[kind];
  const entries = server.db.collection(editor.collection);
  if (query && editor.search && !archived) {
    const ids = await editor.search(server, query);
    const from = ids.indexOf(afterId ?? '') + 1;
    return Promise.all(ids.slice(from, from + PAGE).map(id => entries.doc(id).get()));
  }
  const listed = archived
    ? entries.where('archived', '==', true)
    : entries
        .where(editor.titleField, '>=', query)
        .where(editor.titleField, '<', `${query}\u{10FFFF}`);
  return (
    await (afterId ? listed.startAfter(await entries.doc(afterId).get()) : listed).limit(PAGE).get()
  ).docs;
}

interface Decision {
  fields: object;
  /** Null for the retry of an edit that is already in the audit log. */
  verb: 'created' | 'edited' | 'archived' | 'restored' | null;
}

interface EntryChange {
  kind: EntryKind;
  id: string;
  actorId: string;
  content?: unknown;
  /** What to write and how to log it, or null if there is nothing to do. */
  decide: (before: DocumentSnapshot) => Decision | null | Promise<Decision>;
}

async function changeEntry(
  server: Server,
  { kind, id, actorId, content, decide }: EntryChange,
): Promise<void> {
  const editor = EDITORS[kind];
  await server.db.runTransaction(async transaction => {
    const before = await transaction.get(server.db.collection(editor.collection).doc(id));
    const decision = await decide(before);
    if (!decision) return;
    const next = editor.doc.parse({ ...(plainDocument(before) as object), ...decision.fields });
    await editor.alongside?.(server, transaction, next, { before, content });
    transaction.set(before.ref, stored(decision.fields), {
      mergeFields: Object.keys(decision.fields),
    });
    if (decision.verb === null) return;
    auditWithin(transaction, server, {
      actorId,
      action: `staff.audit.${decision.verb}`,
      subject: editor.summaryOf(next).title,
      link: `/staff/entries/${kind}/edit?id=${id}`,
    });
  });
  await editor.afterwards?.(server);
}

export const editingHandlers: Handler[] = [
  handle(listEntries, async (server, request) => {
    const editor = EDITORS[request.kind];
    const found = await findEntries(server, request);
    const items = found.flatMap(entry => {
      const doc = editor.doc.safeParse(plainDocument(entry));
      return doc.success && isArchived(entry) === request.archived
        ? { id: entry.id, archived: request.archived, ...editor.summaryOf(doc.data) }
        : [];
    });
    return { items, lastId: found[PAGE - 1]?.id ?? null };
  }),

  handle(openEntry, async (server, { kind, id }) => {
    const editor = EDITORS[kind];
    const entry = await server.db.collection(editor.collection).doc(id).get();
    const doc = parseDoc(entry, editor.doc);
    return {
      content: (await editor.contentOf?.(doc, server)) ?? { ...(doc as object) },
      archived: isArchived(entry),
      editId: editIdOf(entry),
    };
  }),

  handle(saveEntry, async (server, { kind, id, editId, basedOn, content: typed }, staff) => {
    const editor = EDITORS[kind];
    const content = accept(editor.content, typed);
    await claimUploads(server, mediaUrlsIn(content), { ownerId: HOUSE, visibility: 'public' });
    await changeEntry(server, {
      kind,
      id,
      content,
      actorId: staff.uid,
      async decide(before) {
        if (![basedOn, editId].includes(editIdOf(before))) throw new Refusal('editedMeanwhile');
        const fields = await editor.fieldsOf(server, content, parseIfPresent(before, editor.doc));
        const verb = before.exists ? 'edited' : 'created';
        return {
          fields: { ...fields, editId, archived: isArchived(before) },
          verb: editIdOf(before) === editId ? null : verb,
        };
      },
    });
  }),

  handle(archiveEntry, (server, { kind, id, archived }, staff) =>
    changeEntry(server, {
      kind,
      id,
      actorId: staff.uid,
      decide(before) {
        if (!before.exists) throw new Refusal('notFound');
        return isArchived(before) === archived
          ? null
          : { fields: { archived }, verb: archived ? 'archived' : 'restored' };
      },
    }),
  ),
];
