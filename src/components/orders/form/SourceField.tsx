import { useTranslation } from 'react-i18next';

import { FileField } from '@/components/files/FileField';

import type { OrderFormState } from './orderSchema';

export function SourceField({ form, progress }: { form: OrderFormState; progress: number | null }) {
  const { t } = useTranslation();
  return <FileField form={form} name="sourceFile" label={t('orders.fields.source')} progress={progress} />;
}
