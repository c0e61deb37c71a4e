import { StyleSheet, View } from 'react-native';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { type ColorName, MIN_TARGET_SIZE, radius, useColors } from './theme';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a filled icon on a circle of this color. */
  background?: ColorName;
  size?: number;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  background,
  size = MIN_TARGET_SIZE,
  badgeCount = 0,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  return (
    <View>
      <Touchable
        {...props}
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
        style={[styles.button, { width: size, height: size }, background && { backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={size * (background ? 0.5 : 0.55)} color={color} isFilled={Boolean(background)} />
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} background="alertFill" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
