import type { ReactNode } from 'react';
import type { Listing } from '../../../domain/market/listing';
import { useLocale } from '../../hooks/useLocale';
import { Column, Txt } from '../ui';

export function SellerWords({ listing: { description, faults } }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="row">
      <Txt kind="prose">{description}</Txt>
      <Column gap="xs">
        <Txt kind="tag" ink={faults ? 'caution' : 'soft'}>
          {t('market.facts.faults')}
        </Txt>
        <Txt ink={faults ? 'text' : 'soft'}>{faults || t('market.facts.noFaults')}</Txt>
      </Column>
    </Column>
  );
}
