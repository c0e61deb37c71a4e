import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/common/LinkRow';
import { PagedList } from '@/components/common/PagedList';
import { PermissionGate } from '@/components/common/PermissionGate';
import { Screen } from '@/components/common/Screen';
import { getEmployeePath } from '@/domain/paths';
import { formatMoney, joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useEmployees } from '@/state/payroll/employees';
import { ActionBar } from '@/ui/ActionBar';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/SearchField';
import { Segments } from '@/ui/Segments';
import { Toolbar } from '@/ui/Toolbar';

const SEGMENTS = ['current', 'archived'] as const;

export default function EmployeesScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('current');
  const [searchQuery, setSearchQuery] = useState('');
  const archived = segment === 'archived';
  const employeesQuery = useEmployees({ query: searchQuery, archived });

  return (
    <PermissionGate permission="confidential">
      <Screen title={t('employees.title')} subtitle={company.name}>
        <Toolbar>
          <Segments
            options={SEGMENTS.map((value) => ({ value, label: t(`employees.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          <SearchField placeholder={t('employees.search')} onSearch={setSearchQuery} />
        </Toolbar>
        <PagedList
          query={employeesQuery}
          isFiltered={searchQuery !== ''}
          renderItem={(employee) => (
            <LinkRow
              leading={<Avatar name={employee.fullName} />}
              title={employee.fullName}
              subtitle={joinParts(
                employee.position,
                employee.monthlySalaryKopecks !== null && formatMoney(employee.monthlySalaryKopecks),
              )}
              href={getEmployeePath(employee)}
            />
          )}
          empty={
            archived
              ? { icon: 'archive', title: t('employees.emptyArchiveTitle'), hint: t('employees.emptyArchiveHint') }
              : { icon: 'people', title: t('employees.emptyTitle'), hint: t('employees.emptyHint') }
          }
        />
        <ActionBar>
          <Button
            icon="add"
            label={t('employees.add')}
            onPress={() => router.push(`/companies/${company.id}/employees/new`)}
          />
        </ActionBar>
      </Screen>
    </PermissionGate>
  );
}
