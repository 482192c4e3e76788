import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';
import { riderStore } from './kept';

const draftSchema = z.object({
  values: z.record(z.string(), z.unknown()),
  /** Goes with every try at sending the draft, so that it makes one thing however often it is sent. */
  requestId: z.string(),
  title: z.string().optional(),
  savedAt: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Drafts by the path of their form. */
export const draftsStore = riderStore(
  'drafts',
  z.object({ drafts: z.record(z.string(), draftSchema.optional().catch(undefined)).catch({}) }),
);

export function saveDraft(owner: string, path: string, draft: Omit<Draft, 'savedAt'>): void {
  draftsStore(owner).setState(({ drafts }) => ({
    drafts: { ...drafts, [path]: { ...draft, savedAt: Date.now() } },
  }));
}

export function dropDraft(owner: string, path: string): void {
  draftsStore(owner).setState(({ drafts }) => ({ drafts: omit(drafts, [path]) }));
}
