import type { ReactNode } from 'react';
import { modelTitle, type ModelCard } from '../../../domain/catalogue/published';
import { yuan } from '../../../domain/core/figures';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { headlineLines } from '../../utils/specText';
import { PictureTile } from '../media/PictureTile';
import { Rail } from '../ui';

export function ModelRail({ models }: { models: readonly ModelCard[] }): ReactNode {
  const { language } = useLocale();
  const go = useGo();
  return (
    <Rail gap="row">
      {models.map(model => (
        <PictureTile
          key={model.id}
          photoUrl={model.photoUrl}
          title={modelTitle(language, model)}
          fact={headlineLines(model)[0]}
          price={yuan(model.suggestedPrice)}
          onPress={() => go.push('Model', { modelId: model.id })}
        />
      ))}
    </Rail>
  );
}
