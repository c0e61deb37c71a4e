import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates';
import { getEmployeePath } from '@/domain/paths';
import { formatMonth, joinParts } from '@/i18n/format';
import { useRefreshPayroll } from '@/state/payroll/cache';
import type { YearIncome } from '@/state/payroll/entries';
import { CardList } from '@/ui/CardList';
import { ScreenNotice } from '@/ui/ScreenNotice';

import type { EmployeeProps } from './EmployeeLoader';
import { EntryRow } from './EntryRow';
import { GapNotice } from './GapNotice';
import { IncomeSummary } from './IncomeSummary';

interface IncomeListProps extends EmployeeProps {
  year: number;
  income: YearIncome;
  today: CalendarDate;
}

export function IncomeList({ employee, year, income, today }: IncomeListProps) {
  const { t } = useTranslation();
  const refreshPayroll = useRefreshPayroll();
  const { entries, missingMonths: months } = income;
  const emptyNotice = (
    <ScreenNotice
      icon="salary"
      title={t('employees.income.emptyTitle', { year })}
      hint={t('employees.income.emptyHint')}
    />
  );
  if (entries.length + months.length === 0) return emptyNotice;

  return (
    <CardList
      items={entries}
      getSectionTitle={(entry) => formatMonth(entry.accrualMonth)}
      renderItem={(entry) => (
        <EntryRow
          entry={entry}
          note={joinParts(
            entry.paidOn > today && t('employees.income.planned'),
            entry.source === 'entered' && t('employees.income.entered'),
          )}
          onPress={() => router.push(`${getEmployeePath(employee)}/entries/${entry.id}`)}
        />
      )}
      header={
        <>
          {entries.length > 0 && <IncomeSummary year={year} income={income} />}
          {months.length > 0 && (
            <GapNotice
              gap={{ kind: 'income', employeeId: employee.id, employeeName: employee.fullName, months, years: [] }}
            />
          )}
        </>
      }
      footer={entries.length === 0 ? emptyNotice : null}
      onRefresh={refreshPayroll}
    />
  );
}
