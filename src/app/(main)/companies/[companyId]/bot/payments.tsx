import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BotFormLoader, type BotFormProps } from '@/components/bot/BotFormLoader';
import { BotJobForm } from '@/components/bot/BotJobForm';
import { EmployeeListField } from '@/components/bot/EmployeeFields';
import { paymentsSchema, STATEMENT_PAYMENT_TYPES } from '@/components/bot/schemas';
import { getToday } from '@/domain/dates';
import { addMonths, getUpcomingPayment, listPayrollMonths } from '@/domain/payroll';
import { formatMonth } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { ChoiceField, SelectField } from '@/ui/form/ChoiceField';
import { DateField } from '@/ui/form/DateField';

const PAST_PERIOD_COUNT = 24;

export default function PaymentsScreen() {
  return <BotFormLoader type="payments" Form={PaymentsForm} />;
}

function PaymentsForm({ employees, initialEmployee }: BotFormProps) {
  const { t } = useTranslation();
  const today = getToday(useCurrentCompany().timeZone);
  const employeeIds = (initialEmployee ? [initialEmployee] : employees).map(({ id }) => id);
  const form = useForm({
    resolver: zodResolver(paymentsSchema),
    defaultValues: { ...getUpcomingPayment(today), employeeIds, paidOn: '' },
  });
  const { control, resetField } = form;
  const [paymentType, period] = useWatch({ control, name: ['paymentType', 'period'] });
  // A date that was chosen for one payment does not apply to another.
  useEffect(() => resetField('paidOn'), [resetField, paymentType, period]);

  const periods = listPayrollMonths(addMonths(today, -PAST_PERIOD_COUNT), today);
  return (
    <BotJobForm type="payments" form={form} schema={paymentsSchema}>
      {(preview) => (
        <>
          <ChoiceField
            form={form}
            name="paymentType"
            label={t('bot.fields.paymentType')}
            options={STATEMENT_PAYMENT_TYPES.map((value) => ({ value, label: t(`employees.paymentTypes.${value}`) }))}
          />
          <SelectField
            form={form}
            name="period"
            label={t('bot.fields.period')}
            hint={paymentType === 'vacation_pay' ? t('bot.fields.vacationPeriodHint') : undefined}
            options={periods.map((value) => ({ value, label: formatMonth(value) }))}
          />
          <EmployeeListField form={form} name="employeeIds" employees={employees} />
          <DateField
            form={form}
            name="paidOn"
            label={t('bot.fields.paidOn')}
            defaultDate={preview?.payBy ?? undefined}
          />
        </>
      )}
    </BotJobForm>
  );
}
