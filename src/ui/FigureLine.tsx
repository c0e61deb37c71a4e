import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './Text';
import { spacing } from './theme';

interface FigureLineProps {
  label: string;
  value: string;
  valueVariant?: TextProps['variant'];
  note?: string;
  testID?: string;
}

/** One line of a calculation: a label on the left and its figure on the right. */
export function FigureLine({ label, value, valueVariant = 'row', note, testID }: FigureLineProps) {
  return (
    <View accessible testID={testID}>
      <View style={styles.line}>
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant={valueVariant}>{value}</Text>
      </View>
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: spacing.md }, label: { flex: 1 } });
