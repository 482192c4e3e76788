import { z } from 'zod';

export const MAX_BLOCKED = 500;

/** Whom a rider has blocked, oldest first. One document, so that rules and lists need one read. */
export const blocksSchema = z.object({ userIds: z.array(z.string()) });
