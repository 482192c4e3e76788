import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { DAY } from '../core/time';
import { bilingualField } from '../input/bilingual';
import { because, textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';
import { citySchema } from '../places/cities';

/** The kinds in which anyone may post. The remaining one is a group, which a rider starts. */
export const OPEN_KINDS = ['model', 'region', 'beginner'] as const;
export const CIRCLE_KINDS = [...OPEN_KINDS, 'group'] as const;
export type CircleKind = (typeof CIRCLE_KINDS)[number];

/** The most circles that one query can gather a feed from. */
export const MAX_JOINED = 30;

export const circleSchema = z.object({
  id: idSchema,
  kind: z.enum(CIRCLE_KINDS),
  name: z.string(),
  nameEn: z.string(),
  about: bilingualSchema,
  photoUrl: z.string().nullable(),
  modelId: idSchema.nullable(),
  city: z.string().nullable(),
  founderId: idSchema.nullable(),
  memberCount: z.int(),
  postCount: z.int(),
  archived: z.boolean(),
});
export type Circle = z.infer<typeof circleSchema>;

/** What staff edit. */
export const circleContentSchema = z
  .object({
    kind: z.enum(CIRCLE_KINDS),
    name: textField(1, 100),
    nameEn: textField(0, 160),
    about: bilingualField(0, 300),
    photoUrl: mediaUrlSchema.nullable(),
    modelId: idSchema.nullable(),
    city: citySchema.nullable(),
  })
  .refine(({ kind, modelId }) => kind !== 'model' || modelId, because('required', {}, 'modelId'))
  .refine(({ kind, city }) => kind !== 'group' || city, because('required', {}, 'city'));
export type CircleContent = z.infer<typeof circleContentSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  circleId: idSchema,
  userId: idSchema,
  createdAt: timeSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export function membershipPath(circleId: string, uid: string): string {
  return `memberships/${circleId}_${uid}`;
}

export const groupContentSchema = z.object({
  name: textField(2, 30),
  city: citySchema,
  about: textField(1, 300),
});
export type GroupContent = z.infer<typeof groupContentSchema>;

/** Starts a group with its founder as the first member, or changes one. */
export const saveGroup = contract({
  name: 'community.saveGroup',
  access: 'verified',
  input: groupContentSchema.extend({ id: idSchema }),
  result: z.void(),
  limit: { max: 10, perMs: DAY },
});

export const closeGroup = contract({
  name: 'community.closeGroup',
  access: 'rider',
  input: z.object({ id: idSchema }),
  result: z.void(),
});

/** Gives a model's circle, and opens it if nobody has yet. */
export const openModelCircle = contract({
  name: 'community.openModelCircle',
  access: 'rider',
  input: z.object({ modelId: idSchema }),
  result: z.object({ circleId: idSchema }),
  limit: { max: 10, perMs: DAY },
});
