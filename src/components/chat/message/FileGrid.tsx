import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/ui/theme';

import { BUBBLE_PADDING } from './Bubble';

const SINGLE_PHOTO_HEIGHT = 180;
const PHOTO_HEIGHT = 104;

/** Lays out photos two to a line and other files one to a line, close to the bubble's edges. */
export function FileGrid({ isAtTop, children }: PropsWithChildren<{ isAtTop: boolean }>) {
  return <View style={[styles.grid, isAtTop && styles.top]}>{children}</View>;
}

export function FileLine({ children }: PropsWithChildren) {
  return <View style={styles.line}>{children}</View>;
}

export function getPhotoStyle(fileCount: number): ViewStyle[] {
  return [styles.photo, { height: fileCount === 1 ? SINGLE_PHOTO_HEIGHT : PHOTO_HEIGHT }];
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: spacing.xs - BUBBLE_PADDING.horizontal,
    marginBottom: spacing.xxs,
  },
  top: { marginTop: spacing.xs - BUBBLE_PADDING.vertical },
  line: { width: '100%' },
  photo: { flexGrow: 1, flexBasis: '40%', borderRadius: radius.card, overflow: 'hidden' },
});
