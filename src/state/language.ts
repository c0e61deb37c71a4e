import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Language } from '@/generated';
import { getDeviceLanguage, getLanguage, i18n } from '@/i18n';
import { useIsOnline } from '@/net/connectivity';
import { readLanguagePreference, writeLanguagePreference } from '@/storage/languagePreference';

import { useProfile, useUpdateProfile } from './profile';

/** A null `preference` follows the device's language. */
export const useLanguageStore = create<{ isRestored: boolean; preference: Language | null }>(() => ({
  isRestored: false,
  preference: null,
}));

export function setLanguagePreference(preference: Language | null): Promise<void> {
  applyPreference(preference);
  return writeLanguagePreference(preference);
}

/** Applies the stored preference and returns whether that has ended. */
export function useRestoredLanguage(): boolean {
  useEffect(() => {
    readLanguagePreference().then(applyPreference, () => applyPreference(null));
    // Android changes its language without restarting the app.
    const subscription = AppState.addEventListener('change', () =>
      applyPreference(useLanguageStore.getState().preference),
    );
    return () => subscription.remove();
  }, []);
  return useLanguageStore((state) => state.isRestored);
}

/** Keeps the account's language, in which the server writes SMS and mail, equal to the app's. */
export function useAccountLanguageSync(): void {
  const appLanguage = useTranslation().i18n.language;
  const accountLanguage = useProfile().language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  useEffect(() => {
    if (isOnline && appLanguage !== accountLanguage) updateProfile({ language: getLanguage() });
  }, [isOnline, appLanguage, accountLanguage, updateProfile]);
}

function applyPreference(preference: Language | null): void {
  const language = preference ?? getDeviceLanguage();
  if (language !== getLanguage()) void i18n.changeLanguage(language);
  useLanguageStore.setState({ isRestored: true, preference });
}
