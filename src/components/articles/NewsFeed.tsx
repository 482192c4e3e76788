import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useArticles } from '../../hooks/articles/useArticles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Column, PagedList, Section } from '../ui';
import { ArticleRow } from './ArticleRow';

const PAGE_SIZE = 6;

/** Home's list. `children` scroll away above the news. */
export function NewsFeed({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const news = useArticles({}, PAGE_SIZE);
  return (
    <PagedList
      source={news}
      header={
        <Column gap="lg">
          {children}
          <Section
            eyebrow={t('articles.title')}
            title={t('articles.latest')}
            action={{ label: t('articles.browse'), onPress: () => go.navigate('Articles') }}
          >
            {null}
          </Section>
        </Column>
      }
      empty={{
        icon: Newspaper,
        title: t('articles.none'),
        text: t('articles.noneHint'),
        action: { label: t('common.refresh'), look: 'outline', onPress: () => void news.reload() },
      }}
      renderItem={(article, index) => <ArticleRow article={article} lead={index === 0} />}
    />
  );
}
