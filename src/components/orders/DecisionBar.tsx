import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '@/generated';
import { useApproveOrder } from '@/state/orders';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showSuccess } from '@/ui/feedback';
import { useSheet } from '@/ui/useSheet';

import { OnlineActionBar } from './OnlineActionBar';
import { useOrderStatus } from './orderStatus';
import { OrderSummary, OrderWarnings } from './OrderSummary';
import { RejectSheet } from './RejectSheet';

/** The owner's actions. The sheets outlive the buttons, so that a refusal by the server stays readable. */
export function DecisionBar({ order, isApprovable }: { order: OrderDetails; isApprovable: boolean }) {
  const { t } = useTranslation();
  const { status } = useOrderStatus(order);
  const approval = useApproveOrder(order);
  const approveSheet = useSheet();
  const rejectSheet = useSheet();
  const approveOrder = () =>
    approval.mutate(undefined, { onSuccess: (approved) => approved && showSuccess(t('orders.approval.done')) });

  return (
    <>
      {status === 'awaiting' && (
        <OnlineActionBar
          secondary={{ label: t('orders.reject'), disabled: approval.isPending, onPress: rejectSheet.open }}
          primary={{
            label: t('orders.approve'),
            icon: 'check',
            disabled: !isApprovable,
            isLoading: approval.isPending,
            onPress: approveSheet.open,
          }}
        />
      )}
      <ConfirmSheet
        sheet={approveSheet}
        title={t('orders.approval.title')}
        subtitle={t('orders.approval.hint')}
        confirmLabel={t('orders.approval.confirm', { amountKopecks: order.amountKopecks })}
        onConfirm={approveOrder}
      >
        <OrderSummary order={order} />
        <OrderWarnings order={order} />
      </ConfirmSheet>
      <RejectSheet sheet={rejectSheet} order={order} />
    </>
  );
}
