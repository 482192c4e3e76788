import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { functionsMediaStore } from '../../platform/functionsMediaStore';
import { idToken } from '../../src/services/accounts/session';
import { call } from '../../src/services/firebase/call';
import { showToast } from '../../src/stores/overlays';
import { recorder } from '../../src/stores/rides/recorder';
import type { Platform } from '../../src/types/platform';
import { emulatorSettings, onEmulators } from '../emulatorClients';
import { sandboxSheet } from '../payments/sandboxSheet';
import { browserConnection } from './airplaneMode';
import { browserAlerts } from './alerts';
import { download } from './download';
import { browserFiles } from './files';
import { replayedLocator } from './location';
import { MapView } from './map/MapView';
import { Pager } from './Pager';
import { browserPasskeys } from './passkeys';
import { ports } from './ports';
import { SealedWebView } from './SealedWebView';

export function browserPlatform(): Platform {
  const { projectId, apiKey, region, linkOrigin, mediaAddress } = emulatorSettings(ports);
  const app = initializeApp({ projectId, apiKey });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const firebase = onEmulators(
    { auth, db: getFirestore(app), functions: getFunctions(app, region) },
    ports,
  );
  return {
    firebase,
    watchConnection: browserConnection(firebase),
    linkOrigin,
    media: functionsMediaStore(mediaAddress, browserFiles, { call, idToken }),
    files: browserFiles,
    alerts: browserAlerts(),
    passkeys: browserPasskeys,
    Pager,
    WebView: SealedWebView,
    MapView,
    location: replayedLocator(recorder.receive),
    shareFile: download,
    dial: phone => Promise.resolve(showToast(`A phone would now dial ${phone}`)),
    openInMaps: (_, name) =>
      Promise.resolve(showToast(`A phone would now show ${name} in its maps app`)),
    // A journey sets this key to see the app as it ships, with no provider.
    PaymentSheet: localStorage.getItem('dev/noPayments') ? undefined : sandboxSheet(ports),
    share: ({ url }) => Promise.resolve(showToast(`A phone would now share ${url}`)),
    openSettings: () => Promise.resolve(showToast('A phone would now open its settings')),
  };
}
