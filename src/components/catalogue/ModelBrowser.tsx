import { useCallback, useState, type ReactNode } from 'react';
import { findModels, type FinderFilters, type FinderSort } from '../../../domain/catalogue/finder';
import type { ModelCard } from '../../../domain/catalogue/published';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useDerived } from '../../hooks/data/useLoad';
import { useLocale } from '../../hooks/useLocale';
import { PagedList, Screen, SortChip } from '../ui';
import type { PagedListProps } from '../ui/PagedList';
import { ModelRow } from './ModelRow';

export interface ModelBrowserProps extends Pick<PagedListProps<ModelCard>, 'empty'> {
  title: string;
  filters: FinderFilters;
  /** The first is the default. */
  sorts: readonly FinderSort[];
  toolbar?: (count: number) => ReactNode;
  noteOf?: (model: ModelCard) => string;
}

/** A screen that lists the models which pass some filters, with their count and a sort. */
export function ModelBrowser({
  title,
  filters,
  sorts,
  toolbar,
  noteOf,
  empty,
}: ModelBrowserProps): ReactNode {
  const { t } = useLocale();
  const [sort, setSort] = useState(sorts[0] ?? 'cheapest');
  const models = useDerived(
    useCatalogue(),
    useCallback(catalogue => findModels(catalogue, filters, sort), [filters, sort]),
  );
  const count = models.data?.length;

  return (
    <Screen
      fixed
      title={title}
      subtitle={count === undefined ? undefined : t('catalogue.modelCount', { count })}
      actions={
        <SortChip
          options={sorts.map(value => ({ value, label: t(`catalogue.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      }
      toolbar={toolbar?.(count ?? 0)}
    >
      <PagedList
        key={JSON.stringify([filters, sort])}
        source={models}
        empty={empty}
        renderItem={model => <ModelRow model={model} note={noteOf?.(model)} />}
      />
    </Screen>
  );
}
