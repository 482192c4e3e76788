import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { stepRequestSchema, trackedFields, type StateTable } from '../core/stateTable';
import { DAY, startOfDay } from '../core/time';
import { because } from '../input/fields';
import { DEALING_SIDES, dealingParties, dealingSchema, requestFormSchema } from './dealing';
import { quoteSchema } from './quote';

export const MAX_DEALERS = 3;

export const enquirySchema = dealingSchema.extend({
  ...trackedFields(
    ['open', 'answered', 'closed'],
    ['ask', 'quote', 'requote', 'decline', 'finish', 'close', 'lapse', 'expire', 'callOff'],
    DEALING_SIDES,
  ),
  /** Shared by the enquiries that were sent together. */
  groupId: idSchema,
  modelId: idSchema,
  threadId: idSchema,
  quote: quoteSchema.nullable(),
});
export type Enquiry = z.infer<typeof enquirySchema>;

export const ENQUIRY_TABLE: StateTable<Enquiry> = {
  parties: dealingParties,
  steps: [
    { from: ['open'], action: 'decline', who: ['merchant'], to: 'closed', needs: 'reason' },
    { from: ['open'], action: 'quote', who: ['merchant'], to: 'answered' },
    {
      from: ['open'],
      action: 'lapse',
      who: ['system'],
      to: 'closed',
      deadline: ({ createdAt }) => createdAt + 7 * DAY,
    },
    { from: ['answered'], action: 'requote', who: ['merchant'], to: 'answered' },
    { from: ['answered'], action: 'finish', who: ['merchant'], to: 'closed' },
    {
      from: ['answered'],
      action: 'expire',
      who: ['system'],
      to: 'closed',
      deadline: ({ quote, enteredAt }) =>
        (quote ? startOfDay(quote.validUntil) + DAY : enteredAt) + 7 * DAY,
    },
    { from: ['open', 'answered'], action: 'close', who: ['rider'], to: 'closed' },
    { from: ['open', 'answered'], action: 'callOff', who: ['system'], to: 'closed' },
  ],
};

export const enquiryFormSchema = requestFormSchema.extend({
  modelId: idSchema,
  merchantIds: z
    .array(idSchema)
    .overwrite(ids => [...new Set(ids)])
    .refine(
      ids => ids.length > 0 && ids.length <= MAX_DEALERS,
      because('dealersNeeded', { max: MAX_DEALERS }),
    ),
});

/** Makes one enquiry for each dealer, with the ids `<groupId>-0`, `-1` and `-2`. */
export const askForPrice = contract({
  name: 'merchants.ask',
  access: 'verified',
  input: enquiryFormSchema.extend({ groupId: idSchema.max(100) }),
  result: z.void(),
  limit: { max: 10, perMs: DAY },
});

export const giveQuote = contract({
  name: 'merchants.quote',
  access: 'merchant',
  input: quoteSchema.extend({ id: idSchema }),
  result: z.void(),
  limit: { max: 500, perMs: DAY },
});

export const stepEnquiry = contract({
  name: 'merchants.stepEnquiry',
  access: 'rider',
  input: stepRequestSchema.refine(({ action }) => ['decline', 'finish', 'close'].includes(action)),
  result: z.void(),
});
