import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasPermission } from '@/domain/permissions';
import type { OrderDetails } from '@/generated';
import { getErrorText } from '@/i18n/errors';
import { useIsOnline } from '@/net/connectivity';
import { useCurrentCompany } from '@/state/companies';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ScrollContent } from '@/ui/ScrollContent';
import { spacing } from '@/ui/theme';

import { BankActions } from './BankActions';
import { DecisionBar } from './DecisionBar';
import { OrderBadge } from './OrderBadge';
import { OrderFacts } from './OrderFacts';
import { useOrderStatus } from './orderStatus';
import { OrderSummary, OrderWarnings } from './OrderSummary';
import { TeamOrderBar } from './TeamOrderBar';

/** Until `query` has data, `order` comes from a list and lacks its warnings, so it cannot be approved yet. */
export function OrderView({ order, query }: { order: OrderDetails; query: UseQueryResult<OrderDetails> }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { status } = useOrderStatus(order);
  const isOnline = useIsOnline();
  const isOwner = hasPermission(company, 'owner');

  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <Card style={styles.summary}>
          <View style={styles.badges}>
            <OrderBadge order={order} />
            {order.isConfidential && <Badge icon="confidential" label={t('orders.fields.isConfidential')} />}
          </View>
          <OrderSummary order={order} />
        </Card>
        {isOnline && query.isLoadingError && (
          <Banner tone="error" text={getErrorText(query.error)}>
            <Button variant="plain" label={t('common.retry')} onPress={() => void query.refetch()} />
          </Banner>
        )}
        {status !== 'expired' && <OrderWarnings order={order} />}
        {order.rejectReason ? (
          <Banner tone="neutral" title={`${t('orders.rejection.reason')}:`} text={order.rejectReason} />
        ) : null}
        {status === 'expired' && <Banner tone="neutral" text={t('orders.expiredHint')} />}
        {status === 'awaiting' && !isOwner && <Banner tone="neutral" icon="clock" text={t('orders.awaitingHint')} />}
        {order.state === 'approved' && <BankActions order={order} />}
        <OrderFacts order={order} />
      </ScrollContent>
      {isOwner && <DecisionBar order={order} isApprovable={Boolean(query.data)} />}
      {hasPermission(company, 'team') && <TeamOrderBar order={order} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.xl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
