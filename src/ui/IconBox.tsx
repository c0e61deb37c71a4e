import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, useColors } from './theme';

/** A filled icon on a tinted rounded square. */
export function IconBox({ icon, tone = 'info', size = 44 }: { icon: IconName; tone?: Tone; size?: number }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.box, shape, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon name={icon} size={size / 2} color={tone} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
