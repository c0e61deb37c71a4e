import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OrderView } from '@/components/orders/OrderView';
import { useCurrentCompany } from '@/state/companies';
import { useOrder } from '@/state/orders';

export default function OrderScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrder(company.id, orderId);
  return (
    <Screen
      title={query.data ? t('orders.headerTitle', { number: query.data.number }) : t('orders.untitled')}
      subtitle={company.name}
    >
      <QueryView query={query}>{(order) => <OrderView order={order} onRefresh={query.refetch} />}</QueryView>
    </Screen>
  );
}
