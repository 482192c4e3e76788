import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { EntrySummary } from '../../../domain/staff/editing';
import type { Server } from '../core/server';

/** How one kind of entry is edited. `Content` is what staff type, and `Doc` what is stored. */
export interface Editor<Content = unknown, Doc = unknown> {
  collection: string;
  /** Lists are in this field's order, and are searched by its beginning. */
  titleField: string;
  content: z.ZodType<Content>;
  doc: z.ZodType<Doc>;
  summaryOf(doc: Doc): Omit<EntrySummary, 'id' | 'archived'>;
  /** Needed where the stored document is not itself what the form holds. */
  contentOf?(doc: Doc, server: Server): Record<string, unknown> | Promise<Record<string, unknown>>;
  fieldsOf(server: Server, content: Content, current: Doc | null): object | Promise<object>;
  /** The ids that a search finds, where the beginning of a title is not enough. */
  search?(server: Server, query: string): Promise<string[]>;
  /** Runs in the transaction that stores `next`. It may refuse, and write whatever has to follow. */
  alongside?(
    server: Server,
    transaction: Transaction,
    next: Doc,
    change: { before: DocumentSnapshot; content?: Content },
  ): Promise<void>;
  /** Runs once the change is stored. */
  afterwards?(server: Server): Promise<unknown>;
}

export function editor<Content, Doc>(definition: Editor<Content, Doc>): Editor {
  return definition;
}
