import { productSchema, type GearCategory, type Product } from '../../../domain/shop/product';
import {
  readByIds,
  readDoc,
  readPage,
  type Cursor,
  type Page,
  type Selection,
} from '../firebase/read';

const PRODUCTS = { from: 'products', schema: productSchema };

const ORDERS = {
  newest: [['createdAt', 'desc']],
  cheapest: [['price', 'asc']],
  dearest: [['price', 'desc']],
} satisfies Record<string, Selection<Product>['orderBy']>;

export interface Aisle {
  category: GearCategory | 'all';
  sort: keyof typeof ORDERS;
}

export function readAisle({ category, sort }: Aisle, after: Cursor | null): Promise<Page<Product>> {
  const where: Selection<Product>['where'] = [['archived', '==', false]];
  if (category !== 'all') where.push(['category', '==', category]);
  return readPage({ ...PRODUCTS, where, orderBy: ORDERS[sort] }, after);
}

export function readProduct(id: string): Promise<Product> {
  return readDoc(`products/${id}`, productSchema);
}

export async function readProducts(ids: readonly string[]): Promise<Product[]> {
  return [...(await readByIds(PRODUCTS, ids)).values()];
}
