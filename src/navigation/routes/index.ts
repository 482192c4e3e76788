import type { Routes } from '../../types/routes';
import type { RouteTable } from '../routeTable';
import { accountsRoutes } from './accounts';
import { catalogueRoutes } from './catalogue';
import { communityRoutes } from './community';
import { homeRoutes } from './home';
import { staffRoutes } from './staff';
import { articlesRoutes } from './articles';
import { licenceRoutes } from './licence';
import { ridesRoutes } from './rides';
import { marketRoutes } from './market';
import { chatRoutes } from './chat';
import { paymentsRoutes } from './payments';
import { queueRoutes } from './queue';
import { shopRoutes } from './shop';
import { merchantsRoutes } from './merchants';

export const ROUTES: RouteTable<Routes> = {
  ...homeRoutes,
  ...staffRoutes,
  ...catalogueRoutes,
  ...communityRoutes,
  ...accountsRoutes,
  ...articlesRoutes,
  ...licenceRoutes,
  ...ridesRoutes,
  ...marketRoutes,
  ...shopRoutes,
  ...merchantsRoutes,
  ...chatRoutes,
  ...paymentsRoutes,
  ...queueRoutes,
};
