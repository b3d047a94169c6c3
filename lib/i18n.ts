import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { type Language, LANGUAGES, translationsIn } from './translations';

const en = translationsIn('en');

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const deviceLanguage: Language =
  getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  )[0] ?? 'en';

export const i18n = createInstance();

void i18n.init({
  lng: deviceLanguage,
  resources: { en: { translation: en }, ru: { translation: translationsIn('ru') } },
  initAsync: false,
  // Text is only ever drawn by React, which escapes it.
  interpolation: { escapeValue: false },
});

/** Screens are redrawn whole when the language changes, so this needs no hook. */
export const { t } = i18n;

export const inEnglish = (): boolean => i18n.language === 'en';
