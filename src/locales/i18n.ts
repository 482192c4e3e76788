import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../../domain/core/language';
import { en } from './en';
import { zh } from './zh';

export const i18n = createInstance();

/** The first of the rider's languages that Hairpin speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === 'zh' || languageCode === 'en',
  );
  return spoken?.languageCode === 'zh' ? 'zh' : 'en';
}

void i18n.use(initReactI18next).init({
  resources: { zh: { translation: zh }, en: { translation: en } },
  lng: deviceLanguage(),
  initAsync: false,
  // React Native draws text as text, so escaping would only show as entities.
  interpolation: { escapeValue: false },
});
