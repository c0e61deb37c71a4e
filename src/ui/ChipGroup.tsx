import { StyleSheet, View, type ViewProps } from 'react-native';

import { Chip } from './Chip';
import type { Option } from './OptionSheet';
import { spacing } from './theme';

/** Chips that wrap onto further lines. */
export function ChipGroup({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.group, style]} />;
}

interface RadioChipsProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One chip per option, for a ChipGroup or a ChipRow. */
export function RadioChips<Value>({ options, value, onChange }: RadioChipsProps<Value>) {
  return options.map((option) => (
    <Chip
      key={option.label}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
