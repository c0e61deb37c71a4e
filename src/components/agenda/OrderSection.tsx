import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getToday } from '@/domain/dates';
import { getOrderPath } from '@/domain/paths';
import type { OrderResponse } from '@/generated';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function OrderSection({ orders }: { orders: OrderResponse[] }) {
  const { t } = useTranslation();
  const today = getToday(useCurrentCompany().timeZone);
  if (orders.length === 0) return null;
  return (
    <RowCard title={t('agenda.payments')}>
      {orders.map((order) => (
        <Row
          key={order.id}
          title={order.payee}
          subtitle={
            order.dueDate === today ? t('agenda.dueToday') : t('agenda.due', { date: formatDate(order.dueDate) })
          }
          subtitleColor={order.dueDate === today ? 'error' : undefined}
          trailing={<Text variant="strong">{formatMoney(order.amountKopecks)}</Text>}
          hasChevron
          onPress={() => router.push(getOrderPath(order))}
        />
      ))}
    </RowCard>
  );
}
