import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOrderPath } from '@/domain/paths';
import { hasPermission } from '@/domain/permissions';
import type { OrderResponse } from '@/generated';
import { formatMoney } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { Button } from '@/ui/Button';
import { CardHeading } from '@/ui/CardHeading';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/theme';

import { OrderBadge } from './OrderBadge';
import { useOrderStatus } from './orderStatus';

/** The content of an order's chat bubble. */
export function OrderCard({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { status } = useOrderStatus(order);
  const needsDecision = hasPermission(useCurrentCompany(), 'owner') && status === 'awaiting';
  return (
    <View style={styles.card}>
      <CardHeading title={t('orders.shortTitle', { number: order.number })} badge={<OrderBadge order={order} />} />
      <Text variant="sheetTitle">{formatMoney(order.amountKopecks)}</Text>
      <Text variant="row">{order.payee}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {order.purpose}
      </Text>
      <Button
        variant={needsDecision ? 'primary' : 'secondary'}
        label={t(needsDecision ? 'orders.review' : 'orders.open')}
        onPress={() => router.push(getOrderPath(order))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  button: { minHeight: MIN_TARGET_SIZE, marginTop: spacing.sm },
});
