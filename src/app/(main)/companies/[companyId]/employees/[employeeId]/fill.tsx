import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { EmployeeLoader, type EmployeeProps } from '@/components/employees/EmployeeLoader';
import { EntryRow } from '@/components/employees/EntryRow';
import { getEmployeePath } from '@/domain/paths';
import { formatMonth } from '@/i18n/format';
import { useFillFromSalary, useSalaryFillPreview } from '@/state/payroll/entries';
import { ActionBar } from '@/ui/ActionBar';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { ListSkeleton } from '@/ui/ScreenSkeletons';

export default function SalaryFillScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('bot.missingData.fill')} skeleton={<ListSkeleton />} Content={SalaryFill} />;
}

function SalaryFill({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('bot.missingData.fill')} subtitle={employee.fullName}>
      {employee.monthlySalaryKopecks === null ? (
        <ScreenNotice
          icon="salary"
          title={t('employees.fill.noSalaryTitle')}
          hint={t('employees.fill.noSalaryHint')}
          action={{ label: t('employees.addSalary'), onPress: () => router.push(`${getEmployeePath(employee)}/edit`) }}
        />
      ) : (
        <ProposedEntries employee={employee} />
      )}
    </Screen>
  );
}

function ProposedEntries({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const months = useLocalSearchParams<{ months?: string }>().months?.split(',') ?? [];
  const previewQuery = useSalaryFillPreview(employee.id, months);
  const filling = useFillFromSalary(employee.id);
  if (previewQuery.data?.entries.length === 0) {
    return (
      <ScreenNotice
        icon="check"
        tone="success"
        title={t('employees.fill.emptyTitle')}
        hint={t('employees.fill.emptyHint')}
      />
    );
  }
  return (
    <QueryView query={previewQuery}>
      {({ entries }) => (
        <>
          <CardList
            header={<Banner text={t('employees.fill.hint')} />}
            items={entries.map((entry) => ({ ...entry, id: entry.accrualMonth + entry.paymentType }))}
            getSectionTitle={(entry) => formatMonth(entry.accrualMonth)}
            renderItem={(entry) => <EntryRow entry={entry} />}
          />
          <ActionBar>
            <Button
              label={t('employees.fill.confirm', { count: entries.length })}
              isLoading={filling.isPending}
              onPress={() => filling.mutate(months, { onSuccess: goBack })}
            />
          </ActionBar>
        </>
      )}
    </QueryView>
  );
}
