import { StyleSheet, View } from 'react-native';

import type { Option } from './OptionSheet';
import { Text } from './Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from './theme';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.neutralBackground }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.neutralBackground },
              isSelected && { backgroundColor: colors.selectedSegment },
            ]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'neutral'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.control,
  },
});
