import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CompanyTabScreen } from '@/components/common/CompanyTabScreen';
import { PagedList } from '@/components/common/PagedList';
import { QueryView } from '@/components/common/QueryView';
import { AwaitingOrders } from '@/components/orders/AwaitingOrders';
import { OrderRow } from '@/components/orders/OrderRow';
import { getCreatePath } from '@/components/staff/CreateSheet';
import { StatementsLink } from '@/components/statements/StatementsLink';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { invalidatePayments, useOrders } from '@/state/orders';
import { HeaderButton } from '@/ui/Header';
import { ListSkeleton } from '@/ui/ScreenSkeletons';

export default function ApprovalsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const queryClient = useQueryClient();
  const awaitingQuery = useOrders(company.id, { state: ['awaiting'] });
  const historyQuery = useOrders(company.id, { state: ['approved', 'rejected', 'expired', 'cancelled'] });
  const hasOrders = Boolean(awaitingQuery.data?.length || historyQuery.data?.length);
  const createAction = hasPermission(company, 'team')
    ? { label: t('orders.form.title'), onPress: () => router.push(getCreatePath(company.id, 'orders')) }
    : undefined;
  const header = hasOrders && (
    <>
      <AwaitingOrders query={awaitingQuery} />
      {hasPermission(company, 'confidential') && <StatementsLink companyId={company.id} />}
    </>
  );

  return (
    <CompanyTabScreen
      title={t('common.tabs.approvals')}
      actions={createAction && <HeaderButton icon="add" {...createAction} />}
    >
      <QueryView query={awaitingQuery} skeleton={<ListSkeleton hasAmount />}>
        {() => (
          <PagedList
            query={historyQuery}
            header={header}
            getSectionTitle={() => t('orders.history')}
            renderItem={(order) => <OrderRow order={order} />}
            onRefresh={() => invalidatePayments(queryClient, company.id)}
            empty={
              hasOrders
                ? { icon: 'clock', tone: 'neutral', title: t('orders.noHistory'), hint: t('orders.noHistoryHint') }
                : { icon: 'payment', title: t('orders.emptyTitle'), hint: t('orders.emptyHint'), action: createAction }
            }
          />
        )}
      </QueryView>
    </CompanyTabScreen>
  );
}
