import type { ReactNode } from 'react';
import { specSheet, type Specified } from '../../../domain/catalogue/specSheet';
import { useLocale } from '../../hooks/useLocale';
import { specText } from '../../utils/specText';
import { Card, FactLines, Section } from '../ui';

export function SpecTable({ model }: { model: Specified }): ReactNode {
  const { t } = useLocale();
  const known = specSheet(model).filter(
    spec => spec.value !== undefined && spec.key !== 'suggestedPrice',
  );
  return (
    <Section eyebrow={t('catalogue.specsEyebrow')} title={t('catalogue.specsTitle')}>
      <Card>
        <FactLines
          facts={known.map(spec => ({
            label: t(`catalogue.specs.${spec.key}`),
            value: specText(t, spec),
          }))}
        />
      </Card>
    </Section>
  );
}
