import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from './Row';
import { Text } from './Text';
import { spacing } from './theme';
import { useIsNarrow } from './useIsNarrow';

export interface FigureRowProps extends Omit<RowProps, 'trailing'> {
  figure: string;
  badge?: ReactNode;
}

/** A Row with an amount on the right. On a narrow screen the amount moves under the texts. */
export function FigureRow({ figure, badge, children, ...rowProps }: FigureRowProps) {
  const isNarrow = useIsNarrow();
  const figures = (
    <>
      <Text variant="strong">{figure}</Text>
      {badge}
    </>
  );
  return (
    <Row {...rowProps} trailing={!isNarrow && figures}>
      {children}
      {isNarrow && <View style={styles.figures}>{figures}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
