import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

/** The scrolling body of a screen: a column of cards. */
export function ScrollContent({ onRefresh, children }: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing.md, padding: spacing.md, paddingBottom: insets.bottom + spacing.md }}
    >
      {children}
    </ScrollView>
  );
}
