import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from './theme';

/** Holds segments, a search field and chips above a list, so that they stay while the list reloads. */
export function Toolbar({ children }: PropsWithChildren) {
  const colors = useColors();
  return <View style={[styles.toolbar, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The bottom padding covers the list's own top padding.
  toolbar: { gap: spacing.md, padding: spacing.md, marginBottom: -spacing.md, zIndex: 1 },
});
