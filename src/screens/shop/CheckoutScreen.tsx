import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { lineKey, totalOf } from '../../../domain/shop/cart';
import { AddressChoice } from '../../components/shop/AddressChoice';
import { CheckoutBar } from '../../components/shop/CheckoutBar';
import { LineChange, LineSummary } from '../../components/shop/LineSummary';
import { PromiseRows } from '../../components/shop/Promises';
import { Card, Column, EmptyState, FactLines, Screen } from '../../components/ui';
import { useAddressBook } from '../../hooks/shop/useAddresses';
import { useCheckout } from '../../hooks/shop/useCheckout';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';

export function CheckoutScreen(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const book = useAddressBook();
  const checkout = useCheckout();
  const { lines, products } = checkout;
  if (lines.length === 0)
    return (
      <Screen title={t('shop.checkout.title')}>
        <EmptyState
          icon={ShoppingCart}
          title={t('shop.checkout.empty')}
          action={{ label: t('shop.checkout.toCart'), onPress: () => go.popTo('Cart') }}
        />
      </Screen>
    );
  return (
    <Screen
      title={t('shop.checkout.title')}
      footer={<CheckoutBar {...checkout} addressId={book.chosen?.id} />}
    >
      <AddressChoice book={book} />
      <Card gap="md">
        {lines.map(line => (
          <Column key={lineKey(line)} role="article" gap="sm">
            <LineSummary line={line} />
            <LineChange line={line} products={products} />
          </Column>
        ))}
        <FactLines
          facts={[
            { label: t('shop.shipping'), value: t('shop.free') },
            { label: t('shop.total'), value: yuan(totalOf(lines)) },
          ]}
        />
      </Card>
      <PromiseRows />
    </Screen>
  );
}
