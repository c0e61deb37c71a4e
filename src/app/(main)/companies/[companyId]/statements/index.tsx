import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { FindingsCard } from '@/components/statements/FindingsCard';
import { StatementRow } from '@/components/statements/StatementRow';
import { UploadBar } from '@/components/statements/UploadBar';
import { hasPermission } from '@/domain/permissions';
import { useBankStatements } from '@/state/bankStatements';
import { useCurrentCompany } from '@/state/companies';
import { invalidatePayments } from '@/state/orders';

export default function StatementsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const queryClient = useQueryClient();
  const query = useBankStatements(company.id);
  return (
    <Screen title={t('statements.title')} subtitle={company.name}>
      <PagedList
        query={query}
        header={Boolean(query.data?.length) && <FindingsCard companyId={company.id} />}
        getSectionTitle={() => t('statements.uploaded')}
        renderItem={(statement) => <StatementRow statement={statement} />}
        onRefresh={() => invalidatePayments(queryClient, company.id)}
        empty={{ icon: 'reconciliation', title: t('statements.emptyTitle'), hint: t('statements.emptyHint') }}
      />
      {hasPermission(company, 'confidential') && <UploadBar companyId={company.id} />}
    </Screen>
  );
}
