import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeeLineKind, FeeQuote } from '@/generated';
import { formatMoney } from '@/i18n/format';
import { Amount } from '@/ui/Amount';
import { FigureLine } from '@/ui/FigureLine';
import { spacing } from '@/ui/theme';

export function FeeBreakdown({ quote }: { quote: FeeQuote }) {
  const { t } = useTranslation();
  const labels: Record<FeeLineKind, string> = {
    base: t('company.fee.base'),
    llc: t('common.legalForms.llc'),
    employees: t('company.fee.employees', { count: quote.employeeCount }),
    operations: t('company.fee.operations', { count: quote.monthlyOps }),
    adjustment: t('company.fee.adjustment'),
  };
  return (
    <View style={styles.lines}>
      <Amount kopecks={quote.monthlyFeeKopecks} unit={t('company.fee.unit')} />
      {quote.feeLines.map(({ kind, amountKopecks }) => (
        <FigureLine
          key={kind}
          testID="fee-line"
          label={labels[kind]}
          value={formatMoney(amountKopecks)}
          valueVariant="body"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
});
