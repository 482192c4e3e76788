import type { DocumentReference } from 'firebase-admin/firestore';
import { sumBy, uniq } from 'es-toolkit';
import type { Wanted } from '../../../domain/shop/cart';
import { productSchema, stockFields, type Product } from '../../../domain/shop/product';
import type { Server } from '../core/server';
import type { Within } from '../core/steps';
import { parseIfPresent } from '../core/store';

export function productRefs({ db }: Server, lines: readonly Wanted[]): DocumentReference[] {
  return uniq(lines.map(line => line.productId)).map(id => db.doc(`products/${id}`));
}

/** A product's stock once these lines are sold. A negative quantity comes back. */
export function afterSelling(
  product: Product,
  lines: readonly Wanted[],
): Pick<Product, 'sizes' | 'stock'> {
  return stockFields(
    product.sizes.map(size => {
      const qty = sumBy(lines, line =>
        line.productId === product.id && line.sizeId === size.sizeId ? line.qty : 0,
      );
      return { ...size, stock: size.stock - qty, sold: size.sold + qty };
    }),
  );
}

export async function restock(
  { server, transaction }: Within,
  lines: readonly Wanted[],
): Promise<void> {
  const back = lines.filter(line => line.qty > 0).map(line => ({ ...line, qty: -line.qty }));
  if (back.length === 0) return;
  for (const snapshot of await transaction.getAll(...productRefs(server, back))) {
    const product = parseIfPresent(snapshot, productSchema);
    if (product) transaction.update(snapshot.ref, afterSelling(product, back));
  }
}
