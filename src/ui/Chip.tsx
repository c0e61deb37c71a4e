import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from './theme';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, role = 'button', isSelected = false, icon, trailingIcon, ...props }: ChipProps) {
  const colors = useColors();
  const paddingHorizontal = useIsNarrow() ? 10 : 14;
  const textColor = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.chipOutline };
  return (
    <Touchable {...props} role={role} aria-checked={role === 'button' ? undefined : isSelected} style={styles.target}>
      <View style={[styles.pill, pillColors, { paddingHorizontal }]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : 'info'} isFilled />}
        <Text variant="label" color={textColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={textColor} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways under the screen's padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  // The vertical margin cancels the part of the target that lies outside the pill.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
