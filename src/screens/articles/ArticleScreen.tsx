import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { textIn } from '../../../domain/input/bilingual';
import { ArticleBody } from '../../components/articles/ArticleBody';
import { ArticleHead } from '../../components/articles/ArticleHead';
import { DiscussedModels } from '../../components/articles/DiscussedModels';
import { Button, IconButton, Loaded, LoadedScreen, Screen } from '../../components/ui';
import { useArticle } from '../../hooks/articles/useArticles';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { useShare } from '../../hooks/useShare';
import { compareStore } from '../../stores/compare';
import type { ScreenProps } from '../../types/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const { t, language } = useLocale();
  const go = useGo();
  const share = useShare();
  const { card, whole } = useArticle(route.params.articleId);
  const compared = whole.data?.type === 'comparison' ? whole.data.modelIds : [];
  const compare = (): void => {
    compareStore.setState({ modelIds: compared });
    go.navigate('Compare');
  };

  return (
    <LoadedScreen source={card}>
      {head => (
        <Screen
          title={t(`articles.types.${head.type}`)}
          actions={
            <IconButton
              icon={Share2}
              label={t('common.share')}
              onPress={() => share(textIn(language, head.title))}
            />
          }
          footer={
            compared.length > 1 && (
              <Button
                icon={GitCompareArrows}
                label={t('articles.compare', { count: compared.length })}
                onPress={compare}
              />
            )
          }
        >
          <ArticleHead content={head} publishedAt={head.publishedAt} />
          <Loaded source={whole} skeleton={[160, 160]}>
            {article => (
              <>
                <ArticleBody content={article} />
                <DiscussedModels modelIds={article.modelIds} />
              </>
            )}
          </Loaded>
        </Screen>
      )}
    </LoadedScreen>
  );
}
