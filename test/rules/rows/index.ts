import { accountsRows } from './accounts';
import { catalogueRows } from './catalogue';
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
