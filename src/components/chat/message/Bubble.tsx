import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { RowPosition } from '@/domain/chat/rows';
import { radius, spacing, useColors } from '@/ui/theme';

export const AVATAR_SIZE = 32;
export const BUBBLE_PADDING = { horizontal: spacing.md, vertical: spacing.sm };
const JOINED_CORNER_RADIUS = 5;
const PRESSED_OPACITY = 0.85;

interface BubbleProps extends Pick<RowPosition, 'startsGroup'> {
  isOwn: boolean;
  /** Takes the full width of a bubble, as cards and files do, instead of fitting its text. */
  isWide: boolean;
  avatar?: ReactNode;
  onOpenMenu: () => void;
}

export function Bubble({ isOwn, isWide, startsGroup, avatar, onOpenMenu, children }: PropsWithChildren<BubbleProps>) {
  const colors = useColors();
  const topRadius = startsGroup ? radius.bubble : JOINED_CORNER_RADIUS;
  const sideStyle = isOwn
    ? {
        backgroundColor: colors.primary,
        borderTopRightRadius: topRadius,
        borderBottomRightRadius: JOINED_CORNER_RADIUS,
      }
    : { backgroundColor: colors.surface, borderTopLeftRadius: topRadius, borderBottomLeftRadius: JOINED_CORNER_RADIUS };

  return (
    <View style={[styles.line, isOwn ? styles.ownLine : styles.otherLine, startsGroup && styles.groupStart]}>
      {!isOwn && <View style={styles.avatar}>{avatar}</View>}
      {/* Screen readers reach the links and files inside, and open the menu from MessageFooter. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={onOpenMenu}
        style={({ pressed }) => [styles.bubble, sideStyle, isWide && styles.wide, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingVertical: 1 },
  ownLine: { justifyContent: 'flex-end', paddingLeft: '20%', paddingRight: spacing.md },
  otherLine: { paddingLeft: spacing.md, paddingRight: '9%' },
  groupStart: { paddingTop: spacing.sm - 1 },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    flexShrink: 1,
    maxWidth: 420,
    gap: spacing.xs,
    paddingHorizontal: BUBBLE_PADDING.horizontal,
    paddingVertical: BUBBLE_PADDING.vertical,
    borderRadius: radius.bubble,
  },
  wide: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
