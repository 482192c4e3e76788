import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { searchCatalogue } from '../../../domain/catalogue/search';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useCircleHits } from '../../hooks/community/useCircles';
import { useDerived, type Loadable } from '../../hooks/data/useLoad';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { BrandRow } from '../catalogue/BrandRow';
import { ModelRow } from '../catalogue/ModelRow';
import { CircleRow } from '../community/CircleRow';
import { ListingHits } from '../market/ListingHits';
import { EmptyState, Loaded } from '../ui';
import { SearchGroup } from './SearchGroup';
import { useArticleHits } from '../../hooks/articles/useArticles';
import { ArticleRow } from '../articles/ArticleRow';

export function SearchHits({ query }: { query: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const hits = useDerived(
    useCatalogue(),
    useCallback(catalogue => searchCatalogue(catalogue, query), [query]),
  );
  const brands = { ...hits, data: hits.data?.brands };
  const models = { ...hits, data: hits.data?.models };

  const articles = useArticleHits(query);
  const circles = useCircleHits(query);
  const groups: Loadable<readonly unknown[]>[] = [brands, models, articles, circles];
  const awaited = groups.find(group => !group.data && !group.error);
  if (!groups.some(group => group.data?.length)) {
    return (
      <Loaded source={groups.find(group => !group.data) ?? models}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={t('home.noHits', { query })}
            text={t('home.searchHint')}
            action={{ label: t('catalogue.finder.open'), onPress: () => go.navigate('Finder') }}
          />
        )}
      </Loaded>
    );
  }
  return (
    <>
      <SearchGroup
        title={t('catalogue.brands')}
        items={brands.data}
        renderItem={brand => <BrandRow brand={brand} detail={t('catalogue.allModels')} />}
      />
      <SearchGroup
        title={t('catalogue.models')}
        items={models.data}
        step={10}
        renderItem={model => <ModelRow model={model} />}
      />
      <SearchGroup
        title={t('articles.title')}
        items={articles.data}
        renderItem={article => <ArticleRow article={article} />}
      />
      <SearchGroup
        title={t('community.title')}
        items={circles.data}
        renderItem={circle => <CircleRow circle={circle} />}
      />
      {awaited && (
        <Loaded source={awaited} skeleton={[112]}>
          {() => null}
        </Loaded>
      )}
      {hits.data && <ListingHits hits={hits.data} />}
    </>
  );
}
