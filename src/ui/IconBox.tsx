import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ColorName, type Tone, useColors } from './theme';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** The tint of `tone` by default. */
  background?: ColorName;
}

/** A filled icon on a tinted rounded square. */
export function IconBox({ icon, tone = 'info', size = 44, background = `${tone}Background` }: IconBoxProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.box, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={tone} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
