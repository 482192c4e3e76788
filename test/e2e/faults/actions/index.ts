import { accountsActions } from './accounts';
import { catalogueActions } from './catalogue';
import { circlesActions } from './circles';
import { groupRidesActions } from './groupRides';
import { marketActions } from './market';
import { merchantsActions } from './merchants';
import { ridesActions } from './rides';
import { safetyActions } from './safety';
import { shopActions } from './shop';
import { staffActions } from './staff';

export const WRITE_ACTIONS = [
  ...accountsActions,
  ...catalogueActions,
  ...circlesActions,
  ...groupRidesActions,
  ...marketActions,
  ...merchantsActions,
  ...ridesActions,
  ...safetyActions,
  ...shopActions,
  ...staffActions,
];

export const ENDPOINTS_WITHOUT_ACTION = [
  // Read-only.
  'accounts.channels',
  'rides.standings',
  'staff.findPeople',
  'staff.getPerson',
  'staff.listEntries',
  'staff.openEntry',
  // Idempotent calls that the app sends by itself, with no user input to lose.
  'accounts.beginAddingPasskey',
  'accounts.beginPasskeySignIn',
  'catalogue.view',
  'chat.markRead',
  'inbox.markRead',
  'market.chat',
  'media.keep',
  'media.remove',
  'payments.check',
  // Called without a session: see signIn.spec.ts.
  'accounts.finishPasskeySignIn',
  'accounts.open',
  'accounts.redeemCode',
  'accounts.sendCode',
  // Queued on the device: see queuedWrites.spec.ts.
  'licence.recordExam',
  'messages',
  'rides.upload',
];
