import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { because, textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';

export const STAR_STEPS = [1, 2, 3, 4, 5] as const;
export const MAX_REVIEW_PHOTOS = 9;
const MAX_REVIEW_LENGTH = 2000;

export const reviewContentSchema = z.object({
  rating: z
    .int()
    .max(5)
    .refine(stars => stars >= 1, because('required')),
  text: textField(1, MAX_REVIEW_LENGTH),
  photoUrls: z.array(mediaUrlSchema).max(MAX_REVIEW_PHOTOS),
});
export type ReviewContent = z.infer<typeof reviewContentSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  modelId: idSchema,
  userId: idSchema,
  rating: z.int(),
  text: z.string(),
  photoUrls: z.array(z.string()),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** The id of a rider's one review, and one price report, of a model. */
export function ownerEntryId(modelId: string, userId: string): string {
  return `${modelId}_${userId}`;
}

export const ratingSchema = z.object({
  count: z.int(),
  average: z.number(),
  /** How many reviews gave one star, two stars, and so on. */
  histogram: z.array(z.int()),
});
export type Rating = z.infer<typeof ratingSchema>;

export function ratingOf(histogram: number[]): Rating | null {
  const count = histogram.reduce((sum, reviews) => sum + reviews, 0);
  const stars = histogram.reduce((sum, reviews, index) => sum + reviews * (index + 1), 0);
  return count === 0 ? null : { count, average: stars / count, histogram };
}
