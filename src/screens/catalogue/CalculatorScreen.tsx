import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { modelTitle } from '../../../domain/catalogue/published';
import { yuan } from '../../../domain/core/figures';
import { CostFields } from '../../components/catalogue/CostFields';
import { Column, Inline, LoadedScreen, Screen, Txt } from '../../components/ui';
import { useCalculator, type Calculator } from '../../hooks/catalogue/useCalculator';
import { useModelOutline, type ModelOutline } from '../../hooks/catalogue/useModel';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

function Totals({ cost, loan }: Calculator): ReactNode {
  const { t } = useLocale();
  return (
    <Inline spread wrap role="status" aria-label={t('catalogue.calculator.total')}>
      <Column>
        <Txt kind="eyebrow" ink="accent">
          {t('catalogue.calculator.total')}
        </Txt>
        <Txt kind="total" ink={cost ? 'text' : 'dim'}>
          {cost ? yuan(cost.total) : '¥ —'}
        </Txt>
        <Txt kind="caption" ink="soft">
          {cost
            ? t('catalogue.calculator.includesTax', { tax: yuan(cost.tax) })
            : t('catalogue.calculator.incomplete')}
        </Txt>
      </Column>
      {!!loan?.principal && (
        <Column style={styles.monthly}>
          <Txt kind="price" ink="good">
            {yuan(loan.monthly)}
          </Txt>
          <Txt kind="caption" ink="soft">
            {t('catalogue.calculator.monthly')}
          </Txt>
        </Column>
      )}
    </Inline>
  );
}

function Sums({ model }: { model?: ModelOutline }): ReactNode {
  const { t, language } = useLocale();
  const calculator = useCalculator(model);
  return (
    <Screen
      title={t('catalogue.calculator.title')}
      subtitle={model && modelTitle(language, model)}
      footer={<Totals {...calculator} />}
    >
      <CostFields calculator={calculator} />
    </Screen>
  );
}

function ModelSums({ modelId }: { modelId: string }): ReactNode {
  return (
    <LoadedScreen source={useModelOutline(modelId)}>{model => <Sums model={model} />}</LoadedScreen>
  );
}

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactNode {
  return route.params?.modelId ? <ModelSums modelId={route.params.modelId} /> : <Sums />;
}

const styles = StyleSheet.create({
  monthly: { alignItems: 'flex-end' },
});
