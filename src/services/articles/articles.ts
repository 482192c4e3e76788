import {
  articleCardSchema,
  articleSchema,
  type Article,
  type ArticleCard,
  type ArticleType,
} from '../../../domain/articles/article';
import { isRefusal, Refusal } from '../../../domain/core/errors';
import { readDoc, readPage, type Cursor, type Page, type Selection } from '../firebase/read';
import { readMatches } from '../firebase/search';

export interface ArticleFilter {
  type?: ArticleType;
  modelId?: string;
}

function published({ type, modelId }: ArticleFilter): Selection<ArticleCard> {
  const where: Selection<ArticleCard>['where'] = [
    ['status', '==', 'published'],
    ['archived', '==', false],
  ];
  if (modelId) where.push(['modelIds', 'array-contains', modelId]);
  if (type) where.push(['type', '==', type]);
  return { from: 'articles', schema: articleCardSchema, where, orderBy: [['publishedAt', 'desc']] };
}

export function readArticles(
  filter: ArticleFilter,
  limit: number,
  after: Cursor | null,
): Promise<Page<ArticleCard>> {
  return readPage({ ...published(filter), limit }, after);
}

export function searchArticles(keys: readonly string[]): Promise<ArticleCard[]> {
  return readMatches(published({}), keys);
}

/** An article that is not on show is "not found", for staff too, since the result is kept for everyone. */
export async function readArticle(id: string): Promise<Article> {
  const article = await readDoc(`articles/${id}`, articleSchema).catch((error: unknown) => {
    if (!isRefusal(error, 'notAllowed')) throw error;
  });
  if (!article || article.status !== 'published' || article.archived) throw new Refusal('notFound');
  return article;
}
