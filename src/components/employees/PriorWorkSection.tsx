import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getYear } from '@/domain/payroll';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { EmployeeSectionProps } from './employeeSchema';

// Sick pay in the year of hiring is calculated from this many years before it.
const EARNINGS_YEAR_COUNT = 2;

export function PriorWorkSection({ form }: EmployeeSectionProps) {
  const { t } = useTranslation();
  const [hireDate, priorEarnings] = useWatch({ control: form.control, name: ['hireDate', 'priorEarnings'] });
  const isRelevantYear = (year: number) => year <= getYear(hireDate) && year >= getYear(hireDate) - EARNINGS_YEAR_COUNT;
  return (
    <Card title={t('employees.form.priorWork')}>
      <Text color="textSecondary">{t('employees.form.priorWorkHint')}</Text>
      <View style={styles.service}>
        <View style={styles.field}>
          <TextField
            form={form}
            name="serviceYears"
            nextName="serviceMonths"
            label={t('employees.form.serviceYears')}
            inputMode="numeric"
          />
        </View>
        <View style={styles.field}>
          <TextField form={form} name="serviceMonths" label={t('employees.form.serviceMonths')} inputMode="numeric" />
        </View>
      </View>
      {priorEarnings.map(({ year, amountKopecks }, index) =>
        isRelevantYear(year) || amountKopecks ? (
          <TextField
            key={year}
            form={form}
            name={`priorEarnings.${index}.amountKopecks`}
            label={t('employees.form.priorEarnings', { year })}
            inputMode="decimal"
          />
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ service: { flexDirection: 'row', gap: spacing.md }, field: { flex: 1 } });
