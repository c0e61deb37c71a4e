import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addDays, getToday } from '@/domain/dates';
import { hasPermission } from '@/domain/permissions';
import type { BankPaymentResponse } from '@/generated';
import { useBankPayments, useRequestPaymentDocuments } from '@/state/bankStatements';
import { useCurrentCompany } from '@/state/companies';
import { ActionBar } from '@/ui/ActionBar';
import { CheckboxIcon } from '@/ui/CheckboxRow';
import { showSuccess } from '@/ui/feedback';
import { DateField } from '@/ui/form/DateField';
import { dateSchema } from '@/ui/form/schemas';
import { SubmitButton } from '@/ui/form/SubmitButton';

import { BankPaymentRow } from './BankPaymentRow';
import { FindingList } from './FindingList';

const DEFAULT_TERM_DAYS = 7;
const MAX_REQUESTED_PAYMENT_COUNT = 50;

const schema = z.object({ dueDate: dateSchema });

/** Supplier payments without a document. The team requests the documents in one step; all start selected. */
export function UndocumentedPayments() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = useBankPayments(company.id, 'missing_document');
  const requests = useRequestPaymentDocuments(company.id);
  const today = getToday(company.timeZone);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { dueDate: addDays(today, DEFAULT_TERM_DAYS) },
  });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const isTeam = hasPermission(company, 'team');
  const loadedIds = query.data?.map(({ id }) => id) ?? [];
  const paymentIds = loadedIds.filter((id) => !excludedIds.includes(id)).slice(0, MAX_REQUESTED_PAYMENT_COUNT);

  const sendRequests = async ({ dueDate }: z.output<typeof schema>) => {
    await requests.mutateAsync({ paymentIds, dueDate });
    showSuccess(t('statements.requests.done'));
  };
  const renderPayment = (payment: BankPaymentResponse) => {
    if (!isTeam) return <BankPaymentRow payment={payment} />;
    const isSelected = !excludedIds.includes(payment.id);
    return (
      <BankPaymentRow
        payment={payment}
        role="checkbox"
        aria-checked={isSelected}
        leading={<CheckboxIcon isChecked={isSelected} size={26} />}
        onPress={() =>
          setExcludedIds(isSelected ? [...excludedIds, payment.id] : excludedIds.filter((id) => id !== payment.id))
        }
      />
    );
  };

  return (
    <>
      <FindingList finding="missing_document" query={query} renderItem={renderPayment} />
      {isTeam && loadedIds.length > 0 && (
        <ActionBar>
          <DateField form={form} name="dueDate" label={t('statements.requests.dueDate')} minDate={today} />
          <SubmitButton
            form={form}
            onSubmit={sendRequests}
            label={t('statements.requests.submit', { count: paymentIds.length })}
            disabled={paymentIds.length === 0}
          />
        </ActionBar>
      )}
    </>
  );
}
