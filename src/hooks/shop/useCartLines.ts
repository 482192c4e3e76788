import { uniq } from 'es-toolkit/array/uniq';
import { useStore } from 'zustand';
import type { Product } from '../../../domain/shop/product';
import { readProducts } from '../../services/shop/products';
import { cartStore, type CartLine } from '../../stores/cart';
import { useOwner } from '../accounts/useSession';
import { useLoad } from '../data/useLoad';

export function useCartLines(): CartLine[] {
  return useStore(cartStore(useOwner()), cart => cart.lines);
}

/** The cart's products as they are today. The cart shows without them, so it opens at once and offline. */
export function useCartProducts(): Product[] | undefined {
  const ids = uniq(useCartLines().map(line => line.productId)).sort();
  return useLoad({
    key: ['products', 'cart', ids],
    enabled: ids.length > 0,
    staleTime: 0,
    load: () => readProducts(ids),
  }).data;
}
