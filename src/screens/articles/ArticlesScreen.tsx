import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactNode } from 'react';
import { ARTICLE_TYPES, type ArticleType } from '../../../domain/articles/article';
import { modelTitle } from '../../../domain/catalogue/published';
import { ArticleRow } from '../../components/articles/ArticleRow';
import { Chip, Inline, PagedList, Rail, Screen } from '../../components/ui';
import { useArticles } from '../../hooks/articles/useArticles';
import { useModelCard } from '../../hooks/catalogue/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../types/routes';

const PAGE_SIZE = 12;

export function ArticlesScreen({ route }: ScreenProps<'Articles'>): ReactNode {
  const modelId = route.params?.modelId;
  const { t, language } = useLocale();
  const [type, setType] = useState<ArticleType>();
  const model = useModelCard(modelId);
  const articles = useArticles({ type, modelId }, PAGE_SIZE);

  return (
    <Screen
      fixed
      title={t('articles.title')}
      subtitle={model && modelTitle(language, model)}
      toolbar={
        <Rail>
          <Inline role="radiogroup">
            {[undefined, ...ARTICLE_TYPES].map(option => (
              <Chip
                key={option ?? ''}
                role="radio"
                label={t(option ? `articles.types.${option}` : 'articles.all')}
                active={option === type}
                onPress={() => setType(option)}
              />
            ))}
          </Inline>
        </Rail>
      }
    >
      <PagedList
        key={type}
        source={articles}
        skeleton={[300, 112, 112]}
        empty={{
          icon: Newspaper,
          title: t(type ? 'articles.noneOfType' : 'articles.none'),
          text: t('articles.noneHint'),
          action: type
            ? { label: t('articles.browse'), onPress: () => setType(undefined) }
            : { label: t('common.refresh'), onPress: () => void articles.reload() },
        }}
        renderItem={(article, index) => <ArticleRow article={article} lead={index === 0} />}
      />
    </Screen>
  );
}
