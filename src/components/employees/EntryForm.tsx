import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getToday } from '@/domain/dates';
import { getMonth, listBonusPeriods, listPayrollMonths } from '@/domain/payroll';
import type { PaymentType, PayrollEntryRequest, PayrollEntryResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatAmountInput, formatMonth } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { useCurrentCompany } from '@/state/companies';
import { useDeleteEntry, useSaveEntry } from '@/state/payroll/entries';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showSuccess } from '@/ui/feedback';
import { SelectField } from '@/ui/form/ChoiceField';
import { DateField } from '@/ui/form/DateField';
import { convertEmptyToNull, dateSchema, optionalAmountSchema } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import { HeaderButton } from '@/ui/Header';
import { useSheet } from '@/ui/useSheet';

import { FormScreen } from '../common/FormScreen';
import { goBack } from '../common/Screen';
import type { EmployeeProps } from './EmployeeLoader';

const PAYMENT_TYPES = ['salary', 'advance', 'bonus', 'vacation_pay', 'sick_pay'] as const;

const entrySchema = z
  .object({
    paymentType: z.enum(PAYMENT_TYPES),
    accrualMonth: dateSchema,
    paidOn: dateSchema,
    // Zero is valid: it records that a month had no pay.
    grossKopecks: optionalAmountSchema.pipe(z.number({ error: () => i18n.t('common.validation.amount') })),
    deductionKopecks: optionalAmountSchema,
    taxKopecks: optionalAmountSchema,
    // An empty string stands for the accrual month.
    bonusPeriod: z.string().transform(convertEmptyToNull),
    isForTimeWorked: z.boolean(),
  })
  .refine(({ grossKopecks, taxKopecks }) => (taxKopecks ?? 0) <= grossKopecks, {
    path: ['taxKopecks'],
    error: () => i18n.t('employees.errors.tax_exceeds_gross'),
  })
  .transform(({ bonusPeriod, isForTimeWorked, ...request }): PayrollEntryRequest =>
    request.paymentType === 'bonus' ? { ...request, bonusPeriod, isForTimeWorked } : request,
  );

/** Corrects `entry`, or adds a payment of the month and type that the route names. */
export function EntryForm({ employee, entry }: EmployeeProps & { entry?: PayrollEntryResponse }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ month?: string; paymentType?: PaymentType }>();
  const today = getToday(useCurrentCompany().timeZone);
  const saving = useSaveEntry(employee.id, entry?.id);
  const deletion = useDeleteEntry();
  const deleteSheet = useSheet();
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: {
      paymentType: entry?.paymentType ?? params.paymentType ?? 'salary',
      accrualMonth: entry?.accrualMonth ?? params.month ?? getMonth(today),
      paidOn: entry?.paidOn ?? '',
      grossKopecks: formatAmountInput(entry?.grossKopecks),
      deductionKopecks: entry?.isDeductionEntered ? formatAmountInput(entry.deductionKopecks) : '',
      // Tax that has been withheld is a fact, so a correction keeps it unless the user clears the field.
      taxKopecks: entry && (entry.isTaxEntered || entry.paidOn < today) ? formatAmountInput(entry.taxKopecks) : '',
      bonusPeriod: entry?.bonusPeriod ?? '',
      isForTimeWorked: entry?.isForTimeWorked ?? true,
    },
  });
  const [paymentType, accrualMonth, bonusPeriod] = useWatch({
    control: form.control,
    name: ['paymentType', 'accrualMonth', 'bonusPeriod'],
  });
  const bonusPeriods = [...new Set(['', ...listBonusPeriods(accrualMonth, employee.hireDate), bonusPeriod])];

  const saveEntry = async (request: PayrollEntryRequest) => {
    await saving.mutateAsync(request);
    showSuccess(t('employees.saved'));
    goBack();
  };

  return (
    <FormScreen
      title={t(entry ? 'employees.income.edit' : 'employees.income.add')}
      subtitle={employee.fullName}
      actions={entry && <HeaderButton icon="delete" label={t('employees.income.delete')} onPress={deleteSheet.open} />}
      form={form}
      onSubmit={saveEntry}
      submitLabel={t('common.save')}
    >
      <Card>
        <SelectField
          form={form}
          name="paymentType"
          label={t('bot.fields.paymentType')}
          options={PAYMENT_TYPES.map((value) => ({ value, label: t(`employees.paymentTypes.${value}`) }))}
        />
        <SelectField
          form={form}
          name="accrualMonth"
          label={t('employees.income.accrualMonth')}
          options={listPayrollMonths(employee.hireDate, today).map((value) => ({ value, label: formatMonth(value) }))}
        />
        <DateField form={form} name="paidOn" label={t('bot.fields.paidOn')} minDate={employee.hireDate} />
        <TextField
          form={form}
          name="grossKopecks"
          nextName="deductionKopecks"
          label={t('employees.income.gross')}
          hint={paymentType === 'salary' ? t('employees.income.salaryHint') : undefined}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="deductionKopecks"
          nextName="taxKopecks"
          label={t('employees.income.deductionField')}
          placeholder={t('employees.income.automatic')}
          inputMode="decimal"
        />
        <TextField
          form={form}
          name="taxKopecks"
          label={t('employees.income.taxField')}
          placeholder={employee.isTaxResident ? t('employees.income.automatic') : undefined}
          inputMode="decimal"
        />
      </Card>
      {paymentType === 'bonus' && (
        <Card>
          <SelectField
            form={form}
            name="bonusPeriod"
            label={t('employees.income.bonusPeriod')}
            hint={t('employees.income.bonusPeriodHint')}
            options={bonusPeriods.map((value) => ({
              value,
              label: value ? formatReportPeriod(value) : t('employees.income.monthlyBonus'),
            }))}
          />
          <SwitchField
            form={form}
            name="isForTimeWorked"
            label={t('employees.income.forTimeWorked')}
            hint={t('employees.income.forTimeWorkedHint')}
          />
        </Card>
      )}
      {entry && (
        <>
          <Banner text={t('employees.income.correctionHint')} />
          <ConfirmSheet
            sheet={deleteSheet}
            title={t('employees.income.deleteTitle')}
            subtitle={t('employees.income.deleteHint')}
            confirmLabel={t('common.delete')}
            isDestructive
            onConfirm={() => {
              form.reset();
              deletion.mutate(entry.id, { onSuccess: goBack });
            }}
          />
        </>
      )}
    </FormScreen>
  );
}
