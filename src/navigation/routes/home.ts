import { HomeScreen } from '../../screens/home/HomeScreen';
import { NotFoundScreen } from '../../screens/home/NotFoundScreen';
import { SearchScreen } from '../../screens/home/SearchScreen';
import { PhotosScreen } from '../../screens/media/PhotosScreen';
import type { HomeRoutes } from '../../types/routes/home';
import type { RouteTable } from '../routeTable';

export const homeRoutes: RouteTable<HomeRoutes> = {
  Home: { screen: HomeScreen, path: '' },
  Search: { screen: SearchScreen, path: 'search' },
  Photos: { screen: PhotosScreen },
  NotFound: { screen: NotFoundScreen, path: '*' },
};
