import {createInstance, type ParseKeys} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as english from './en';
import * as spanish from './es';
import type {Translation} from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export type TranslationKey = ParseKeys;

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses `_one` for a count of 1 and
// `_other` for the rest, which is the rule of both languages.
void i18n.use(initReactI18next).init({
  resources: {
    en: {translation: {...english}},
    es: {translation: {...spanish} satisfies Translation<typeof english>},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {escapeValue: false},
});
