import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmployeeResponse } from '@/generated';
import { useEmployee } from '@/state/payroll/employees';

import { QueryScreen } from '../common/QueryScreen';

export interface EmployeeProps {
  employee: EmployeeResponse;
}

/** Shows `Content`, a whole screen, once the route's employee is loaded. */
export function EmployeeLoader({ Content }: { Content: ComponentType<EmployeeProps> }) {
  const { t } = useTranslation();
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const query = useEmployee(employeeId);
  return (
    <QueryScreen title={t('employees.employee')} query={query}>
      {(employee) => <Content employee={employee} />}
    </QueryScreen>
  );
}
