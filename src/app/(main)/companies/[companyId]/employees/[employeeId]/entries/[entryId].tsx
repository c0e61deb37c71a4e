import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryScreen';
import { EmployeeLoader, type EmployeeProps } from '@/components/employees/EmployeeLoader';
import { EntryForm } from '@/components/employees/EntryForm';
import { usePayrollEntry } from '@/state/payroll/entries';

export default function EntryScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('employees.income.edit')} Content={EntryLoader} />;
}

function EntryLoader({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = usePayrollEntry(entryId);
  return (
    <QueryScreen title={t('employees.income.edit')} query={query}>
      {(entry) => <EntryForm employee={employee} entry={entry} />}
    </QueryScreen>
  );
}
