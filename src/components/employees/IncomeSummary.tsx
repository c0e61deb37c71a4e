import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listYearMonths, sumEntries } from '@/domain/payroll';
import { formatMoney, formatMonth } from '@/i18n/format';
import type { YearIncome } from '@/state/payroll/entries';
import { Amount } from '@/ui/Amount';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

interface IncomeSummaryProps {
  year: number;
  income: YearIncome;
}

export function IncomeSummary({ year, income }: IncomeSummaryProps) {
  const { t } = useTranslation();
  const { grossKopecks, taxKopecks, netKopecks } = sumEntries(income.entries);
  return (
    <Card>
      <View>
        <Text color="textSecondary">{t('employees.income.accrued', { year })}</Text>
        <Amount kopecks={grossKopecks} />
        <Text variant="caption" color="textSecondary">
          {t('employees.income.totals', { taxKopecks, netKopecks })}
        </Text>
      </View>
      <MonthlyChart year={year} income={income} />
    </Card>
  );
}

function MonthlyChart({ year, income }: IncomeSummaryProps) {
  const colors = useColors();
  const bars = listYearMonths(year).map((month) => ({
    monthName: formatMonth(month),
    isMissing: income.missingMonths.includes(month),
    ...sumEntries(income.entries.filter((entry) => entry.accrualMonth === month)),
  }));
  const maxKopecks = Math.max(1, ...bars.map((bar) => bar.grossKopecks));
  return (
    <View style={styles.chart}>
      {bars.map(({ monthName, isMissing, grossKopecks }) => {
        const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * grossKopecks) / maxKopecks);
        const completeColor = grossKopecks > 0 ? colors.primary : colors.divider;
        return (
          <View
            key={monthName}
            accessible
            role="img"
            aria-label={`${monthName}, ${formatMoney(grossKopecks)}`}
            style={styles.column}
          >
            <View style={[styles.bar, { height, backgroundColor: isMissing ? colors.warning : completeColor }]} />
            <Text variant="small" color="textSecondary" align="center">
              {monthName.charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: radius.badge / 2 },
});
