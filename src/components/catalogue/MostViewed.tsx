import type { ReactNode } from 'react';
import { useRanking } from '../../hooks/catalogue/useModel';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Section } from '../ui';
import { ModelRail } from './ModelRail';

export function MostViewed(): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { data } = useRanking('week');
  if (!data?.length) return null;
  return (
    <Section
      eyebrow={t('catalogue.ranking.week')}
      title={t('catalogue.ranking.mostViewed')}
      action={{ label: t('common.seeAll'), onPress: () => go.navigate('Ranking') }}
    >
      <ModelRail models={data.slice(0, 8)} />
    </Section>
  );
}
