import type { AccountsRoutes } from './accounts';
import type { CatalogueRoutes } from './catalogue';
import type { HomeRoutes } from './home';
import type { StaffRoutes } from './staff';
import type { ArticlesRoutes } from './articles';
import type { LicenceRoutes } from './licence';

/** Every route and its params. A route with a link takes only strings, since a path holds no more. */
export type Routes = HomeRoutes &
  CatalogueRoutes &
  AccountsRoutes &
  ArticlesRoutes &
  LicenceRoutes &
  StaffRoutes;

/** A route that opens with no params. */
export type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}
