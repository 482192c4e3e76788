import type { AccountsRoutes } from './accounts';
import type { CatalogueRoutes } from './catalogue';
import type { CommunityRoutes } from './community';
import type { HomeRoutes } from './home';
import type { StaffRoutes } from './staff';
import type { ArticlesRoutes } from './articles';
import type { LicenceRoutes } from './licence';
import type { RidesRoutes } from './rides';
import type { MarketRoutes } from './market';
import type { ChatRoutes } from './chat';
import type { PaymentsRoutes } from './payments';
import type { QueueRoutes } from './queue';
import type { ShopRoutes } from './shop';
import type { MerchantsRoutes } from './merchants';

/** Every route and its params. A route with a link takes only strings, since a path holds no more. */
export type Routes = HomeRoutes &
  CatalogueRoutes &
  CommunityRoutes &
  AccountsRoutes &
  ArticlesRoutes &
  LicenceRoutes &
  RidesRoutes &
  MarketRoutes &
  ShopRoutes &
  MerchantsRoutes &
  ChatRoutes &
  PaymentsRoutes &
  QueueRoutes &
  StaffRoutes;

/** A route that opens with no params. */
export type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}
