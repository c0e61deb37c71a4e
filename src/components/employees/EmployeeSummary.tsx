import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Amount } from '@/ui/Amount';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { EmployeeProps } from './EmployeeLoader';

export function EmployeeSummary({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const { fullName, position, hireDate, dismissalDate, monthlySalaryKopecks } = employee;
  return (
    <Card style={styles.card}>
      <Avatar name={fullName} size={64} />
      <Text variant="section" align="center">
        {fullName}
      </Text>
      <Text color="textSecondary" align="center">
        {`${position}\n${t('employees.hiredOn', { hireDate })}`}
      </Text>
      {dismissalDate && <Badge tone="warning" label={t('employees.dismissedOn', { dismissalDate })} />}
      {employee.archived && <Badge label={t('employees.archived')} />}
      {monthlySalaryKopecks !== null && (
        <Amount kopecks={monthlySalaryKopecks} unit={t('employees.perMonth')} align="center" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing.sm } });
