import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';
import { REPORT_REASONS } from './report';

export const MAX_POST_PHOTOS = 9;

export const postContentSchema = z.object({
  text: textField(1, 2000),
  photoUrls: z.array(mediaUrlSchema).max(MAX_POST_PHOTOS),
});
export type PostContent = z.infer<typeof postContentSchema>;

/** Where the fields that the server owns begin. */
export const UNTOUCHED_POST = { likeCount: 0, commentCount: 0, hidden: false };

export const postSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  userId: idSchema,
  text: z.string(),
  photoUrls: z.array(z.string()),
  likeCount: z.int(),
  /** A like that is newer than this is not yet in `likeCount`. */
  likesCountedAt: timeSchema.default(0),
  commentCount: z.int(),
  hidden: z.boolean(),
  /** What the reports that hid it say. */
  hiddenFor: z.array(z.enum(REPORT_REASONS)).default([]),
  createdAt: timeSchema,
});
export type Post = z.infer<typeof postSchema>;

export const likeSchema = z.object({ postId: idSchema, userId: idSchema, createdAt: timeSchema });

export const commentContentSchema = z.object({ text: textField(1, 500) });
export const commentSchema = likeSchema.extend({ id: idSchema, text: z.string() });
export type PostComment = z.infer<typeof commentSchema>;

export function postLink(id: string): string {
  return `/posts/${id}`;
}

/** The first words of a post, by which a notice or a shared link names it. */
export function openingOf(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, 30).join('') + (letters.length > 30 ? '…' : '');
}
