import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OrderView } from '@/components/orders/OrderView';
import { useCurrentCompany } from '@/state/companies';
import { useListedOrder, useOrder } from '@/state/orders';
import { DetailsSkeleton } from '@/ui/ScreenSkeletons';

export default function OrderScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrder(company.id, orderId);
  const listedOrder = useListedOrder(company.id, orderId);
  const data = query.data ?? listedOrder;
  return (
    <Screen
      title={data ? t('orders.headerTitle', { number: data.number }) : t('orders.untitled')}
      subtitle={company.name}
    >
      <QueryView query={{ data, error: query.error, refetch: query.refetch }} skeleton={<DetailsSkeleton isCentered />}>
        {(order) => <OrderView order={order} query={query} />}
      </QueryView>
    </Screen>
  );
}
