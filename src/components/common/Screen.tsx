import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/net/connectivity';
import { Banner } from '@/ui/Banner';
import { Header, type HeaderProps } from '@/ui/Header';
import { useColors } from '@/ui/theme';

export interface ScreenProps extends Omit<HeaderProps, 'onBack'> {
  hasBack?: boolean;
  offlineText?: string;
}

/** Leaves the screen. One that a link or a notification opened has no history, and leaves to the start. */
export function goBack(): void {
  // On a tab, router.back() would only select the first tab, as Android's Back does.
  if (router.canDismiss()) router.dismiss();
  else router.replace('/');
}

/** The frame of a screen: its header, the offline banner and the page. */
export function Screen({ hasBack = true, offlineText, children, ...headerProps }: PropsWithChildren<ScreenProps>) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Header {...headerProps} onBack={hasBack ? goBack : undefined} />
      {!isOnline && (
        <Banner isFullWidth tone="warning" icon="offline" text={offlineText ?? t('common.offlineBanner')} />
      )}
      {children}
    </View>
  );
}
