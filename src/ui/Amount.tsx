import { formatMoneyParts } from '@/i18n/format';

import { Text, type TextProps } from './Text';

// A longer ruble part would not fit a 320-point screen in the largest size.
const MAX_LARGE_LENGTH = 9;

interface AmountProps extends Pick<TextProps, 'align'> {
  kopecks: number;
  /** Follows the ruble sign: "a month". */
  unit?: string;
}

/** A headline amount, with large rubles and small kopecks. */
export function Amount({ kopecks, unit, align }: AmountProps) {
  const { rubles, suffix } = formatMoneyParts(kopecks);
  return (
    <Text variant={rubles.length > MAX_LARGE_LENGTH ? 'tabTitle' : 'amount'} align={align} maxFontSizeMultiplier={1.15}>
      {rubles}
      <Text variant="amountSuffix" color="textSecondary">
        {unit ? `${suffix} ${unit}` : suffix}
      </Text>
    </Text>
  );
}
