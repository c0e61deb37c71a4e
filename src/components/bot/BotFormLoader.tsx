import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { BotJobType, EmployeeResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useAllEmployees } from '@/state/payroll/employees';
import { ScreenNotice } from '@/ui/ScreenNotice';

import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';

export interface BotFormProps {
  employees: EmployeeResponse[];
  /** The employee that the link names, or the only one. */
  initialEmployee: EmployeeResponse | undefined;
}

/** Shows `Form` once the company has employees to choose from. */
export function BotFormLoader({ type, Form }: { type: BotJobType; Form: ComponentType<BotFormProps> }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { employeeId } = useLocalSearchParams<{ employeeId?: string }>();
  const query = useAllEmployees({ includesArchived: type === 'ndfl2' });
  const title = t(`bot.types.${type}.title`);

  if (company.state !== 'active') {
    return (
      <Screen title={title} subtitle={company.name}>
        <ScreenNotice
          icon="bot"
          tone="neutral"
          title={t('bot.unavailable')}
          hint={t(`common.errors.company_${company.state}`)}
        />
      </Screen>
    );
  }
  if (query.data?.length === 0) {
    return (
      <Screen title={title} subtitle={company.name}>
        <ScreenNotice
          icon="addPerson"
          title={t('bot.noEmployees.title')}
          hint={t('bot.noEmployees.hint')}
          action={{ label: t('employees.add'), onPress: () => router.push(`/companies/${company.id}/employees/new`) }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={title} subtitle={company.name} query={query}>
      {(employees) => (
        <Form
          employees={employees}
          initialEmployee={employees.find(({ id }) => id === employeeId || employees.length === 1)}
        />
      )}
    </QueryScreen>
  );
}
