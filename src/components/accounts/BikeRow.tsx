import type { ReactNode } from 'react';
import type { Bike } from '../../../domain/accounts/belongings';
import { modelTitle } from '../../../domain/catalogue/published';
import { kilometres } from '../../../domain/core/figures';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { headlineLines } from '../../utils/specText';
import { dotted } from '../../utils/text';
import { PictureRow } from '../media/PictureRow';
import { Pill } from '../ui';

export function BikeRow({ bike, corner }: { bike: Bike; corner?: ReactNode }): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const model = useModelCard(bike.modelId);
  return (
    <PictureRow
      photoUrl={model?.photoUrl}
      title={model ? modelTitle(language, model) : t('catalogue.model')}
      facts={[
        dotted(bike.year, bike.km !== null && kilometres(bike.km)),
        model ? headlineLines(model)[0] : '',
      ]}
      aside={bike.nickname !== '' && <Pill tone="accent" label={bike.nickname} />}
      corner={corner}
      onPress={() => go.navigate('Model', { modelId: bike.modelId })}
    />
  );
}
