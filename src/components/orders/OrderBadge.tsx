import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/dates';
import type { OrderResponse } from '@/generated';
import { formatDate } from '@/i18n/format';
import { Badge } from '@/ui/Badge';

import { STATUS_STYLES, useOrderStatus } from './orderStatus';

/** The due date of an awaiting order, or the outcome of any other. */
export function OrderBadge({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { status, today } = useOrderStatus(order);
  if (status !== 'awaiting') return <Badge {...STATUS_STYLES[status]} label={t(`orders.statuses.${status}`)} />;
  if (order.dueDate === today) return <Badge tone="error" label={t('orders.dueToday')} />;
  if (order.dueDate === addDays(today, 1)) return <Badge tone="warning" label={t('orders.dueTomorrow')} />;
  return <Badge label={t('orders.dueOn', { date: formatDate(order.dueDate) })} />;
}
