import type { ReactNode } from 'react';
import { useArticles } from '../../hooks/articles/useArticles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Section } from '../ui';
import { ArticleRow } from './ArticleRow';

const PREVIEWED = 3;

export function ModelArticles({ modelId }: { modelId: string }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  const { data, loadMore } = useArticles({ modelId }, PREVIEWED);
  if (!data?.length) return null;
  return (
    <Section
      eyebrow={t('articles.title')}
      title={t('articles.aboutModel')}
      action={
        loadMore && {
          label: t('articles.browse'),
          onPress: () => go.navigate('Articles', { modelId }),
        }
      }
    >
      {data.map(article => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </Section>
  );
}
