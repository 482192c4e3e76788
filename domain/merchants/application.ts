import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { stepRequestSchema, trackedFields, type StateTable } from '../core/stateTable';
import { DAY } from '../core/time';
import { textField } from '../input/fields';
import { MERCHANT_KINDS, merchantPageSchema, merchantPhotosField } from './merchant';

/** Its id is its applicant's uid. */
export const applicationSchema = z.object({
  ...trackedFields(
    ['pending', 'approved', 'rejected'],
    ['submit', 'approve', 'reject'],
    ['applicant'],
  ),
  /** The id that the merchant gets on approval. */
  merchantId: idSchema,
  kind: z.enum(MERCHANT_KINDS),
  name: z.string(),
  credentialUrls: z.array(z.string()),
  page: merchantPageSchema,
});
export type Application = z.infer<typeof applicationSchema>;

export const APPLICATION_TABLE: StateTable<Application> = {
  parties: ({ id }) => [['applicant', id]],
  steps: [
    { from: ['pending'], action: 'reject', who: ['staff'], to: 'rejected', needs: 'reason' },
    { from: ['pending'], action: 'approve', who: ['staff'], to: 'approved' },
    { from: ['pending', 'rejected'], action: 'submit', who: ['applicant'], to: 'pending' },
  ],
};

export const applicationFormSchema = merchantPageSchema.extend({
  kind: z.enum(MERCHANT_KINDS),
  name: textField(2, 40),
  credentialUrls: merchantPhotosField.min(1),
});

/** Applies, or changes an application that is not yet approved. */
export const applyAsMerchant = contract({
  name: 'merchants.apply',
  access: 'verified',
  input: applicationFormSchema,
  result: z.void(),
  limit: { max: 10, perMs: DAY },
});

export const decideApplication = contract({
  name: 'merchants.decide',
  access: 'staff',
  input: stepRequestSchema.refine(({ action }) => action !== 'submit'),
  result: z.void(),
});
