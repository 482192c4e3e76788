import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { idSchema, timeSchema } from '../core/documents';
import { bilingualSchema, type Bilingual } from '../core/language';
import { bilingualField, textIn } from '../input/bilingual';
import { amountField, because, textField } from '../input/fields';
import { mediaUrlSchema } from '../media/media';

export const GEAR_CATEGORIES = [
  'helmets',
  'clothing',
  'gloves',
  'boots',
  'armour',
  'luggage',
  'accessories',
] as const;
export type GearCategory = (typeof GEAR_CATEGORIES)[number];

export const MAX_PRODUCT_PHOTOS = 9;
export const MAX_SIZES = 20;

/** An order moves units from `stock` to `sold`, and a cancellation or a return moves them back. */
const sizeSchema = z.object({ sizeId: idSchema, label: z.string(), stock: z.int(), sold: z.int() });
export type Size = z.infer<typeof sizeSchema>;

export const productSchema = z.object({
  id: idSchema,
  brand: bilingualSchema,
  name: bilingualSchema,
  category: z.enum(GEAR_CATEGORIES),
  price: z.int(),
  /** Of all sizes together. */
  stock: z.int(),
  sizes: z.array(sizeSchema),
  photos: z.array(z.string()),
  description: bilingualSchema,
  certification: bilingualSchema,
  archived: z.boolean(),
  createdAt: timeSchema,
});
export type Product = z.infer<typeof productSchema>;

export function productTitle({ brand, name }: Product): Bilingual {
  return { zh: `${brand.zh} ${name.zh}`, en: `${textIn('en', brand)} ${textIn('en', name)}` };
}

export function stockFields(sizes: Size[]): Pick<Product, 'sizes' | 'stock'> {
  return { sizes, stock: sumBy(sizes, size => size.stock) };
}

/** What an editor types. Each size carries `sold` as it stood when the form opened. */
export const productContentSchema = z.object({
  photos: z.array(mediaUrlSchema).min(1).max(MAX_PRODUCT_PHOTOS),
  brand: bilingualField(1, 20),
  name: bilingualField(1, 40),
  category: productSchema.shape.category,
  price: amountField(1, 100_000),
  description: bilingualField(1, 2000),
  certification: bilingualField(0, 100),
  sizes: z
    .array(sizeSchema.extend({ label: textField(0, 12), stock: amountField(0, 100_000) }))
    .min(1)
    .max(MAX_SIZES)
    .superRefine((sizes, context) => {
      const labels = sizes.map(size => size.label.normalize('NFKC').toUpperCase());
      sizes.forEach(({ sizeId, label }, index) => {
        const first = sizes.findIndex(
          (other, at) => other.sizeId === sizeId || labels[at] === labels[index],
        );
        const code =
          label === '' && sizes.length > 1 ? 'required' : first < index && 'sizeRepeated';
        if (code) context.addIssue({ code: 'custom', ...because(code), path: [index, 'label'] });
      });
    }),
});
