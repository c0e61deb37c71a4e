import { OrderRow } from '@/components/orders/OrderRow';
import { useCurrentCompany } from '@/state/companies';
import { useOrders } from '@/state/orders';

import { FindingList } from './FindingList';

export function UnpaidOrders() {
  const query = useOrders(useCurrentCompany().id, { isUnpaid: true });
  return <FindingList finding="unpaid" query={query} renderItem={(order) => <OrderRow order={order} />} />;
}
