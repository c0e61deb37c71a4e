import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '@/generated';
import { useCancelOrder } from '@/state/orders';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useSheet } from '@/ui/useSheet';

import { OnlineActionBar } from './OnlineActionBar';
import { useOrderStatus } from './orderStatus';

export function TeamOrderBar({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { status } = useOrderStatus(order);
  const cancellation = useCancelOrder(order);
  const sheet = useSheet();
  const cancelButton = {
    label: t('orders.cancellation.action'),
    isLoading: cancellation.isPending,
    onPress: sheet.open,
  };
  const repeatOrder = () => router.push(`/companies/${order.companyId}/orders/new?repeatId=${order.id}`);

  return (
    <>
      <OnlineActionBar
        secondary={status === 'awaiting' ? cancelButton : undefined}
        primary={{ label: t('orders.repeat'), icon: 'retry', variant: 'secondary', onPress: repeatOrder }}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('orders.cancellation.title')}
        subtitle={t('orders.cancellation.hint')}
        confirmLabel={t('orders.cancellation.confirm')}
        isDestructive
        onConfirm={() => cancellation.mutate()}
      />
    </>
  );
}
