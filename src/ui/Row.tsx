import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, spacing } from './theme';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  /** Cuts a long title. By default it wraps. */
  titleLineCount?: number;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** An outline icon, as in a menu. For anything else use `leading`. */
  icon?: IconName;
  leading?: ReactNode;
  /** Grey text on the right, such as a count. For anything else use `trailing`. */
  value?: string | number;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A row of a RowCard, a CardList or a Sheet. Its pressed state reaches the edges of the container. */
export function Row(props: RowProps) {
  const {
    title,
    titleLineCount,
    subtitle,
    subtitleColor = 'textSecondary',
    icon,
    leading,
    value,
    trailing,
    children,
    hasChevron,
    isDestructive,
    ...touchableProps
  } = props;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'info'} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant={icon ? 'message' : 'row'}
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon name="forward" size={18} />}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A read-only value under its label. */
export function DetailRow({ label, value, trailing }: { label: string; value: string; trailing?: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="message" selectable>
          {value}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const control = <Switch aria-label={rowProps.title} value={value} disabled={disabled} onValueChange={onChange} />;
  return <Row {...rowProps} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '50%' },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: spacing.xs },
});
