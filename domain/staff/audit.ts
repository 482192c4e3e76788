import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';

export const auditEntrySchema = z.object({
  id: idSchema,
  /** The staff member or merchant who acted. Null once their account is deleted, or for an operator's command. */
  actorId: idSchema.nullable(),
  /** The locale key of what was done, such as `market.audit.approved`. */
  action: z.templateLiteral([z.string(), '.audit.', z.string()]),
  /** What it was done to, in words. It never names a rider: `riderId` does, so that deletion can clear it. */
  subject: z.union([z.string(), bilingualSchema]),
  riderId: idSchema.nullable(),
  link: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: timeSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
