// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/generated';

import * as en from './en';
import * as ru from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: { ...en } }, ru: { translation: { ...ru } } },
  interpolation: { escapeValue: false },
});

/** Returns the first supported language in the device's preferences, or Russian. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'ru' || code === 'en') ?? 'ru';
}

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ru';
}

/** Translates a code from the server. Each area lists its codes under `errors` and `system`. */
export function translateCode(section: 'errors' | 'system', code: string, values: object | null = null): string {
  const keys = [...Object.keys(en).map((area) => `${area}.${section}.${code}`), `common.${section}.unknown`];
  return i18n.t(keys as ParseKeys[], { ...values });
}
