import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/dates';
import { formatMoment } from '@/i18n/format';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from '@/ui/theme';

export function DateBox({ date, isOverdue }: { date: CalendarDate; isOverdue: boolean }) {
  const colors = useColors();
  // Formatted together, because a Russian month is declined after a day.
  const [day, month] = formatMoment(date, 'D MMM').replace('.', '').split(' ');
  return (
    <View style={[styles.box, { backgroundColor: isOverdue ? colors.errorBackground : colors.inset }]}>
      <Text variant="strong" color={isOverdue ? 'error' : 'text'}>
        {day}
      </Text>
      <Text variant="small" color={isOverdue ? 'error' : 'textSecondary'}>
        {month}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
});
