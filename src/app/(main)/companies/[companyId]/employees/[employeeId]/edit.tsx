import { useTranslation } from 'react-i18next';

import { EmployeeForm } from '@/components/employees/EmployeeForm';
import { EmployeeLoader } from '@/components/employees/EmployeeLoader';

export default function EditEmployeeScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('employees.edit')} Content={EmployeeForm} />;
}
