import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/orders/PaymentRow';
import { getToday } from '@/domain/dates';
import { getOrderPath } from '@/domain/paths';
import type { OrderResponse } from '@/generated';
import { formatDate } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { RowCard } from '@/ui/Card';

export function OrderSection({ orders }: { orders: OrderResponse[] }) {
  const { t } = useTranslation();
  const today = getToday(useCurrentCompany().timeZone);
  if (orders.length === 0) return null;
  return (
    <RowCard title={t('agenda.payments')}>
      {orders.map((order) => (
        <PaymentRow
          key={order.id}
          title={order.payee}
          caption={
            order.dueDate === today ? t('agenda.dueToday') : t('agenda.due', { date: formatDate(order.dueDate) })
          }
          captionColor={order.dueDate === today ? 'error' : undefined}
          amountKopecks={order.amountKopecks}
          hasChevron
          onPress={() => router.push(getOrderPath(order))}
        />
      ))}
    </RowCard>
  );
}
