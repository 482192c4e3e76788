import { z } from 'zod';
import { MAX_COMPARED } from '../catalogue/specSheet';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { bilingualField } from '../input/bilingual';
import { mediaUrlSchema } from '../media/media';

export const ARTICLE_TYPES = ['review', 'comparison', 'test', 'sound', 'launch'] as const;
export type ArticleType = (typeof ARTICLE_TYPES)[number];

const statusSchema = z.enum(['draft', 'published']);

/** What an editor types. */
export const articleContentSchema = z.object({
  type: z.enum(ARTICLE_TYPES),
  title: bilingualField(1, 50),
  summary: bilingualField(0, 120),
  body: bilingualField(1, 10_000),
  coverUrl: mediaUrlSchema.nullable(),
  modelIds: z.array(idSchema).max(MAX_COMPARED),
  status: statusSchema,
  archived: z.boolean(),
});
export type ArticleContent = z.output<typeof articleContentSchema>;

/** What a list keeps of an article. */
export const articleCardSchema = z.object({
  id: idSchema,
  type: z.enum(ARTICLE_TYPES),
  title: bilingualSchema,
  summary: bilingualSchema,
  coverUrl: z.string().nullable(),
  /** Null until it is first published. */
  publishedAt: timeSchema.nullable(),
});
export type ArticleCard = z.infer<typeof articleCardSchema>;

export const articleSchema = articleCardSchema.extend({
  body: bilingualSchema,
  modelIds: z.array(idSchema),
  mediaUrls: z.array(z.string()),
  status: statusSchema,
  archived: z.boolean(),
  updatedAt: timeSchema,
});
export type Article = z.infer<typeof articleSchema>;
