import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import type { IconButtonProps } from '@/ui/IconButton';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** The cross in the corner of a picked file's tile. */
export function RemoveFileButton({ label, ...props }: Pick<IconButtonProps, 'label' | 'disabled' | 'onPress'>) {
  const colors = useColors();
  return (
    <Touchable {...props} aria-label={label} style={styles.target}>
      <View style={[styles.icon, { backgroundColor: colors.createButton }]}>
        <Icon name="close" size={16} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  icon: { padding: spacing.xxs, borderRadius: radius.pill },
});
