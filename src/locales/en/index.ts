import type { ErrorCode } from '../../../domain/core/errors';
import { accounts, accountsErrors } from './accounts';
import { catalogue, catalogueErrors } from './catalogue';
import { common, commonErrors } from './common';
import { home } from './home';
import { inbox } from './inbox';
import { legal } from './legal';
import { media, mediaErrors } from './media';
import { staff, staffErrors } from './staff';
import { articles } from './articles';
import { licence } from './licence';
import { playback } from './playback';

export const en = {
  accounts,
  catalogue,
  common,
  home,
  inbox,
  legal,
  media,
  staff,
  articles,
  licence,
  playback,
  errors: {
    ...accountsErrors,
    ...catalogueErrors,
    ...commonErrors,
    ...mediaErrors,
    ...staffErrors,
  } satisfies Record<ErrorCode, string>,
};
