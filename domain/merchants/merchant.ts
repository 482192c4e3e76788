import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { DAY } from '../core/time';
import { amountField, textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';
import { citySchema } from '../places/cities';
import { pointSchema, type Point } from '../places/geo';
import { businessPhoneField } from './businessPhone';
import { hoursSchema } from './hours';

export const MERCHANT_KINDS = ['dealer', 'repair', 'rental', 'school'] as const;
export type MerchantKind = (typeof MERCHANT_KINDS)[number];

export const MAX_MERCHANT_PHOTOS = 6;
export const merchantPhotosField = z.array(mediaUrlSchema).max(MAX_MERCHANT_PHOTOS);

/** What a merchant may change without staff. The name and kind were checked against their papers. */
export const merchantPageSchema = z.object({
  photoUrls: merchantPhotosField,
  about: textField(0, 500),
  city: citySchema,
  address: textField(1, 100),
  place: pointSchema.nullable().pipe(pointSchema),
  phone: businessPhoneField,
  hours: hoursSchema,
  brandIds: z
    .array(idSchema)
    .overwrite(ids => [...new Set(ids)])
    .max(20),
  offersTowing: z.boolean(),
  /** How many bikes a repair shop takes in one slot. */
  bays: amountField(1, 20),
});
export type MerchantPage = z.output<typeof merchantPageSchema>;

export const merchantSchema = pointSchema.extend({
  id: idSchema,
  ownerUserId: idSchema,
  kind: z.enum(MERCHANT_KINDS),
  name: z.string(),
  /** Approved by staff, and not suspended. */
  verified: z.boolean(),
  photoUrls: z.array(z.string()),
  about: z.string(),
  city: z.string(),
  address: z.string(),
  phone: z.string(),
  hours: hoursSchema,
  brandIds: z.array(z.string()),
  offersTowing: z.boolean(),
  bays: z.int(),
  /** The price of its cheapest offer. */
  fromPrice: z.int().nullable(),
  /** A slot for each repair booking that holds one. */
  taken: z.array(z.string()),
});
export type Merchant = z.infer<typeof merchantSchema>;

/** A page as it is stored, without what belongs to other kinds. */
export function pageFields(
  kind: MerchantKind,
  { place, ...page }: MerchantPage,
): Omit<MerchantPage, 'place'> & Point {
  return {
    ...page,
    ...place,
    brandIds: kind === 'dealer' ? page.brandIds : [],
    offersTowing: kind === 'repair' && page.offersTowing,
  };
}

export function merchantLink(id: string): string {
  return `/merchants/${id}`;
}

export const saveMerchantPage = contract({
  name: 'merchants.savePage',
  access: 'merchant',
  input: merchantPageSchema,
  result: z.void(),
  limit: { max: 50, perMs: DAY },
});
