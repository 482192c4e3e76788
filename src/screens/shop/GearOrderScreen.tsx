import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { returnsCloseAt, type GearOrder } from '../../../domain/shop/order';
import { PayButton } from '../../components/payments/PayButton';
import { Delivery } from '../../components/shop/Delivery';
import { OrderButtons } from '../../components/shop/OrderButtons';
import { OrderItems } from '../../components/shop/OrderItems';
import { orderView } from '../../components/shop/views';
import { NextStep } from '../../components/steps/NextStep';
import { Timeline } from '../../components/steps/Timeline';
import { Card, LoadedScreen, Screen, Section } from '../../components/ui';
import { useGearOrder } from '../../hooks/shop/useGearOrders';
import { useOpenSteps } from '../../hooks/steps/useSteps';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function OrderPage({ order }: { order: GearOrder }): ReactNode {
  const { t } = useLocale();
  const steps = useOpenSteps(orderView.table, order);
  const actions = steps.map(step => step.action);
  const [waysOut, waysOn] = partition(
    steps,
    step => orderView.buttons[step.action]?.look === 'refusal',
  );
  return (
    <Screen
      title={t('orders.one')}
      footer={
        actions.includes('giveUp') ? (
          <PayButton
            kind="gear"
            orderId={order.id}
            amount={order.total}
            refresh={orderView.refresh}
          />
        ) : (
          waysOn.length > 0 && <OrderButtons order={order} steps={waysOn} />
        )
      }
    >
      <NextStep
        view={orderView}
        doc={order}
        until={actions.includes('askReturn') ? returnsCloseAt(order) : order.dueAt}
      />
      <Delivery order={order} />
      <OrderItems order={order} />
      <Section title={t('steps.timeline')}>
        <Card>
          <Timeline view={orderView} doc={order} />
        </Card>
      </Section>
      <OrderButtons order={order} steps={waysOut} />
    </Screen>
  );
}

export function GearOrderScreen({ route }: ScreenProps<'GearOrder'>): ReactNode {
  return (
    <LoadedScreen source={useGearOrder(route.params.orderId)} skeleton={[130, 72, 200]}>
      {order => <OrderPage order={order} />}
    </LoadedScreen>
  );
}
