import type { CatalogueRoutes } from '../../../src/types/routes/catalogue';
import type { HomeRoutes } from '../../../src/types/routes/home';
import type { Visits } from './visit';

const MODEL = '/models/cfmoto-450sr';

export const catalogueVisits: Visits<HomeRoutes & CatalogueRoutes> = {
  Home: { path: '/' },
  'Home.city': {
    path: '/',
    steps: (page, words) => page.getByRole('button', { name: `${words.common.city}:` }).click(),
  },
  Search: { path: '/search', steps: page => page.getByRole('textbox').fill('春风') },
  'Search.blank': { path: '/search' },
  Photos: {
    path: MODEL,
    steps: page =>
      page
        .getByRole('button', { name: /picture 1|第 1 张/ })
        .first()
        .click(),
  },
  NotFound: { path: '/no/such/page' },
  NewBikes: { path: '/brands' },
  Electric: { path: '/electric' },
  Brand: { path: '/brands/honda' },
  Model: { path: MODEL },
  Finder: { path: '/finder' },
  'Finder.budget': {
    path: '/finder',
    steps: (page, words) =>
      page.getByRole('button', { name: words.catalogue.specs.onRoad }).click(),
  },
  'Compare.empty': { path: '/compare' },
  Compare: {
    path: '/compare',
    async steps(page, words) {
      for (const name of ['450SR', 'Ninja 500', '390 Duke', 'AE8 S+']) {
        await page.getByRole('button', { name: words.catalogue.compare.add }).click();
        await page.getByRole('dialog').getByRole('button', { name }).click();
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }
    },
  },
  Calculator: {
    path: '/calculator?modelId=cfmoto-250sr',
    steps: page => page.getByRole('switch').click(),
  },
  Ranking: { path: '/ranking' },
  Reviews: { path: `${MODEL}/reviews` },
  WriteReview: { path: `${MODEL}/my-review`, as: 'rider' },
  ReportPrice: { path: `${MODEL}/my-price`, as: 'rider' },
  'ReportPrice.date': {
    path: `${MODEL}/my-price`,
    as: 'rider',
    steps: (page, words) => page.getByRole('button', { name: words.catalogue.prices.date }).click(),
  },
};
