import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { EmployeeResponse } from '@/generated';
import { useEmployee } from '@/state/payroll/employees';

import { QueryScreen } from '../common/QueryScreen';

export interface EmployeeProps {
  employee: EmployeeResponse;
}

interface EmployeeLoaderProps {
  /** Heads the loading and failure states. */
  title: string;
  skeleton?: ReactNode;
  Content: ComponentType<EmployeeProps>;
}

/** Shows `Content`, a whole screen, once the route's employee is loaded. */
export function EmployeeLoader({ Content, ...screenProps }: EmployeeLoaderProps) {
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const query = useEmployee(employeeId);
  return (
    <QueryScreen {...screenProps} query={query}>
      {(employee) => <Content employee={employee} />}
    </QueryScreen>
  );
}
