import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { DAY } from '../core/time';
import { amountField, because, orBlank, textField } from '../input/fields';
import { merchantPhotosField } from './merchant';

export const MAX_OFFERS = 50;

/** What can be booked: a repair shop's service, a rental firm's vehicle or a school's course. */
export const offerSchema = z.object({
  id: idSchema,
  kind: z.enum(['repair', 'rental', 'school']),
  merchantId: idSchema,
  merchantName: z.string(),
  city: z.string(),
  /** Follows its merchant's `verified`. */
  listed: z.boolean(),
  title: bilingualSchema,
  details: z.string(),
  /** A vehicle's is for one day, and a course's is the in-app price. */
  price: z.int(),
  listPrice: z.int().nullable(),
  vehicle: z
    .object({ modelId: idSchema, deposit: z.int(), licence: z.enum(['none', 'F', 'E', 'D']) })
    .nullable(),
  photoUrls: z.array(z.string()),
  /** Its first photo, or else its model's. */
  coverUrl: z.string().nullable(),
  /** The days for which bookings hold a vehicle. */
  taken: z.array(z.string()),
});
export type Offer = z.infer<typeof offerSchema>;
export type OfferKind = Offer['kind'];

const MAX_PRICE = 200_000;

export const offerFormSchema = z.object({
  name: textField(0, 40),
  details: textField(0, 300),
  price: amountField(0, MAX_PRICE),
  listPrice: orBlank(amountField(1, MAX_PRICE)),
  modelId: idSchema.nullable(),
  deposit: orBlank(amountField(0, MAX_PRICE)),
  photoUrls: merchantPhotosField,
});
export type OfferContent = z.output<typeof offerFormSchema>;

const { name, listPrice, modelId, deposit } = offerFormSchema.shape;
const isGiven = (value: unknown): boolean => value !== null;
const named = offerFormSchema.extend({ name: name.min(1) });

/** What each kind has to fill in. */
export const OFFER_RULES: Record<OfferKind, typeof offerFormSchema> = {
  repair: named,
  school: named
    .extend({ listPrice: listPrice.refine(isGiven, because('required')) })
    .refine(
      course => course.price <= (course.listPrice ?? Infinity),
      because('aboveListPrice', {}, 'price'),
    ),
  rental: offerFormSchema.extend({
    modelId: modelId.refine(isGiven, because('required')),
    deposit: deposit.refine(isGiven, because('required')),
  }),
};

export function discountOf(offer: Offer): number {
  return (offer.listPrice ?? offer.price) - offer.price;
}

export const saveOffer = contract({
  name: 'merchants.saveOffer',
  access: 'merchant',
  input: offerFormSchema.extend({ id: idSchema }),
  result: z.void(),
  limit: { max: 200, perMs: DAY },
});

export const removeOffer = contract({
  name: 'merchants.removeOffer',
  access: 'merchant',
  input: z.object({ id: idSchema }),
  result: z.void(),
});
