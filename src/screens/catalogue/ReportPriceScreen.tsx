import type { ReactNode } from 'react';
import { priceWindow } from '../../../domain/catalogue/ownerPrices';
import { modelTitle } from '../../../domain/catalogue/published';
import { yuan } from '../../../domain/core/figures';
import { MINUTE } from '../../../domain/core/time';
import {
  AmountField,
  Card,
  CityField,
  DateField,
  FactLines,
  LoadedScreen,
  Note,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { useModelOutline, type ModelOutline } from '../../hooks/catalogue/useModel';
import { useOwnPrice, usePriceForm } from '../../hooks/catalogue/useOwners';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/routes';

function PriceForm({ model }: { model: ModelOutline }): ReactNode {
  const { t, language } = useLocale();
  const now = useNow(MINUTE);
  const form = usePriceForm(model, now);
  const earlier = useOwnPrice(model.id).data;
  return (
    <Screen
      title={t('catalogue.prices.report')}
      subtitle={modelTitle(language, model)}
      footer={<SubmitButton form={form} label={t('common.submit')} />}
    >
      <Card>
        <FactLines
          facts={[
            { label: t('catalogue.specs.suggestedPrice'), value: yuan(model.suggestedPrice) },
          ]}
        />
      </Card>
      {earlier && (
        <Note
          tone="accent"
          text={t('catalogue.prices.replaces', { price: yuan(earlier.onRoadPrice) })}
        />
      )}
      <AmountField
        control={form.control}
        name="barePrice"
        label={t('catalogue.prices.bare')}
        hint={t('catalogue.prices.bareHint')}
        placeholder={t('common.amountExample')}
      />
      <AmountField
        control={form.control}
        name="onRoadPrice"
        label={t('catalogue.prices.onRoad')}
        hint={t('catalogue.prices.onRoadHint')}
      />
      <CityField control={form.control} name="city" label={t('common.city')} />
      <DateField
        control={form.control}
        name="date"
        label={t('catalogue.prices.date')}
        {...priceWindow(now)}
      />
      <Note text={t('catalogue.prices.anonymous')} />
    </Screen>
  );
}

export function ReportPriceScreen({ route }: ScreenProps<'ReportPrice'>): ReactNode {
  return (
    <LoadedScreen source={useModelOutline(route.params.modelId)}>
      {model => <PriceForm model={model} />}
    </LoadedScreen>
  );
}
