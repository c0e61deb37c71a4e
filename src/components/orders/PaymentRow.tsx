import { formatMoney } from '@/i18n/format';
import { FigureRow, type FigureRowProps } from '@/ui/FigureRow';
import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme';

interface PaymentRowProps extends Omit<FigureRowProps, 'subtitle' | 'subtitleColor' | 'figure'> {
  caption: string;
  captionColor?: ColorName;
  amountKopecks: number;
}

/** The layout of an order or a bank payment in a list. */
export function PaymentRow(props: PaymentRowProps) {
  const { caption, captionColor = 'textSecondary', amountKopecks, children, ...rowProps } = props;
  return (
    <FigureRow {...rowProps} figure={formatMoney(amountKopecks)}>
      <Text variant="caption" color={captionColor} numberOfLines={2}>
        {caption}
      </Text>
      {children}
    </FigureRow>
  );
}
