import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listDocTypeOptions } from '@/components/archive/docTypes';
import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import { type CalendarDate, getToday, toCalendarDate } from '@/domain/dates';
import { getCalendarPeriod } from '@/domain/periods';
import type { CompanyResponse } from '@/generated';
import { formatMonth } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { showSuccess } from '@/ui/feedback';
import { SelectField } from '@/ui/form/ChoiceField';
import { DateField } from '@/ui/form/DateField';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import type { Option } from '@/ui/OptionSheet';

import { ClientsField } from './ClientsField';
import { buildDefaultValues, type RequestOutput, requestSchema } from './requestSchema';

// An audit can cover the current year and the three before it.
const MONTH_OPTION_COUNT = 48;

interface RequestFormProps {
  /** Without it, the form asks for the clients. */
  company?: CompanyResponse;
  isForDemand?: boolean;
  onSubmit: (fields: Omit<RequestOutput, 'companies'>, companyIds: string[]) => Promise<unknown>;
}

export function RequestForm({ company, isForDemand, onSubmit }: RequestFormProps) {
  const { t } = useTranslation();
  const today = company ? getToday(company.timeZone) : toCalendarDate(new Date());
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: buildDefaultValues(today, company ? [company] : []),
  });
  const submitRequest = async ({ companies, ...fields }: RequestOutput) => {
    const companyIds = companies.map(({ id }) => id);
    await onSubmit(fields, companyIds);
    const count = companyIds.length;
    showSuccess(count > 1 ? t('requests.form.sentToMany', { count }) : t('requests.form.sent'));
    goBack();
  };

  return (
    <FormScreen
      title={t('requests.request')}
      subtitle={company?.name}
      form={form}
      submitLabel={t('requests.form.submit')}
      onSubmit={submitRequest}
    >
      <Card>
        {!company && <ClientsField form={form} />}
        <TextField
          form={form}
          name="title"
          nextName="comment"
          label={t('requests.form.title')}
          placeholder={t('requests.form.titleExample')}
        />
        <SelectField form={form} name="month" label={t('requests.form.month')} options={listMonthOptions(today)} />
        <DateField form={form} name="dueDate" label={t('requests.form.dueDate')} minDate={today} />
        <TextField form={form} name="comment" label={t('requests.form.comment')} multiline />
      </Card>
      <Card title={t('requests.form.details')}>
        <SelectField form={form} name="docType" label={t('requests.form.docType')} options={listDocTypeOptions()} />
        {company && (
          <>
            <TextField
              form={form}
              name="counterparty"
              nextName="amountKopecks"
              label={t('requests.form.counterparty')}
            />
            <TextField form={form} name="amountKopecks" inputMode="decimal" label={t('requests.form.amount')} />
          </>
        )}
        {!isForDemand && (
          <SwitchField
            form={form}
            name="isConfidential"
            label={t('requests.confidential')}
            hint={t('requests.form.confidentialHint')}
          />
        )}
      </Card>
      {isForDemand && <Banner icon="confidential" text={t('requests.form.demandHint')} />}
    </FormScreen>
  );
}

function listMonthOptions(today: CalendarDate): Option<string>[] {
  return Array.from({ length: MONTH_OPTION_COUNT }, (_, index) => {
    const { dateFrom } = getCalendarPeriod(today, 'month', -index);
    return { value: dateFrom, label: formatMonth(dateFrom) };
  });
}
