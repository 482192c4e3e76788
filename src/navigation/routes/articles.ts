import { ArticleScreen } from '../../screens/articles/ArticleScreen';
import { ArticlesScreen } from '../../screens/articles/ArticlesScreen';
import type { ArticlesRoutes } from '../../types/routes/articles';
import type { RouteTable } from '../routeTable';

export const articlesRoutes: RouteTable<ArticlesRoutes> = {
  Articles: { screen: ArticlesScreen, path: 'articles' },
  Article: { screen: ArticleScreen, path: 'articles/:articleId' },
};
