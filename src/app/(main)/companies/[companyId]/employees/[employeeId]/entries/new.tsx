import { useTranslation } from 'react-i18next';

import { EmployeeLoader } from '@/components/employees/EmployeeLoader';
import { EntryForm } from '@/components/employees/EntryForm';

export default function NewEntryScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('employees.income.add')} Content={EntryForm} />;
}
