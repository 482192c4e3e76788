import type { ReactNode } from 'react';
import { useModelCards } from '../../hooks/catalogue/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { ModelRow } from '../catalogue/ModelRow';
import { Section } from '../ui';

export function DiscussedModels({ modelIds }: { modelIds: readonly string[] }): ReactNode {
  const { t } = useLocale();
  const models = useModelCards(modelIds).data;
  if (!models?.length) return null;
  return (
    <Section title={t('articles.discussed')}>
      {models.map(model => (
        <ModelRow key={model.id} model={model} />
      ))}
    </Section>
  );
}
