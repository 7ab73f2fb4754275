// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getMessages, type Language, LANGUAGES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getMessages> };
  }
}

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(locales = getLocales()): Language {
  const preferred = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return preferred[0] ?? 'en';
}

void i18next.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: getMessages('en') }, de: { translation: getMessages('de') } },
  // React Native renders text, not markup. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
});
