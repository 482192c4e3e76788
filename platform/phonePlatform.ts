import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { AppServices, FirebaseClients, Platform } from '../src/types/platform';
import { notifeeAlerts } from './alerts';
import { phoneFiles } from './files';
import { functionsMediaStore } from './functionsMediaStore';
import { phoneLocator } from './location';
import { MapView } from './MapView';
import { Pager } from './Pager';
import { phonePasskeys } from './passkeys';
import type { AppSettings } from './settings';
import { SealedWebView } from './SealedWebView';
import { shareFile } from './shareFile';
import { outsideApps } from './outsideApps';

export function phonePlatform(
  { linkOrigin, mediaAddress }: AppSettings,
  firebase: FirebaseClients,
  services: AppServices,
): Platform {
  return {
    firebase,
    linkOrigin,
    media: functionsMediaStore(mediaAddress, phoneFiles, services),
    files: phoneFiles,
    alerts: notifeeAlerts(),
    passkeys: phonePasskeys,
    Pager,
    WebView: SealedWebView,
    MapView,
    location: phoneLocator(services.receiveFixes),
    shareFile,
    ...outsideApps,
    async share({ title, url }) {
      await Share.open({ title, message: title, url, failOnCancel: false });
    },
    watchConnection(onChange) {
      // NetInfo's probe asks a Google address, which says nothing of whether Hairpin can be reached.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
    },
    openSettings: () => Linking.openSettings(),
  };
}
