import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { stepRequestSchema, trackedFields, type StateTable } from '../core/stateTable';
import { because, textField } from '../input/fields';

export const REPORT_REASONS = ['spam', 'fraud', 'abuse', 'danger', 'unlawful', 'other'] as const;
const STATUSES = ['open', 'actioned', 'dismissed'] as const;

/** This many open reports by verified riders hide a post. */
export const REPORTS_TO_HIDE = 5;

export const targetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'review', 'listing', 'message', 'rider']),
  targetId: idSchema,
  /** Empty for all but a message. */
  threadId: z.string().default(''),
});
export type Target = z.output<typeof targetSchema>;

export const complaintSchema = z
  .object({ reason: z.string().pipe(z.enum(REPORT_REASONS)), note: textField(0, 300) })
  .refine(({ reason, note }) => reason !== 'other' || note, because('required', {}, 'note'));
export type Complaint = z.output<typeof complaintSchema>;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: z.enum(STATUSES),
});

export function reportPath({ targetType, threadId, targetId }: Target, uid: string): string {
  return `reports/${[targetType, threadId, targetId, uid].join('_')}`;
}

/** All the reports of one thing, with a copy of it that lasts until staff decide. */
export const reportCaseSchema = targetSchema.extend({
  ...trackedFields(STATUSES, ['report', 'dismiss', 'remove', 'suspend'], ['author']),
  authorId: idSchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
  link: z.string().nullable(),
  reportCount: z.int(),
  reasons: z.array(z.enum(REPORT_REASONS)),
  notes: z.array(z.string()),
  hidden: z.boolean(),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const CASE_TABLE: StateTable<ReportCase> = {
  parties: ({ authorId }) => [['author', authorId]],
  steps: [
    { from: ['open'], action: 'remove', who: ['staff'], to: 'actioned', needs: 'reason' },
    { from: ['open'], action: 'suspend', who: ['staff'], to: 'actioned', needs: 'reason' },
    { from: ['open'], action: 'dismiss', who: ['staff'], to: 'dismissed' },
  ],
};

export const decideCase = contract({
  name: 'community.decideCase',
  access: 'staff',
  input: stepRequestSchema,
  result: z.void(),
});
