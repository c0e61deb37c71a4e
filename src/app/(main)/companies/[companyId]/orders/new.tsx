import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/common/PermissionGate';
import { ErrorNotice } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OrderForm } from '@/components/orders/form/OrderForm';
import { useCurrentCompany } from '@/state/companies';
import { useOrder } from '@/state/orders';
import { ListSkeleton } from '@/ui/ListSkeleton';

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
  const company = useCurrentCompany();
  const { data: original, error, refetch } = useOrder(company.id, orderId);
  if (original) return <OrderForm original={original} />;
  return (
    <Screen title={t('orders.form.title')} subtitle={company.name}>
      {error ? <ErrorNotice error={error} onRetry={() => void refetch()} /> : <ListSkeleton />}
    </Screen>
  );
}
