import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeeLineKind, FeeQuote } from '@/generated';
import { formatMoney } from '@/i18n/format';
import { Amount } from '@/ui/Amount';
import { Text } from '@/ui/Text';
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
        <View key={kind} accessible testID="fee-line" style={styles.line}>
          <Text color="textSecondary" style={styles.label}>
            {labels[kind]}
          </Text>
          <Text>{formatMoney(amountKopecks)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
