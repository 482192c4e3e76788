import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { priceGap } from '../../../domain/market/browsing';
import type { Listing } from '../../../domain/market/listing';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useGoingPrice } from '../../hooks/market/useBrowsing';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, FactLines, Meter, Section, Txt } from '../ui';

export function PriceCheck({ listing }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const model = useModelCard(listing.modelId);
  const going = useGoingPrice(listing).data;
  const bars = [
    { label: t('market.priceCheck.this'), price: listing.price },
    ...(going
      ? [{ label: t('market.priceCheck.similar', { count: going.count }), price: going.price }]
      : []),
    ...(model ? [{ label: t('market.priceCheck.new'), price: model.suggestedPrice }] : []),
  ];
  const highest = Math.max(...bars.map(bar => bar.price));
  return (
    <Section
      title={t('market.priceCheck.title')}
      action={
        model && {
          label: t('market.priceCheck.model'),
          onPress: () => go.push('Model', { modelId: model.id }),
        }
      }
    >
      <Card gap="md">
        {bars.map(({ label, price }, index) => {
          const { side, percent } = priceGap(listing.price, price);
          return (
            <Column key={label} gap="xs">
              <FactLines facts={[{ label, value: yuan(price) }]} />
              <Meter share={price / highest} tone={index === 0 ? 'accent' : 'soft'} />
              {index > 0 && (
                <Txt kind="caption" ink={side === 'above' ? 'caution' : 'good'}>
                  {t(`market.priceCheck.${side}`, { percent })}
                </Txt>
              )}
            </Column>
          );
        })}
        {going === null && (
          <Txt kind="caption" ink="dim">
            {t('market.priceCheck.tooFew')}
          </Txt>
        )}
      </Card>
    </Section>
  );
}
