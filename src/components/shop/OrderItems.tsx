import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { yuan } from '../../../domain/core/figures';
import { lineKey } from '../../../domain/shop/cart';
import { claimIdOf } from '../../../domain/shop/claim';
import {
  compensatedOf,
  refundedOf,
  type GearOrder,
  type OrderItem,
} from '../../../domain/shop/order';
import { colors, space } from '../../constants/theme';
import { useOwner } from '../../hooks/accounts/useSession';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button, Card, Column, FactLines, Inline, Pill, type Fact } from '../ui';
import { LineLink } from './LineSummary';

function AfterSale({
  order,
  item,
  position,
}: {
  order: GearOrder;
  item: OrderItem;
  position: number;
}): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const own = useOwner() === order.userId;
  return (
    <Inline wrap style={styles.afterSale}>
      {item.returning > 0 && (
        <Pill tone="caution" label={t('orders.returning', { qty: item.returning })} />
      )}
      {item.returned > 0 && <Pill label={t('orders.returned', { qty: item.returned })} />}
      {item.claim ? (
        <Button
          look="plain"
          label={t(`orders.claim.status.${item.claim}`)}
          onPress={() => go.navigate('Claim', { claimId: claimIdOf(order.id, position) })}
        />
      ) : (
        own && (
          <Button
            look="plain"
            label={t('orders.claim.file')}
            onPress={() =>
              go.navigate('FileClaim', { orderId: order.id, position: String(position) })
            }
          />
        )
      )}
    </Inline>
  );
}

/** What was bought, what became of each item, and the money. */
export function OrderItems({ order }: { order: GearOrder }): ReactNode {
  const { t } = useLocale();
  const back = (label: string, amount: number): Fact[] =>
    amount > 0 ? [{ label, value: yuan(amount), ink: 'good' }] : [];
  return (
    <Card>
      {order.items.map((item, position) => (
        <Column key={lineKey(item)} style={styles.item}>
          <LineLink line={item} />
          {order.deliveredAt !== null && (
            <AfterSale order={order} item={item} position={position} />
          )}
        </Column>
      ))}
      <FactLines
        facts={[
          { label: t('shop.shipping'), value: t('shop.free') },
          { label: t('shop.total'), value: yuan(order.total) },
          ...back(t('orders.refunded'), refundedOf(order)),
          ...back(t('orders.compensated'), compensatedOf(order)),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.row, borderBottomWidth: 1, borderColor: colors.hairline },
  afterSale: { justifyContent: 'flex-end', marginBottom: -space.sm },
});
