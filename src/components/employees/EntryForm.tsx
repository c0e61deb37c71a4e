import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getToday } from '@/domain/dates';
import { getMonth, listPayrollMonths } from '@/domain/payroll';
import type { PaymentType, PayrollEntryRequest, PayrollEntryResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatAmountInput, formatMonth } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useDeleteEntry, useSaveEntry } from '@/state/payroll/entries';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showSuccess } from '@/ui/feedback';
import { SelectField } from '@/ui/form/ChoiceField';
import { DateField } from '@/ui/form/DateField';
import { dateSchema, optionalAmountSchema } from '@/ui/form/schemas';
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
  })
  .refine(({ grossKopecks, taxKopecks }) => (taxKopecks ?? 0) <= grossKopecks, {
    path: ['taxKopecks'],
    error: () => i18n.t('employees.errors.tax_exceeds_gross'),
  });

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
    },
  });
  const paymentType = useWatch({ control: form.control, name: 'paymentType' });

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
