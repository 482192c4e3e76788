import type { ReactNode } from 'react';
import { HOUR } from '../../../domain/core/time';
import type { Listing } from '../../../domain/market/listing';
import { SERVICE_LIFE_MONTHS, serviceLife } from '../../../domain/market/registration';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { Card, Meter, Note, Txt } from '../ui';

/** Shows only for a bike that can no longer change owner. */
export function TransferWarning({ listing }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  const stage = serviceLife(listing, useNow(HOUR))?.stage ?? 'transferable';
  return stage !== 'transferable' && <Note tone="bad" text={t(`market.life.${stage}`)} />;
}

export function ServiceLifeCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useLocale();
  const life = serviceLife(listing, useNow(HOUR));
  if (!life || life.stage === 'expired') return null;
  const [years, months] = [Math.floor(life.monthsLeft / 12), life.monthsLeft % 12];
  const span = [
    years && t('market.life.years', { count: years }),
    months && t('market.life.months', { count: months }),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Card gap="sm">
      <Txt kind="name">{t('market.life.left', { span })}</Txt>
      <Meter
        share={life.monthsLeft / SERVICE_LIFE_MONTHS}
        tone={life.stage === 'transferable' ? 'good' : 'bad'}
      />
      <Txt kind="caption" ink="soft">
        {t('market.life.rule')}
      </Txt>
    </Card>
  );
}
