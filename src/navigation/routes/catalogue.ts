import { BrandScreen } from '../../screens/catalogue/BrandScreen';
import { CalculatorScreen } from '../../screens/catalogue/CalculatorScreen';
import { CompareScreen } from '../../screens/catalogue/CompareScreen';
import { ElectricScreen } from '../../screens/catalogue/ElectricScreen';
import { FinderScreen } from '../../screens/catalogue/FinderScreen';
import { ModelScreen } from '../../screens/catalogue/ModelScreen';
import { NewBikesScreen } from '../../screens/catalogue/NewBikesScreen';
import { RankingScreen } from '../../screens/catalogue/RankingScreen';
import { ReportPriceScreen } from '../../screens/catalogue/ReportPriceScreen';
import { ReviewsScreen } from '../../screens/catalogue/ReviewsScreen';
import { WriteReviewScreen } from '../../screens/catalogue/WriteReviewScreen';
import type { CatalogueRoutes } from '../../types/routes/catalogue';
import type { RouteTable } from '../routeTable';

export const catalogueRoutes: RouteTable<CatalogueRoutes> = {
  NewBikes: { screen: NewBikesScreen, path: 'brands' },
  Electric: { screen: ElectricScreen, path: 'electric' },
  Brand: { screen: BrandScreen, path: 'brands/:brandId' },
  Model: { screen: ModelScreen, path: 'models/:modelId' },
  Finder: { screen: FinderScreen, path: 'finder' },
  Compare: { screen: CompareScreen, path: 'compare' },
  Calculator: { screen: CalculatorScreen, path: 'calculator' },
  Ranking: { screen: RankingScreen, path: 'ranking' },
  Reviews: { screen: ReviewsScreen, path: 'models/:modelId/reviews' },
  WriteReview: { screen: WriteReviewScreen, path: 'models/:modelId/my-review', access: 'verified' },
  ReportPrice: { screen: ReportPriceScreen, path: 'models/:modelId/my-price', access: 'verified' },
};
