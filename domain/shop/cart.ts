import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { idSchema } from '../core/documents';
import { bilingualSchema } from '../core/language';
import { productTitle, type Product, type Size } from './product';

export const MAX_LINES = 20;
export const MAX_QTY = 10;

/** Some of one size of a product, as it was when it was put in a cart or an order. */
export const lineSchema = z.object({
  productId: idSchema,
  sizeId: idSchema,
  qty: z.int().min(1).max(MAX_QTY),
  price: z.int(),
  title: bilingualSchema,
  size: z.string(),
  photoUrl: z.string().nullable(),
});
export type Line = z.infer<typeof lineSchema>;

export const wantedSchema = lineSchema.pick({
  productId: true,
  sizeId: true,
  qty: true,
  price: true,
});
export type Wanted = z.infer<typeof wantedSchema>;

export function lineKey({ productId, sizeId }: Wanted): string {
  return `${productId}/${sizeId}`;
}

export function lineOf(product: Product, { sizeId, label }: Size, qty: number): Line {
  return {
    productId: product.id,
    sizeId,
    qty,
    price: product.price,
    title: productTitle(product),
    size: label,
    photoUrl: product.photos[0] ?? null,
  };
}

export function totalOf(lines: readonly Wanted[]): number {
  return sumBy(lines, line => line.qty * line.price);
}

export function unitsOf(lines: readonly Wanted[]): number {
  return sumBy(lines, line => line.qty);
}

/** As much of a line as the shop can sell now, at today's price. Null if that is nothing. */
export function offerFor(wanted: Wanted, products: readonly Product[]): Line | null {
  const product = products.find(({ id, archived }) => id === wanted.productId && !archived);
  const size = product?.sizes.find(({ sizeId, stock }) => sizeId === wanted.sizeId && stock > 0);
  return product && size ? lineOf(product, size, Math.min(wanted.qty, size.stock)) : null;
}

export function meets(offer: Line | null, wanted: Wanted): boolean {
  return offer?.qty === wanted.qty && offer.price === wanted.price;
}
