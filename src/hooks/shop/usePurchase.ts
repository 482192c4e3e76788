import { attempt } from 'es-toolkit/util/attempt';
import { useState } from 'react';
import { MAX_QTY } from '../../../domain/shop/cart';
import type { Product, Size } from '../../../domain/shop/product';
import { addToCart } from '../../stores/cart';
import { showToast } from '../../stores/overlays';
import { errorText } from '../../utils/errorText';
import { useOwner } from '../accounts/useSession';
import { useGo } from '../useGo';
import { useLocale } from '../useLocale';

export type Intent = 'addToCart' | 'buyNow';

export interface Purchase {
  product: Product;
  size: Size | undefined;
  qty: number;
  maxQty: number;
  setSizeId: (sizeId: string) => void;
  setQty: (qty: number) => void;
  make: (intent: Intent) => void;
}

/** The size and quantity that a rider is picking. */
export function usePurchase(product: Product): Purchase {
  const { t } = useLocale();
  const go = useGo();
  const owner = useOwner();
  const [sizeId, setSizeId] = useState<string>();
  const [wanted, setQty] = useState(1);
  const size = product.sizes.find(
    one => one.stock > 0 && (one.sizeId === sizeId || product.sizes.length === 1),
  );
  const maxQty = Math.min(MAX_QTY, size?.stock ?? MAX_QTY);
  const qty = Math.min(wanted, maxQty);

  const make = (intent: Intent): void => {
    if (!size) return;
    const alone = intent === 'buyNow';
    const [error] = attempt(() => addToCart(owner, product, size, { qty, alone }));
    if (error) showToast(errorText(error), 'bad');
    else if (alone) go.navigate('Checkout');
    else showToast(t('shop.added'));
  };
  return { product, size, qty, maxQty, setSizeId, setQty, make };
}
