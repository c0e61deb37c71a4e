import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/common/FormScreen';
import { getToday } from '@/domain/dates';
import { getOrderPath } from '@/domain/paths';
import type { OrderDetails } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useMediaUpload } from '@/state/files';
import { useCreateOrder } from '@/state/orders';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { showSuccess } from '@/ui/feedback';
import { DateField } from '@/ui/form/DateField';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';

import { buildNewOrder, getInitialValues, type OrderOutput, orderSchema } from './orderSchema';
import { PayeeBankCard, PayeeCard } from './PayeeCards';
import { PayeeShortcuts } from './PayeeShortcuts';
import { SourceField } from './SourceField';

/** With `original`, the form starts as a copy of that order. */
export function OrderForm({ original }: { original?: OrderDetails }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const today = getToday(company.timeZone);
  const form = useForm({ resolver: zodResolver(orderSchema), defaultValues: getInitialValues(today, original) });
  const isSingleTaxPayment = useWatch({ control: form.control, name: 'isSingleTaxPayment' });
  const upload = useMediaUpload(company.id);
  const creation = useCreateOrder(company.id);

  const submitOrder = async (values: OrderOutput) => {
    const source = values.sourceFile ? await upload.uploadFile(values.sourceFile) : values.sourceMedia;
    const order = await creation.mutateAsync(buildNewOrder(values, source));
    showSuccess(t('orders.form.done'));
    router.replace(getOrderPath(order));
  };

  return (
    <FormScreen
      title={t('orders.form.title')}
      subtitle={company.name}
      form={form}
      submitLabel={t('orders.form.submit')}
      isSubmitDisabled={company.state !== 'active'}
      onSubmit={submitOrder}
    >
      {company.state !== 'active' && <Banner tone="warning" text={t(`common.errors.company_${company.state}`)} />}
      <PayeeShortcuts form={form} isSingleTaxPayment={isSingleTaxPayment} />
      {isSingleTaxPayment ? <Banner icon="tax" text={t('orders.form.singleTaxHint')} /> : <PayeeCard form={form} />}
      <Card title={t('orders.form.payment')}>
        <TextField form={form} name="amount" nextName="purpose" label={t('orders.fields.amount')} inputMode="decimal" />
        <TextField
          form={form}
          name="purpose"
          label={t('orders.fields.purpose')}
          hint={isSingleTaxPayment ? undefined : t('orders.form.purposeHint')}
          multiline
        />
        <DateField form={form} name="dueDate" label={t('orders.fields.dueDate')} minDate={today} />
      </Card>
      {!isSingleTaxPayment && <PayeeBankCard form={form} />}
      <Card>
        <SourceField form={form} progress={upload.progress} />
        <SwitchField
          form={form}
          name="isConfidential"
          label={t('orders.fields.isConfidential')}
          hint={t('orders.form.confidentialHint')}
        />
      </Card>
    </FormScreen>
  );
}
