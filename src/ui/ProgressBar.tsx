import { StyleSheet, View } from 'react-native';

import { radius, useColors } from './theme';

/** `progress` runs from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' } });
