import { useMemo, type ReactNode } from 'react';
import { rivalsOf } from '../../../domain/catalogue/catalogue';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import type { ModelOutline } from '../../hooks/catalogue/useModel';
import { useLocale } from '../../hooks/useLocale';
import { Section } from '../ui';
import { ModelRail } from './ModelRail';

export function Rivals({ model }: { model: ModelOutline }): ReactNode {
  const { t } = useLocale();
  const catalogue = useCatalogue().data;
  const rivals = useMemo(() => (catalogue ? rivalsOf(catalogue, model) : []), [catalogue, model]);
  if (rivals.length === 0) return null;
  return (
    <Section eyebrow={t('catalogue.rivalsEyebrow')} title={t('catalogue.rivals')}>
      <ModelRail models={rivals} />
    </Section>
  );
}
