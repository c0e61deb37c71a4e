import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { type ColorName, radius, useColors } from './theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.6;

/** A pulsing group of SkeletonBlock elements, which a screen reader announces as loading. */
export function Skeleton({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  shape?: keyof typeof radius;
  color?: ColorName;
}

export function SkeletonBlock({ width, height, shape = 'control', color = 'divider' }: SkeletonBlockProps) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius[shape], backgroundColor: colors[color] }} />;
}
