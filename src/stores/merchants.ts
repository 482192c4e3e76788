import { z } from 'zod';
import { riderStore } from './kept';

/** The name and number that the rider last gave a merchant, to fill in the next form. */
export const lastContactStore = riderStore(
  'lastContact',
  z.object({ name: z.string().catch(''), phone: z.string().catch('') }),
);
