import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatMoney } from '@/i18n/format';
import { Row, type RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

// Below this width, in points at font scale 1, the amount moves under the payee's name.
const MIN_TWO_COLUMN_WIDTH = 350;

interface PaymentRowProps extends Omit<RowProps, 'subtitle' | 'trailing'> {
  caption: string;
  amountKopecks: number;
  badge?: ReactNode;
}

/** The layout of an order or a bank payment in a list. */
export function PaymentRow({ caption, amountKopecks, badge, children, ...rowProps }: PaymentRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const figures = (
    <>
      <Text variant="strong">{formatMoney(amountKopecks)}</Text>
      {badge}
    </>
  );
  return (
    <Row {...rowProps} trailing={!isNarrow && figures}>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {caption}
      </Text>
      {children}
      {isNarrow && <View style={styles.figures}>{figures}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
