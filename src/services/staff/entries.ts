import type { z } from 'zod';
import {
  archiveEntry,
  listEntries,
  openEntry,
  saveEntry,
  type EntryKind,
  type EntrySummary,
  type OpenedEntry,
} from '../../../domain/staff/editing';
import { call } from '../firebase/call';
import type { Cursor, Page } from '../firebase/read';

export type EntryFilter = Omit<z.input<typeof listEntries.input>, 'afterId'>;

export async function readEntries(
  filter: EntryFilter,
  after: Cursor | null,
): Promise<Page<EntrySummary>> {
  const { items, lastId } = await call(listEntries, {
    ...filter,
    afterId: after && String(after[0]),
  });
  return { items, next: lastId === null ? null : [lastId] };
}

export function readEntry(kind: EntryKind, id: string): Promise<OpenedEntry> {
  return call(openEntry, { kind, id });
}

export function sendEntry(entry: z.input<typeof saveEntry.input>): Promise<void> {
  return call(saveEntry, entry);
}

export function setArchived(kind: EntryKind, id: string, archived: boolean): Promise<void> {
  return call(archiveEntry, { kind, id, archived });
}
