import type { Article, ArticleCard } from '../../../domain/articles/article';
import {
  readArticle,
  readArticles,
  searchArticles,
  type ArticleFilter,
} from '../../services/articles/articles';
import { queryClient } from '../../stores/queries';
import { isWithdrawn, useLoad, type Loadable } from '../data/useLoad';
import { usePages, type Paged } from '../data/usePages';
import { useSearch } from '../data/useSearch';
import { useGo } from '../useGo';

export function useArticles(filter: ArticleFilter, pageSize: number): Paged<ArticleCard> {
  return usePages({
    key: ['articles', 'list', filter, pageSize],
    shared: true,
    load: after => readArticles(filter, pageSize, after),
  });
}

export function useArticleHits(query: string): Loadable<ArticleCard[]> {
  return useSearch('articles', query, searchArticles);
}

export function useOpenArticle(): (card: ArticleCard) => void {
  const go = useGo();
  return card => {
    queryClient.setQueryData(['tappedArticle', card.id], card);
    go.navigate('Article', { articleId: card.id });
  };
}

/** An article, and its card, which is there at once if a row was tapped. */
export function useArticle(id: string): { card: Loadable<ArticleCard>; whole: Loadable<Article> } {
  const whole = useLoad({
    key: ['articles', 'one', id],
    shared: true,
    load: () => readArticle(id),
  });
  const tapped = isWithdrawn(whole.error)
    ? undefined
    : queryClient.getQueryData<ArticleCard>(['tappedArticle', id]);
  return { whole, card: { ...whole, data: whole.data ?? tapped } };
}
