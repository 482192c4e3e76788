import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { mobileField } from '../input/contact';
import { textField } from '../input/fields';
import { citySchema } from '../places/cities';

export const addressContentSchema = z.object({
  recipient: textField(1, 30),
  phone: mobileField,
  city: citySchema,
  street: textField(5, 120),
});

/** Where a parcel goes. An order keeps its own copy. */
export const destinationSchema = z.object({
  recipient: z.string(),
  phone: z.string(),
  city: z.string(),
  street: z.string(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const addressSchema = destinationSchema.extend({
  id: idSchema,
  userId: idSchema,
  createdAt: timeSchema,
});
export type Address = z.infer<typeof addressSchema>;
