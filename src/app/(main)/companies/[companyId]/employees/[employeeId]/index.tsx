import { useTranslation } from 'react-i18next';

import { BotMenu } from '@/components/bot/BotMenu';
import { LinkRow } from '@/components/common/LinkRow';
import { goBack, Screen } from '@/components/common/Screen';
import { AbsenceCard } from '@/components/employees/AbsenceCard';
import { EmployeeLoader, type EmployeeProps } from '@/components/employees/EmployeeLoader';
import { EmployeeSummary } from '@/components/employees/EmployeeSummary';
import { getEmployeePath } from '@/domain/paths';
import { useCurrentCompany } from '@/state/companies';
import { useRefreshPayroll } from '@/state/payroll/cache';
import { useArchiveEmployee, useRestoreEmployee } from '@/state/payroll/employees';
import { RowCard } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Row } from '@/ui/Row';
import { DetailsSkeleton } from '@/ui/ScreenSkeletons';
import { ScrollContent } from '@/ui/ScrollContent';
import { useSheet } from '@/ui/useSheet';

export default function EmployeeScreen() {
  const { t } = useTranslation();
  return (
    <EmployeeLoader
      title={t('employees.employee')}
      skeleton={<DetailsSkeleton isCentered />}
      Content={EmployeeDetails}
    />
  );
}

function EmployeeDetails({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const botSheet = useSheet();
  const deleteSheet = useSheet();
  const archiving = useArchiveEmployee();
  const restoration = useRestoreEmployee();
  const refreshPayroll = useRefreshPayroll();
  const path = getEmployeePath(employee);

  return (
    <Screen title={t('employees.employee')} subtitle={company.name}>
      <ScrollContent onRefresh={refreshPayroll}>
        <EmployeeSummary employee={employee} />
        <RowCard>
          <LinkRow icon="salary" title={t('employees.income.title')} href={`${path}/income`} />
          <Row icon="bot" title={t('employees.prepareDocument')} hasChevron onPress={botSheet.open} />
          <LinkRow icon="edit" title={t('employees.edit')} href={`${path}/edit`} />
        </RowCard>
        <AbsenceCard employee={employee} />
        <RowCard>
          {employee.archived ? (
            <Row icon="retry" title={t('employees.restore')} onPress={() => restoration.mutate(employee.id)} />
          ) : (
            <Row icon="delete" title={t('employees.delete')} isDestructive onPress={deleteSheet.open} />
          )}
        </RowCard>
      </ScrollContent>
      <BotMenu sheet={botSheet} employee={employee} />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('employees.deleteTitle', { name: employee.fullName })}
        subtitle={t('employees.deleteHint')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => archiving.mutate(employee.id, { onSuccess: goBack })}
      />
    </Screen>
  );
}
