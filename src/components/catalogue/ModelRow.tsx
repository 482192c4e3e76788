import type { ReactNode } from 'react';
import { modelTitle, type ModelCard } from '../../../domain/catalogue/published';
import { yuan } from '../../../domain/core/figures';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { headlineLines } from '../../utils/specText';
import { HeartButton } from '../accounts/HeartButton';
import { PictureRow, type PictureRowProps } from '../media/PictureRow';
import { Txt } from '../ui';

export interface ModelRowProps extends Pick<PictureRowProps, 'badge'> {
  model: ModelCard;
  /** Stands beside the price, in place of the style. */
  note?: string;
}

export function ModelRow({ model, note, badge }: ModelRowProps): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const title = modelTitle(language, model);
  const aside = note ?? (model.specs.style && t(`catalogue.styles.${model.specs.style}`));
  return (
    <PictureRow
      photoUrl={model.photoUrl}
      title={title}
      facts={headlineLines(model)}
      price={yuan(model.suggestedPrice)}
      aside={
        <Txt kind="caption" ink="soft">
          {aside}
        </Txt>
      }
      badge={badge}
      corner={<HeartButton bare kind="model" id={model.id} />}
      onPress={() => go.navigate('Model', { modelId: model.id })}
    />
  );
}
