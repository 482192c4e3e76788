import type { Product } from '../../../domain/shop/product';
import { readAisle, readProduct, type Aisle } from '../../services/shop/products';
import { queryClient } from '../../stores/queries';
import { useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useGo } from '../useGo';

export function useAisle(aisle: Aisle): Paged<Product> {
  return usePages({
    key: ['products', 'aisle', aisle],
    shared: true,
    load: after => readAisle(aisle, after),
  });
}

export function useProduct(id: string): Loadable<Product> {
  return useLoad({
    key: ['products', 'one', id],
    shared: true,
    staleTime: 0,
    load: () => readProduct(id),
  });
}

/** Opens a product's screen, which paints at once from the tile. */
export function useOpenProduct(): (product: Product) => void {
  const go = useGo();
  return product => {
    queryClient.setQueryData(['products', 'one', product.id], product);
    go.navigate('Product', { productId: product.id });
  };
}
