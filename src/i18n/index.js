// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';

import { createInstance } from 'i18next';

import englishBundles from './en';
import indonesianBundles from './id';

export const LANGUAGES = {
  en: { name: 'English', bundles: englishBundles },
  id: { name: 'Bahasa Indonesia', bundles: indonesianBundles },
};

export function resolveLanguage(languageSetting, phoneLanguageCodes) {
  // Android reports Indonesian by its former code.
  const codes = [languageSetting, ...phoneLanguageCodes].map((code) => (code === 'in' ? 'id' : code));
  return codes.find((code) => code in LANGUAGES) ?? 'en';
}

/** The bundles of a language are merged deeply, so each area can add to shared sections such as errors. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    // React Native renders text as text. skipOnVariables keeps placeholders inside users' text from being expanded.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  for (const [code, { bundles }] of Object.entries(LANGUAGES)) {
    bundles.forEach((bundle) => i18n.addResourceBundle(code, 'translation', bundle, true));
  }
  return i18n;
}
