import { accountsArea } from './accounts/area';
import { catalogueArea } from './catalogue/area';
import type { Area } from './core/server';
import { inboxArea } from './inbox/area';
import { mediaArea } from './media/area';
import { staffArea } from './staff/area';
import { articlesArea } from './articles/area';
import { licenceArea } from './licence/area';
import { ridesArea } from './rides/area';

/** In the order of their erasure steps: the last three clear up after the others. */
export const AREAS: readonly Area[] = [
  catalogueArea,
  articlesArea,
  licenceArea,
  ridesArea,
  staffArea,
  inboxArea,
  accountsArea,
  mediaArea,
];
