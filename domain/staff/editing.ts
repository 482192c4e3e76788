import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { textField } from '../input/fields';

export const ENTRY_KINDS = [
  'brand',
  'model',
  'article',
  'question',
  'tip',
  'lesson',
  'route',
  'product',
  'circle',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

const entry = z.object({ kind: z.enum(ENTRY_KINDS), id: idSchema });

const summarySchema = z.object({
  id: idSchema,
  title: bilingualSchema,
  detail: z.string().optional(),
  photoUrl: z.string().nullish(),
  draft: z.boolean().optional(),
  archived: z.boolean(),
});
export type EntrySummary = z.infer<typeof summarySchema>;

export const listEntries = contract({
  name: 'staff.listEntries',
  access: 'staff',
  input: z.object({
    kind: entry.shape.kind,
    archived: z.boolean(),
    query: textField(0, 60),
    afterId: idSchema.nullable(),
  }),
  result: z.object({ items: z.array(summarySchema), lastId: idSchema.nullable() }),
});

const openedSchema = z.object({
  content: z.record(z.string(), z.unknown()),
  archived: z.boolean(),
  /** Names the last edit. */
  editId: z.string().nullable(),
});
export type OpenedEntry = z.infer<typeof openedSchema>;

export const openEntry = contract({
  name: 'staff.openEntry',
  access: 'staff',
  input: entry,
  result: openedSchema,
});

/** Refused if anyone else has saved since `basedOn`. The content is checked by its kind's schema. */
export const saveEntry = contract({
  name: 'staff.saveEntry',
  access: 'staff',
  input: entry.extend({ content: z.unknown(), editId: idSchema, basedOn: z.string().nullable() }),
  result: z.void(),
});

/** Takes an entry out of riders' lists, or puts it back. Nothing is deleted, since others may refer to it. */
export const archiveEntry = contract({
  name: 'staff.archiveEntry',
  access: 'staff',
  input: entry.extend({ archived: z.boolean() }),
  result: z.void(),
});
