import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import type { Model } from '../../../domain/catalogue/model';
import { PRICE_WINDOW_DAYS } from '../../../domain/catalogue/ownerPrices';
import { yuan } from '../../../domain/core/figures';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Button, Card, FactCards, Section, Txt } from '../ui';
import { PriceChart } from './PriceChart';

export function OwnerPricesSection({ model }: { model: Model }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const prices = model.ownerPrices;
  return (
    <Section
      eyebrow={t('catalogue.prices.window', { days: PRICE_WINDOW_DAYS })}
      title={t('catalogue.prices.title')}
    >
      {prices ? (
        <>
          <FactCards
            facts={[
              {
                label: t('catalogue.prices.bareMedian'),
                value: yuan(prices.bareMedian),
                ink: 'good',
              },
              {
                label: t('catalogue.prices.onRoadMedian'),
                value: yuan(prices.onRoadMedian),
                ink: 'accent',
              },
            ]}
          />
          <Card>
            <Txt kind="label">{t('catalogue.prices.sample', { count: prices.count })}</Txt>
            <PriceChart prices={prices} suggested={model.suggestedPrice} />
          </Card>
        </>
      ) : (
        <Txt ink="soft">{t('catalogue.prices.none')}</Txt>
      )}
      <Button
        look="outline"
        icon={ReceiptText}
        label={t('catalogue.prices.report')}
        onPress={() => go.navigate('ReportPrice', { modelId: model.id })}
      />
    </Section>
  );
}
