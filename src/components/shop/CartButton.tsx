import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { unitsOf } from '../../../domain/shop/cart';
import { useCartLines } from '../../hooks/shop/useCartLines';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../ui';

export function CartButton(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('shop.cart.title')}
      count={unitsOf(useCartLines())}
      onPress={() => go.navigate('Cart')}
    />
  );
}
