import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getOrderPath } from '@/domain/paths';
import type { OrderResponse } from '@/generated';
import { formatDate, joinParts } from '@/i18n/format';
import { IconBox } from '@/ui/IconBox';

import { OrderBadge } from './OrderBadge';
import { STATUS_STYLES, useOrderStatus } from './orderStatus';
import { PaymentRow } from './PaymentRow';

export function OrderRow({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { status } = useOrderStatus(order);
  const rowProps = {
    title: order.payee,
    amountKopecks: order.amountKopecks,
    onPress: () => router.push(getOrderPath(order)),
  };

  if (status === 'awaiting') {
    return (
      <PaymentRow
        {...rowProps}
        leading={order.isSingleTaxPayment ? <IconBox icon="tax" tone="warning" /> : <IconBox icon="company" />}
        caption={order.purpose}
        badge={<OrderBadge order={order} />}
      />
    );
  }
  const date = status === 'expired' ? order.dueDate : (order.paidAt ?? order.stateChangedAt);
  return (
    <PaymentRow
      {...rowProps}
      leading={<IconBox {...STATUS_STYLES[status]} />}
      caption={joinParts(t(`orders.statuses.${status}`), order.rejectReason ?? formatDate(date))}
    />
  );
}
