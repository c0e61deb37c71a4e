import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isWellFormedInn, removeWhitespace } from '@/domain/inn';
import { useCurrentCompany } from '@/state/companies';
import { usePayees } from '@/state/orders';
import { Card } from '@/ui/Card';
import { InnField } from '@/ui/form/InnField';
import { TextField } from '@/ui/form/TextField';
import { Text } from '@/ui/Text';

import { fillValues, getPayeeValues, type OrderFormState } from './orderSchema';

export function PayeeCard({ form }: { form: OrderFormState }) {
  const { t } = useTranslation();
  useKnownPayeeAutofill(form);
  return (
    <Card title={t('orders.form.payee')}>
      <TextField form={form} name="payee" nextName="payeeInn" label={t('orders.fields.payee')} autoCorrect={false} />
      <InnField form={form} name="payeeInn" nextName="payeeKpp" label={t('orders.fields.payeeInn')} />
      <TextField
        form={form}
        name="payeeKpp"
        nextName="amount"
        label={t('orders.fields.payeeKpp')}
        placeholder={t('orders.form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Card>
  );
}

export function PayeeBankCard({ form }: { form: OrderFormState }) {
  const { t } = useTranslation();
  const numberProps = { form, inputMode: 'numeric' } as const;
  return (
    <Card title={t('orders.form.bankDetails')}>
      <Text color="textSecondary">{t('orders.form.bankDetailsHint')}</Text>
      <TextField {...numberProps} name="bankAccount" nextName="bankBik" label={t('orders.fields.bankAccount')} />
      <TextField {...numberProps} name="bankBik" nextName="bankName" label={t('orders.fields.bankBik')} />
      <TextField form={form} name="bankName" nextName="bankCorrespondentAccount" label={t('orders.fields.bankName')} />
      <TextField {...numberProps} name="bankCorrespondentAccount" label={t('orders.fields.bankCorrespondentAccount')} />
    </Card>
  );
}

/** Once the INN of a known payee is typed, copies that payee's details unless the user has entered bank details. */
function useKnownPayeeAutofill(form: OrderFormState): void {
  const inn = removeWhitespace(useWatch({ control: form.control, name: 'payeeInn' }));
  const { data: payees } = usePayees(useCurrentCompany().id, inn, isWellFormedInn(inn));
  const knownPayee = payees?.find((payee) => payee.payeeInn === inn);
  useEffect(() => {
    const hasBankDetails = form.getValues(['bankAccount', 'bankBik', 'bankName']).some(Boolean);
    if (knownPayee && !hasBankDetails) fillValues(form, getPayeeValues(knownPayee));
  }, [form, knownPayee]);
}
