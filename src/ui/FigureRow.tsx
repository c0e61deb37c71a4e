import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from './Row';
import { Text } from './Text';
import { spacing } from './theme';
import { useIsNarrow } from './useIsNarrow';

// A longer figure would leave the title less than half of the row.
const MAX_TRAILING_LENGTH = 14;

export interface FigureRowProps extends Omit<RowProps, 'trailing'> {
  figure: string;
  badge?: ReactNode;
}

/** A Row with an amount on the right. Where that does not fit, the amount moves under the texts. */
export function FigureRow({ figure, badge, children, ...rowProps }: FigureRowProps) {
  const isStacked = useIsNarrow() || figure.length > MAX_TRAILING_LENGTH;
  const figures = (
    <>
      <Text variant="strong">{figure}</Text>
      {badge}
    </>
  );
  return (
    <Row {...rowProps} trailing={!isStacked && figures}>
      {children}
      {isStacked && <View style={styles.figures}>{figures}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
