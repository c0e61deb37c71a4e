import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/common/PermissionGate';
import { QueryScreen } from '@/components/common/QueryScreen';
import { OrderForm } from '@/components/orders/form/OrderForm';
import { useCurrentCompany } from '@/state/companies';
import { useOrder } from '@/state/orders';

export default function NewOrderScreen() {
  const { repeatId } = useLocalSearchParams<{ repeatId?: string }>();
  return (
    <PermissionGate permission="team">
      {repeatId ? <RepeatedOrderForm orderId={repeatId} /> : <OrderForm />}
    </PermissionGate>
  );
}

function RepeatedOrderForm({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('orders.form.title')} query={useOrder(useCurrentCompany().id, orderId)}>
      {(original) => <OrderForm original={original} />}
    </QueryScreen>
  );
}
