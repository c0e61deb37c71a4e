import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getYear } from '@/domain/payroll';
import type { EmployeeCreate, EmployeeResponse } from '@/generated';
import { useSaveEmployee } from '@/state/payroll/employees';
import { Card, RowCard } from '@/ui/Card';
import { showSuccess } from '@/ui/feedback';
import { DateField } from '@/ui/form/DateField';
import { InnField } from '@/ui/form/InnField';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import { Row } from '@/ui/Row';
import { getToday } from '@/domain/dates';
import { useCurrentCompany } from '@/state/companies';

import { FormScreen } from '../common/FormScreen';
import { goBack } from '../common/Screen';
import { ChildrenSection } from './ChildrenSection';
import { buildEmployeeValues, employeeSchema, type EmployeeSectionProps } from './employeeSchema';
import { PriorWorkSection } from './PriorWorkSection';

/** Edits `employee`, or adds a new one. */
export function EmployeeForm({ employee }: { employee?: EmployeeResponse }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const today = getToday(company.timeZone);
  const saving = useSaveEmployee(employee?.id);
  const [arePayrollDetailsShown, setArePayrollDetailsShown] = useState(employee !== undefined);
  const form = useForm({
    resolver: zodResolver(employeeSchema),
    // A cached `employee` may be refreshed under the open form; the fields that were not edited follow it.
    values: buildEmployeeValues(employee ?? {}, getYear(today)),
    resetOptions: { keepDirtyValues: true },
  });

  const saveEmployee = async (request: EmployeeCreate) => {
    await saving.mutateAsync(request);
    showSuccess(t('employees.saved'));
    goBack();
  };

  return (
    <FormScreen
      title={t(employee ? 'employees.edit' : 'employees.newTitle')}
      subtitle={company.name}
      form={form}
      onSubmit={saveEmployee}
      submitLabel={t('common.save')}
    >
      <Card>
        <TextField
          form={form}
          name="fullName"
          nextName="position"
          label={t('employees.form.fullName')}
          hint={t('employees.form.fullNameHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField form={form} name="position" label={t('employees.form.position')} />
        <DateField form={form} name="hireDate" label={t('employees.form.hireDate')} />
        <InnField form={form} name="inn" label={t('employees.form.inn')} />
      </Card>
      {arePayrollDetailsShown ? (
        <>
          <PayrollSection form={form} />
          <ChildrenSection form={form} />
          <PriorWorkSection form={form} />
        </>
      ) : (
        <RowCard>
          <Row
            icon="add"
            title={t('employees.form.payroll')}
            subtitle={t('employees.form.payrollHint')}
            onPress={() => setArePayrollDetailsShown(true)}
          />
        </RowCard>
      )}
    </FormScreen>
  );
}

function PayrollSection({ form }: EmployeeSectionProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('employees.form.payroll')}>
      <TextField
        form={form}
        name="monthlySalaryKopecks"
        label={t('employees.form.salary')}
        hint={t('employees.form.salaryHint')}
        inputMode="decimal"
      />
      <SwitchField form={form} name="isTaxResident" label={t('employees.form.isTaxResident')} />
      <DateField form={form} name="birthDate" label={t('employees.form.birthDate')} isClearable />
      <TextField form={form} name="passportNumber" label={t('employees.form.passport')} inputMode="numeric" />
      <DateField form={form} name="dismissalDate" label={t('employees.form.dismissalDate')} isClearable />
    </Card>
  );
}
