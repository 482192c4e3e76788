import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useState, type ReactNode } from 'react';
import { FINDER_SORTS, type FinderFilters } from '../../../domain/catalogue/finder';
import { yuan } from '../../../domain/core/figures';
import { FinderChips } from '../../components/catalogue/FinderChips';
import { ModelBrowser } from '../../components/catalogue/ModelBrowser';
import { useLocale } from '../../hooks/useLocale';

export function FinderScreen(): ReactNode {
  const { t } = useLocale();
  const [filters, setFilters] = useState<FinderFilters>({});
  return (
    <ModelBrowser
      title={t('catalogue.finder.title')}
      filters={filters}
      sorts={FINDER_SORTS}
      noteOf={model => t('catalogue.finder.onRoad', { price: yuan(model.onRoad) })}
      toolbar={count => (
        <FinderChips
          filters={filters}
          count={count}
          onChange={change => setFilters(current => ({ ...current, ...change }))}
        />
      )}
      empty={{
        icon: FunnelX,
        title: t('catalogue.noModels'),
        text: t('catalogue.finder.loosen'),
        action: { label: t('common.clearFilters'), onPress: () => setFilters({}) },
      }}
    />
  );
}
