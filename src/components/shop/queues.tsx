import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { yuan } from '../../../domain/core/figures';
import { lineKey } from '../../../domain/shop/cart';
import type { Claim } from '../../../domain/shop/claim';
import { refundDue, type GearOrder } from '../../../domain/shop/order';
import { space } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { OPEN_CLAIMS, OPEN_RETURNS, ORDERS_TO_DELIVER } from '../../services/shop/orders';
import { showAge } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { Decision } from '../queue/Decision';
import { queueKind } from '../queue/queueKind';
import { Timeline } from '../steps/Timeline';
import { Button, Card, Column, FactLines, Inline, Txt } from '../ui';
import { ClaimedItem } from './ClaimedItem';
import { Delivery } from './Delivery';
import { LineSummary } from './LineSummary';
import { OrderButtons } from './OrderButtons';
import { claimView, orderView } from './views';

function Waiting({
  orderId,
  heading,
  children,
}: {
  orderId: string;
  heading: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Card role="article">
      <Inline style={styles.heading}>
        <Column fill>
          <Txt kind="eyebrow" ink="accent">
            {heading}
          </Txt>
        </Column>
        <Button
          look="plain"
          label={t('orders.view')}
          onPress={() => go.navigate('GearOrder', { orderId })}
        />
      </Inline>
      {children}
    </Card>
  );
}

function Parcel({ item: order }: { item: GearOrder }): ReactNode {
  const { t } = useLocale();
  return (
    <Waiting
      orderId={order.id}
      heading={dotted(t(orderView.status(order.status)), showAge(order.enteredAt))}
    >
      {order.items.map(item => (
        <LineSummary key={lineKey(item)} line={item} />
      ))}
      <Delivery order={order} />
      <OrderButtons order={order} />
    </Waiting>
  );
}

function Return({ item: order }: { item: GearOrder }): ReactNode {
  const { t } = useLocale();
  const timeline = order.timeline.filter(entry => entry.at >= order.enteredAt);
  return (
    <Waiting
      orderId={order.id}
      heading={dotted(order.address?.recipient, showAge(order.enteredAt))}
    >
      {order.items.map(
        item =>
          item.returning > 0 && (
            <LineSummary key={lineKey(item)} line={{ ...item, qty: item.returning }} />
          ),
      )}
      <FactLines facts={[{ label: t('orders.toRefund'), value: yuan(refundDue(order)) }]} />
      <Timeline view={orderView} doc={{ ...order, timeline }} />
      <OrderButtons order={order} />
    </Waiting>
  );
}

function OpenClaim({ item: claim }: { item: Claim }): ReactNode {
  return (
    <Waiting orderId={claim.orderId} heading={showAge(claim.enteredAt)}>
      <ClaimedItem item={claim.item} />
      <Timeline view={claimView} doc={claim} />
      <Decision view={claimView} doc={claim} />
    </Waiting>
  );
}

export const shopQueues = [
  queueKind({
    name: 'shipping',
    label: 'orders.queues.shipping',
    waiting: ORDERS_TO_DELIVER,
    Card: Parcel,
  }),
  queueKind({
    name: 'returns',
    label: 'orders.queues.returns',
    waiting: OPEN_RETURNS,
    Card: Return,
  }),
  queueKind({
    name: 'claims',
    label: 'orders.queues.claims',
    waiting: OPEN_CLAIMS,
    Card: OpenClaim,
  }),
];

const styles = StyleSheet.create({ heading: { marginVertical: -space.sm } });
