import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { radius, useColors } from './theme';

const HEIGHT = 8;

/** `progress` runs from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const colors = useColors();
  return (
    <View style={{ height: HEIGHT }}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        color={colors.primary}
        style={{ height: HEIGHT, borderRadius: radius.pill }}
      />
    </View>
  );
}
