import { z } from 'zod';
import { contract } from '../core/contract';
import { idSchema } from '../core/documents';
import { stepRequestSchema } from '../core/stateTable';
import { HOUR } from '../core/time';
import { because, textField } from '../input/fields';
import { lineKey, MAX_LINES, MAX_QTY, wantedSchema } from './cart';

export const MAX_UNPAID_ORDERS = 3;

const basketSchema = z.object({
  id: idSchema.max(64),
  items: z
    .array(wantedSchema)
    .min(1)
    .max(MAX_LINES)
    .refine(items => new Set(items.map(lineKey)).size === items.length),
});
export type Basket = z.infer<typeof basketSchema>;

/** Holds stock, if it is all there at the prices that the rider saw. It gives what the order of that id holds. */
export const placeGearOrder = contract({
  name: 'shop.placeOrder',
  access: 'verified',
  input: basketSchema.extend({ addressId: idSchema }),
  result: basketSchema,
  limit: { max: 30, perMs: HOUR },
});

/** Takes every step but those of the two calls below. */
export const stepGearOrder = contract({
  name: 'shop.stepOrder',
  access: 'rider',
  input: stepRequestSchema.refine(
    ({ action }) => !['ship', 'retrack', 'askReturn'].includes(action),
  ),
  result: z.void(),
});

const onVersion = { id: idSchema, seen: z.int() };

export const shipmentSchema = z.object({
  carrier: textField(1, 30),
  trackingNumber: textField(1, 60)
    .transform(text =>
      text
        .normalize('NFKC')
        .replace(/[\s\u200b-\u200f]/g, '')
        .toUpperCase(),
    )
    .refine(text => /^[A-Z\d-]{6,32}$/.test(text), because('trackingInvalid')),
});

export const shipGearOrder = contract({
  name: 'shop.ship',
  access: 'staff',
  input: shipmentSchema.extend({ ...onVersion, action: z.enum(['ship', 'retrack']) }),
  result: z.void(),
});

export const returnSchema = z.object({
  /** How many of each of the order's items go back. */
  quantities: z
    .array(z.int().min(0).max(MAX_QTY))
    .max(MAX_LINES)
    .refine(quantities => quantities.some(qty => qty > 0), because('nothingToReturn')),
});

export const askReturn = contract({
  name: 'shop.askReturn',
  access: 'rider',
  input: returnSchema.extend(onVersion),
  result: z.void(),
});
