import type { ReactNode } from 'react';
import type { Claim } from '../../../domain/shop/claim';
import { ClaimedItem } from '../../components/shop/ClaimedItem';
import { claimView } from '../../components/shop/views';
import { NextStep } from '../../components/steps/NextStep';
import { StepButtons } from '../../components/steps/StepButtons';
import { Timeline } from '../../components/steps/Timeline';
import { Button, Card, LoadedScreen, Screen, Section } from '../../components/ui';
import { useClaim } from '../../hooks/shop/useGearOrders';
import { useOpenSteps } from '../../hooks/steps/useSteps';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function ClaimPage({ claim }: { claim: Claim }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const steps = useOpenSteps(claimView.table, claim);
  const shown = { view: claimView, doc: claim };
  return (
    <Screen
      title={t('orders.claim.title')}
      footer={steps.length > 0 && <StepButtons {...shown} steps={steps} />}
    >
      <NextStep {...shown} />
      <Card>
        <ClaimedItem item={claim.item} />
        <Button
          look="outline"
          label={t('orders.view')}
          onPress={() => go.popTo('GearOrder', { orderId: claim.orderId })}
        />
      </Card>
      <Section title={t('steps.timeline')}>
        <Card>
          <Timeline {...shown} />
        </Card>
      </Section>
    </Screen>
  );
}

export function ClaimScreen({ route }: ScreenProps<'Claim'>): ReactNode {
  return (
    <LoadedScreen source={useClaim(route.params.claimId)} skeleton={[130, 200, 160]}>
      {claim => <ClaimPage claim={claim} />}
    </LoadedScreen>
  );
}
