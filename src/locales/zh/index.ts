import type { ErrorCode } from '../../../domain/core/errors';
import { accounts, accountsErrors } from './accounts';
import { catalogue, catalogueErrors } from './catalogue';
import { common, commonErrors } from './common';
import { community, communityErrors } from './community';
import { groupRides, groupRidesErrors } from './groupRides';
import { safety, safetyErrors } from './safety';
import { home } from './home';
import { inbox } from './inbox';
import { legal } from './legal';
import { media, mediaErrors } from './media';
import { staff, staffErrors } from './staff';
import { articles } from './articles';
import { licence } from './licence';
import { playback } from './playback';
import { places } from './places';
import { rides, ridesErrors } from './rides';
import { chat } from './chat';
import { escrow } from './escrow';
import { market, marketErrors } from './market';
import { payments, paymentsErrors } from './payments';
import { queue } from './queue';
import { steps, stepsErrors } from './steps';
import { orders } from './orders';
import { shop, shopErrors } from './shop';
import { bookings } from './bookings';
import { business } from './business';
import { enquiries } from './enquiries';
import { merchants, merchantsErrors } from './merchants';

export const zh = {
  accounts,
  catalogue,
  common,
  community,
  groupRides,
  safety,
  home,
  inbox,
  legal,
  media,
  staff,
  articles,
  licence,
  playback,
  places,
  rides,
  chat,
  escrow,
  market,
  shop,
  orders,
  merchants,
  enquiries,
  bookings,
  business,
  payments,
  queue,
  steps,
  errors: {
    ...accountsErrors,
    ...catalogueErrors,
    ...commonErrors,
    ...communityErrors,
    ...groupRidesErrors,
    ...safetyErrors,
    ...mediaErrors,
    ...staffErrors,
    ...ridesErrors,
    ...marketErrors,
    ...shopErrors,
    ...merchantsErrors,
    ...paymentsErrors,
    ...stepsErrors,
  } satisfies Record<ErrorCode, string>,
};
