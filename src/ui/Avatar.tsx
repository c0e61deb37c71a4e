import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/domain/names';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, type Tone, useColors } from './theme';

const NAME_TONES: Tone[] = ['info', 'success', 'warning', 'violet', 'error'];

interface AvatarProps {
  name: string;
  photoUri?: string;
  /** By default the name selects one. `header` is for the screen header's background. */
  tone?: Tone | 'header';
  size?: number;
}

export function Avatar({ name, photoUri, tone = selectTone(name), size = 44 }: AvatarProps) {
  const colors = useColors();
  const backgroundColor = colors[tone === 'header' ? 'headerOverlay' : (`${tone}Background` as const)];
  const color = tone === 'header' ? 'onPrimary' : tone;
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          variant="strong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="profile" size={size * 0.6} color={color} />
      )}
      {photoUri && <Image source={photoUri} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'info';
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
