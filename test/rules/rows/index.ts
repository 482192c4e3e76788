import { accountsRows } from './accounts';
import { catalogueRows } from './catalogue';
import { communityRows } from './community';
import { staffRows } from './staff';
import { articlesRows } from './articles';
import { licenceRows } from './licence';
import { ridesRows } from './rides';
import { marketRows } from './market';
import { chatRows } from './chat';
import { paymentsRows } from './payments';
import { shopRows } from './shop';
import { merchantsRows } from './merchants';

export const ROWS = [
  // One list per area.
  ...catalogueRows,
  ...accountsRows,
  ...communityRows,
  ...staffRows,
  ...articlesRows,
  ...licenceRows,
  ...ridesRows,
  ...marketRows,
  ...shopRows,
  ...merchantsRows,
  ...chatRows,
  ...paymentsRows,
];
