import type { ReactNode } from 'react';
import { yuan } from '../../../domain/core/figures';
import { totalOf, type Line } from '../../../domain/shop/cart';
import { awardFor } from '../../../domain/shop/claim';
import { useLocale } from '../../hooks/useLocale';
import { FactLines, Txt } from '../ui';
import { LineLink } from './LineSummary';

export function ClaimedItem({ item }: { item: Line }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <LineLink line={item} />
      <FactLines
        facts={[
          { label: t('orders.claim.paid'), value: yuan(totalOf([item])) },
          { label: t('orders.claim.award'), value: yuan(awardFor(item)), ink: 'good' },
        ]}
      />
      <Txt kind="caption" ink="dim">
        {t('orders.claim.awardHint')}
      </Txt>
    </>
  );
}
