import type { ErrorCode } from '../../../domain/core/errors';
import { accounts, accountsErrors } from './accounts';
import { catalogue, catalogueErrors } from './catalogue';
import { common, commonErrors } from './common';
import { home } from './home';
import { inbox } from './inbox';
import { legal } from './legal';
import { media, mediaErrors } from './media';
import { staff, staffErrors } from './staff';

export const en = {
  accounts,
  catalogue,
  common,
  home,
  inbox,
  legal,
  media,
  staff,
  errors: {
    ...accountsErrors,
    ...catalogueErrors,
    ...commonErrors,
    ...mediaErrors,
    ...staffErrors,
  } satisfies Record<ErrorCode, string>,
};
