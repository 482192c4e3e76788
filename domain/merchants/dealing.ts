import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { mobileField } from '../input/contact';
import { textField } from '../input/fields';

export const DEALING_SIDES = ['rider', 'merchant'] as const;
export type DealingCollection = 'enquiries' | 'bookings';

/** What enquiries and bookings share. Either account is null once it is deleted. */
export const dealingSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  merchantUserId: idSchema.nullable(),
  merchantId: idSchema,
  merchantName: z.string(),
  title: bilingualSchema,
  /** The rider's words. */
  note: z.string(),
  createdAt: timeSchema,
});
export type Dealing = z.infer<typeof dealingSchema>;

export function dealingParties(
  dealing: Dealing,
): [(typeof DEALING_SIDES)[number], string | null][] {
  return [
    ['rider', dealing.userId],
    ['merchant', dealing.merchantUserId],
  ];
}

export const STAGES = ['waiting', 'active', 'over'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_STATUSES: Record<Stage, readonly string[]> = {
  waiting: ['open', 'requested'],
  active: ['answered', 'confirmed'],
  over: ['closed', 'declined', 'done', 'cancelled'],
};

export function isOver({ status }: { status: string }): boolean {
  return STAGE_STATUSES.over.includes(status);
}

/** How to reach the rider. Only the merchant can read it, and it is deleted when the dealing is over. */
export const contactSchema = z.object({ name: textField(1, 30), phone: mobileField });
export type Contact = z.output<typeof contactSchema>;

export function contactPath(collection: DealingCollection, id: string): string {
  return `riderContacts/${collection}_${id}`;
}

export const requestFormSchema = contactSchema.extend({ note: textField(0, 300) });
