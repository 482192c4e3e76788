import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { unitsOf } from '../../../domain/shop/cart';
import { useCartLines } from '../../hooks/shop/useCartLines';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Row, RowGroup } from '../ui';

export function ShopRows(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <RowGroup title={t('shop.title')}>
      <Row icon={Package} label={t('orders.title')} onPress={() => go.navigate('GearOrders')} />
      <Row
        icon={ShoppingCart}
        label={t('shop.cart.title')}
        count={unitsOf(useCartLines())}
        onPress={() => go.navigate('Cart')}
      />
      <Row icon={MapPin} label={t('shop.address.title')} onPress={() => go.navigate('Addresses')} />
    </RowGroup>
  );
}
