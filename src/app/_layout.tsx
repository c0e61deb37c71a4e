import { type ErrorBoundaryProps, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { AppStack } from '@/components/common/Navigators';
import { monitorConnectivity } from '@/net/connectivity';
import { useRestoredLanguage } from '@/state/language';
import { retryRevocations } from '@/state/revocation';
import { closeSession, restoreSession, useSessionStore } from '@/state/session';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { UiProvider } from '@/ui/UiProvider';
import { useAppFonts } from '@/ui/useAppFonts';

export default function RootLayout() {
  const adapters = useAdapters();
  const { isRestored, session } = useSessionStore();
  const isLanguageRestored = useRestoredLanguage();
  const isReady = useAppFonts() && isRestored && isLanguageRestored;

  // An unreadable keychain leads to sign-in instead of an endless splash screen.
  useEffect(() => void restoreSession(adapters).catch(() => closeSession(adapters)), [adapters]);
  useEffect(() => {
    if (!isReady) return;
    void SplashScreen.hideAsync();
    return monitorConnectivity();
  }, [isReady]);
  useEffect(() => (isRestored ? retryRevocations(adapters.tokenStore) : undefined), [adapters, isRestored]);

  if (!isReady) return null;
  return (
    <UiProvider>
      <AppStack>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </AppStack>
    </UiProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => void retry() };
  return (
    <UiProvider>
      <ScreenNotice
        icon="error"
        tone="error"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}
        action={action}
      />
    </UiProvider>
  );
}
