import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { amountField, orBlank, textField } from '../input/fields';

export const bikeContentSchema = z.object({
  modelId: idSchema,
  nickname: textField(0, 24),
  year: orBlank(amountField(1900, 2100)),
  km: orBlank(amountField(0, 2_000_000)),
});
export type BikeContent = z.output<typeof bikeContentSchema>;

/** A bike in a rider's garage. */
export const bikeSchema = bikeContentSchema.extend({
  id: idSchema,
  userId: idSchema,
  createdAt: timeSchema,
});
export type Bike = z.output<typeof bikeSchema>;

export const MAX_FAVOURITES = 200;

/** The ids that a rider hearted, oldest first. One document, so every heart costs one read in all. */
export const favouritesSchema = z.object({
  model: z.array(z.string()).default([]),
  route: z.array(z.string()).default([]),
  listing: z.array(z.string()).default([]),
});
export type Favourites = z.infer<typeof favouritesSchema>;
export type FavouriteKind = keyof Favourites;
