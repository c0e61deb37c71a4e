import type { Language } from '@/generated';

import { readValue, writeJson } from './keyValueStore';

const LANGUAGE_KEY = 'language';

/** Returns null if the app follows the device's language. */
export function readLanguagePreference(): Promise<Language | null> {
  return readValue(LANGUAGE_KEY);
}

export function writeLanguagePreference(preference: Language | null): Promise<void> {
  return writeJson(LANGUAGE_KEY, JSON.stringify(preference));
}
