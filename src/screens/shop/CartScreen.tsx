import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { lineKey } from '../../../domain/shop/cart';
import { CartLineCard } from '../../components/shop/CartLineCard';
import { TotalBar } from '../../components/shop/TotalBar';
import { Button, Column, EmptyState, Screen } from '../../components/ui';
import { useOwner } from '../../hooks/accounts/useSession';
import { useCartLines, useCartProducts } from '../../hooks/shop/useCartLines';
import { useLostOrder } from '../../hooks/shop/useCheckout';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { changeLine } from '../../stores/cart';

export function CartScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const owner = useOwner();
  const lines = useCartLines();
  const products = useCartProducts();
  const chosen = lines.filter(line => line.chosen);
  useLostOrder();
  return (
    <Screen
      title={t('shop.cart.title')}
      footer={
        lines.length > 0 && (
          <TotalBar lines={chosen}>
            <Button
              grow
              label={t('shop.cart.checkOut')}
              disabled={chosen.length === 0}
              onPress={() => go.navigate('Checkout')}
            />
          </TotalBar>
        )
      }
    >
      {lines.length === 0 && (
        <EmptyState
          icon={ShoppingCart}
          title={t('shop.cart.empty')}
          text={t('shop.cart.emptyHint')}
          action={{ label: t('shop.browse'), onPress: () => go.popTo('Shop') }}
        />
      )}
      <Column gap="row">
        {lines.map(line => (
          <CartLineCard
            key={lineKey(line)}
            line={line}
            products={products}
            onChange={fields => changeLine(owner, line, fields)}
          />
        ))}
      </Column>
    </Screen>
  );
}
