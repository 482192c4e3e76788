import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { opened, stepRequestSchema } from '../core/stateTable';
import { DAY, dayOf } from '../core/time';
import { amountField, because, reject, textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';
import { citySchema } from '../places/cities';
import { EMISSION_STANDARDS, LISTING_TABLE, type Listing } from './listing';
import { parseMonth } from './registration';

export const LISTING_PHOTOS = { min: 3, max: 12 };
const FIRST_YEAR = 1980;

const priceField = amountField(1, 2_000_000);

/** A small whole number, which may be typed with its measure word: `2021款`, `1次`. */
const countField = (max: number): ReturnType<typeof amountField> =>
  z
    .union([z.string().overwrite(text => text.replace(/(年款?|款|次)\s*$/, '')), z.number()])
    .pipe(amountField(0, max));

export const listingContentSchema = z.object({
  photoUrls: z
    .array(mediaUrlSchema)
    .overwrite(urls => [...new Set(urls)])
    .min(LISTING_PHOTOS.min)
    .max(LISTING_PHOTOS.max),
  modelId: idSchema,
  year: countField(9999),
  registeredMonth: textField(1, 40).transform(
    (text, context) => parseMonth(text) ?? reject(context, 'monthUnclear'),
  ),
  km: amountField(0, 1_000_000),
  price: priceField,
  city: citySchema,
  transfers: countField(30),
  emission: z.string().pipe(z.enum(EMISSION_STANDARDS)),
  faults: textField(0, 500),
  description: textField(1, 2000),
});
export type ListingContent = z.output<typeof listingContentSchema>;

/** The content's rules together with those that depend on today's date. */
export function datedContentSchema(now: number): typeof listingContentSchema {
  const thisMonth = dayOf(now).slice(0, 7);
  const years = { min: FIRST_YEAR, max: parseInt(thisMonth, 10) };
  const { year, registeredMonth } = listingContentSchema.shape;
  return (
    listingContentSchema
      .extend({
        year: year.refine(
          value => value >= years.min && value <= years.max,
          because('yearOutside', years),
        ),
        registeredMonth: registeredMonth.refine(
          month => month <= thisMonth,
          because('monthInFuture'),
        ),
      })
      // A model year goes on sale during the year before it.
      .refine(
        bike => parseInt(bike.registeredMonth, 10) >= bike.year - 1,
        because('registeredTooEarly', {}, 'registeredMonth'),
      )
  );
}

/** What a listing copies from its model, so that it can be filtered and shown without it. */
export type ModelFacts = Pick<Listing, 'brandId' | 'title' | 'powertrain'>;

export function submittedListing(
  fields: ListingContent & ModelFacts & Pick<Listing, 'id' | 'sellerId'>,
  at: number,
): Listing {
  return opened(
    LISTING_TABLE,
    { action: 'submit', by: 'seller', at },
    {
      ...fields,
      status: 'pending_review',
      approved: false,
      rejectReason: null,
      livePrice: null,
      cutFrom: null,
      orderId: null,
      heldUntil: null,
      listedAt: null,
      createdAt: at,
    },
  );
}

/** Submits a listing, or changes one. A change that only lowers a live price skips review. */
export const saveListing = contract({
  name: 'market.saveListing',
  access: 'verified',
  input: listingContentSchema.extend({ id: idSchema }),
  result: z.void(),
  limit: { max: 30, perMs: DAY },
});

export const priceCutSchema = z.object({ price: priceField });

export const cutPrice = contract({
  name: 'market.cutPrice',
  access: 'verified',
  input: priceCutSchema.extend({ id: idSchema }),
  result: z.void(),
  limit: { max: 10, perMs: DAY },
});

/** The steps that change no content. The state table says who may take each. */
export const stepListing = contract({
  name: 'market.stepListing',
  access: 'rider',
  input: stepRequestSchema.refine(({ action }) =>
    ['approve', 'reject', 'withdraw', 'relist'].includes(action),
  ),
  result: z.void(),
});
