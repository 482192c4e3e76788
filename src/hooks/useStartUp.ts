import { once } from 'es-toolkit/function/once';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import type { Language } from '../../domain/core/language';
import { i18n } from '../locales/i18n';
import { connectFirebase } from '../services/firebase/clients';
import { followConnection } from '../stores/connection';
import { deviceSettings } from '../stores/device';
import { restoreDeviceStores } from '../stores/kept';
import { overlayStore } from '../stores/overlays';
import { showConcern } from '../stores/safety';
import { startSession } from '../stores/session';
import type { Platform } from '../types/platform';

/** The first of the rider's languages that Hairpin speaks. */
function deviceLanguage(): Language {
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === 'zh' || languageCode === 'en',
  );
  return spoken?.languageCode === 'zh' ? 'zh' : 'en';
}

function applyLanguage(): void {
  const language = deviceSettings.getState().language ?? deviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

const startUp = once(async (platform: Platform): Promise<void> => {
  connectFirebase(platform.firebase);
  followConnection(platform);
  await restoreDeviceStores();
  applyLanguage();
  deviceSettings.subscribe(applyLanguage);
  await startSession(() => {
    overlayStore.setState({ question: null });
    showConcern(null);
    void platform.alerts.clear();
  });
});

/** Says when what the phone keeps has been read. It never waits for the network. */
export function useStartUp(platform: Platform): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void startUp(platform).then(() => setReady(true));
  }, [platform]);
  return ready;
}
