import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { EmployeeLoader, type EmployeeProps } from '@/components/employees/EmployeeLoader';
import { IncomeList } from '@/components/employees/IncomeList';
import { getToday } from '@/domain/dates';
import { getEmployeePath } from '@/domain/paths';
import { addMonths, getYear, listYears } from '@/domain/payroll';
import { useCurrentCompany } from '@/state/companies';
import { useYearIncome } from '@/state/payroll/entries';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ChipRow } from '@/ui/Chip';
import { RadioChips } from '@/ui/ChipGroup';
import { HeaderButton } from '@/ui/Header';
import { ListSkeleton } from '@/ui/ScreenSkeletons';
import { Toolbar } from '@/ui/Toolbar';

export default function IncomeScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('employees.income.title')} skeleton={<ListSkeleton hasAmount />} Content={Income} />;
}

function Income({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const today = getToday(useCurrentCompany().timeZone);
  const { month = addMonths(today, -1) } = useLocalSearchParams<{ month?: string }>();
  const hireYear = getYear(employee.hireDate);
  const [year, setYear] = useState(Math.max(getYear(month), hireYear));
  const years = listYears(hireYear, Math.max(hireYear, getYear(addMonths(today, 1))));
  const incomeQuery = useYearIncome(employee.id, year);
  const path = getEmployeePath(employee);

  return (
    <Screen
      title={t('employees.income.title')}
      subtitle={employee.fullName}
      actions={
        <HeaderButton icon="upload" label={t('employees.import.title')} onPress={() => router.push(`${path}/import`)} />
      }
    >
      <Toolbar>
        <ChipRow>
          <RadioChips
            options={years.map((value) => ({ value, label: String(value) }))}
            value={year}
            onChange={setYear}
          />
        </ChipRow>
      </Toolbar>
      <QueryView query={incomeQuery} skeleton={<ListSkeleton hasAmount />}>
        {(income) => <IncomeList key={year} employee={employee} year={year} income={income} today={today} />}
      </QueryView>
      <ActionBar>
        <Button icon="add" label={t('employees.income.add')} onPress={() => router.push(`${path}/entries/new`)} />
      </ActionBar>
    </Screen>
  );
}
