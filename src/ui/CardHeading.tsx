import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

/** The first line of a chat card: its title, and its state on the right or, if both do not fit, below. */
export function CardHeading({ title, badge }: { title: string; badge: ReactNode }) {
  return (
    <View style={styles.heading}>
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
