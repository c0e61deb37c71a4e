import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '@/i18n/format';
import { Row, type RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { type ColorName, spacing } from '@/ui/theme';
import { useIsNarrow } from '@/ui/useIsNarrow';

interface PaymentRowProps extends Omit<RowProps, 'subtitle' | 'subtitleColor' | 'trailing'> {
  caption: string;
  captionColor?: ColorName;
  amountKopecks: number;
  badge?: ReactNode;
}

/** The layout of an order or a bank payment in a list. */
export function PaymentRow({
  caption,
  captionColor = 'textSecondary',
  amountKopecks,
  badge,
  children,
  ...rowProps
}: PaymentRowProps) {
  const isNarrow = useIsNarrow();
  const figures = (
    <>
      <Text variant="strong">{formatMoney(amountKopecks)}</Text>
      {badge}
    </>
  );
  return (
    <Row {...rowProps} trailing={!isNarrow && figures}>
      <Text variant="caption" color={captionColor} numberOfLines={2}>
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
