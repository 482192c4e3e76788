import { accountsArea } from './accounts/area';
import { catalogueArea } from './catalogue/area';
import { chatArea } from './chat/area';
import { communityArea } from './community/area';
import type { Area } from './core/server';
import { inboxArea } from './inbox/area';
import { marketArea } from './market/area';
import { mediaArea } from './media/area';
import { staffArea } from './staff/area';
import { articlesArea } from './articles/area';
import { licenceArea } from './licence/area';
import { ridesArea } from './rides/area';
import { paymentsArea } from './payments/area';
import { shopArea } from './shop/area';
import { merchantsArea } from './merchants/area';

/** In the order of their erasure steps: payments and those that follow clear up after the others. */
export const AREAS: readonly Area[] = [
  catalogueArea,
  articlesArea,
  licenceArea,
  communityArea,
  ridesArea,
  marketArea,
  shopArea,
  merchantsArea,
  paymentsArea,
  chatArea,
  staffArea,
  inboxArea,
  accountsArea,
  mediaArea,
];
