import type { ArticlesRoutes } from '../../../src/types/routes/articles';
import type { Visits } from './visit';

export const articlesVisits: Visits<ArticlesRoutes> = {
  Articles: { path: '/articles' },
  'Articles.ofModel': {
    path: '/articles?modelId=cfmoto-450sr',
    steps: (page, words) => page.getByRole('radio', { name: words.articles.types.review }).click(),
  },
  Article: { path: '/articles/450sr-or-ninja-500' },
  'Article.video': { path: '/articles/slow-speed-test' },
  'Article.sound': {
    path: '/articles/one-to-four-cylinders',
    async steps(page) {
      await page.getByRole('button', { name: /^(Play |播放)2/ }).click();
      await page.getByText(/^0:0[1-5]$/).waitFor();
      await page.getByRole('button', { name: /^(Pause|暂停)/ }).click();
    },
  },
};
