import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { setDocumentLanguage } from './documentLanguage';
import { en } from './locales/en';
import { fr } from './locales/fr';

const resources = { en, fr };
const FALLBACK_LANGUAGE = 'en';

/** Returns the first of the device's languages that the app supports. */
export function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) => languageCode in resources);
  return locale?.languageCode ?? FALLBACK_LANGUAGE;
}

export const i18n = createInstance();

i18n.on('languageChanged', setDocumentLanguage);
i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'ui',
  initAsync: false,
  // React renders strings as text; HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});
