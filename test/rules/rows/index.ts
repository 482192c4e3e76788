import { accountsRows } from './accounts';
import { catalogueRows } from './catalogue';

export const ROWS = [
  // One list per area.
  ...catalogueRows,
  ...accountsRows,
];
