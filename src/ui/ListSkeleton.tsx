import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RowCard } from './Card';
import { radius, spacing, useColors } from './theme';

const TITLE_WIDTHS = ['80%', '65%', '90%', '70%'] as const;
const PULSE_DURATION_MS = 800;

export function ListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonCard />
    </View>
  );
}

export function SkeletonCard() {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowCard>
        {TITLE_WIDTHS.map((width) => (
          <Animated.View key={width} style={[styles.row, { opacity }]}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.texts}>
              <SkeletonBlock width={width} height={14} />
              <SkeletonBlock width="50%" height={12} />
            </View>
            <SkeletonBlock width={56} height={16} />
          </Animated.View>
        ))}
      </RowCard>
    </View>
  );
}

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: colors.divider }} />;
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flex: 1, gap: spacing.sm },
});
