import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { HOUR } from '../core/time';

/** Counts once per account, or per install when signed out, per model per Shanghai day. */
export const recordView = contract({
  name: 'catalogue.view',
  access: 'anyone',
  input: z.object({ modelId: idSchema, installId: z.uuid() }),
  result: z.object({ counted: z.boolean() }),
  limit: { max: 600, perMs: HOUR },
});
