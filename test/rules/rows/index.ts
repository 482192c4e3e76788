import { accountsRows } from './accounts';
import { catalogueRows } from './catalogue';
import { staffRows } from './staff';

export const ROWS = [
  // One list per area.
  ...catalogueRows,
  ...accountsRows,
  ...staffRows,
];
