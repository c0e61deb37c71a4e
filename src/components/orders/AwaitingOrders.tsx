import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { hasPermission } from '@/domain/permissions';
import type { OrderResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useAwaitingTotal } from '@/state/orders';
import type { PagedQuery } from '@/state/usePagedQuery';
import { Amount } from '@/ui/Amount';
import { RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { OrderRow } from './OrderRow';

export function AwaitingOrders({ query }: { query: PagedQuery<OrderResponse> }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { data: total } = useAwaitingTotal(company.id);
  const totalKey = hasPermission(company, 'owner') ? 'orders.awaitingYou' : 'orders.awaitingOwner';

  if (!query.data?.length) {
    return (
      <RowCard>
        <Row
          leading={<IconBox icon="approvals" tone="success" />}
          title={t('orders.nothingAwaiting')}
          subtitle={t('orders.nothingAwaitingHint')}
        />
      </RowCard>
    );
  }
  return (
    <RowCard>
      {total && (
        <View style={{ paddingVertical: spacing.lg }}>
          <Text color="textSecondary">{t(totalKey, { count: total.count })}</Text>
          <Amount kopecks={total.totalKopecks} />
        </View>
      )}
      {query.data.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
      {query.hasNextPage && <ShowMoreButton query={query} />}
    </RowCard>
  );
}
