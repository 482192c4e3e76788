import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { zh: { translation: zh }, en: { translation: en } },
  lng: 'en',
  initAsync: false,
  // React Native draws text as text, so escaping would only show as entities.
  interpolation: { escapeValue: false },
});
