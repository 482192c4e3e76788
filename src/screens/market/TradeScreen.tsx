import { partition } from 'es-toolkit/array/partition';
import type { ReactNode } from 'react';
import { ESCROW_TABLE, type EscrowOrder } from '../../../domain/market/escrow';
import { Checklist } from '../../components/market/Checklist';
import { TradeParties } from '../../components/market/TradeParties';
import { escrowView } from '../../components/market/views';
import { PayButton } from '../../components/payments/PayButton';
import { NextStep } from '../../components/steps/NextStep';
import { StepButtons } from '../../components/steps/StepButtons';
import { Timeline } from '../../components/steps/Timeline';
import { Card, LoadedScreen, Screen, Section } from '../../components/ui';
import { useTrade } from '../../hooks/market/useTrades';
import { useOpenSteps } from '../../hooks/steps/useSteps';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function TradePage({ order }: { order: EscrowOrder }): ReactNode {
  const { t } = useLocale();
  const steps = useOpenSteps(ESCROW_TABLE, order);
  const [waysOut, waysOn] = partition(
    steps,
    step => escrowView.buttons[step.action]?.look === 'refusal',
  );
  const paying = order.status === 'awaiting_payment' && steps.length > 0;
  const shown = { view: escrowView, doc: order };
  return (
    <Screen
      title={t('escrow.order')}
      footer={
        paying ? (
          <PayButton
            kind="escrow"
            orderId={order.id}
            amount={order.amount}
            refresh={escrowView.refresh}
          />
        ) : (
          waysOn.length > 0 && <StepButtons {...shown} steps={waysOn} />
        )
      }
    >
      <NextStep {...shown} />
      <TradeParties order={order} />
      {steps.some(step => step.action === 'confirm') && <Checklist />}
      <Section title={t('steps.timeline')}>
        <Card>
          <Timeline {...shown} />
        </Card>
      </Section>
      <StepButtons {...shown} steps={waysOut} />
    </Screen>
  );
}

export function TradeScreen({ route }: ScreenProps<'Trade'>): ReactNode {
  return (
    <LoadedScreen source={useTrade(route.params.orderId)} skeleton={[130, 120, 200]}>
      {order => <TradePage order={order} />}
    </LoadedScreen>
  );
}
