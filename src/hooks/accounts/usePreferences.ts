import { xor } from 'es-toolkit/array/xor';
import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../../../domain/accounts/profile';
import type { NoticeKind } from '../../../domain/inbox/template';
import { readPreferences, savePreferences } from '../../services/accounts/profiles';
import { deviceSettings } from '../../stores/device';
import { useLoad, type Loadable } from '../data/useLoad';
import { useOptimistic } from '../data/useOptimistic';
import { useLocale } from '../useLocale';
import { useOwner } from './useSession';

const PREFERENCES = { key: ['preferences'] };

/** The city that the rider is browsing. */
export function useCity(): string {
  return useStore(deviceSettings, settings => settings.city);
}

export function chooseCity(city: string): void {
  deviceSettings.setState({ city });
}

export function usePreferences(): Loadable<Preferences> {
  const uid = useOwner();
  return useLoad({ ...PREFERENCES, load: () => readPreferences(uid) });
}

export function useToggleMuted(current: Preferences): (kind: NoticeKind) => void {
  const uid = useOwner();
  const change = useOptimistic<Preferences>(PREFERENCES);
  return kind => {
    const mutedKinds = xor(current.mutedKinds, [kind]);
    change(
      shown => ({ ...shown, mutedKinds }),
      () => savePreferences(uid, { mutedKinds }),
    );
  };
}

/** Keeps mail and SMS in the app's language. If saving fails, the next launch tries again. */
export function useMailLanguage(): void {
  const uid = useOwner();
  const { language } = useLocale();
  const { data, reload } = usePreferences();
  const saved = data?.language;
  useEffect(() => {
    if (saved && saved !== language) savePreferences(uid, { language }).then(reload, noop);
  }, [uid, saved, language, reload]);
}
