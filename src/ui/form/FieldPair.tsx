import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

// A narrower box would wrap the longest date.
const DATE_FIELD_WIDTH = 155;

interface FieldPairProps {
  /** In points at font scale 1. */
  minFieldWidth?: number;
  children: [ReactElement, ReactElement];
}

/** Two fields side by side or, on a small screen or with large text, one under the other. */
export function FieldPair({ minFieldWidth = DATE_FIELD_WIDTH, children: [first, second] }: FieldPairProps) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * fontScale };
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
});
