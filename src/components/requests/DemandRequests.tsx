import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ShowMoreButton } from '@/components/common/ShowMoreButton';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useDocumentRequests } from '@/state/documentRequests';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';

import { RequestRow } from './RequestRow';

/** The documents requested for a demand. The team can request another from here. */
export function DemandRequests({ demandId }: { demandId: string }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = useDocumentRequests(company.id, { demandId });
  const requests = query.data ?? [];
  const canCreate = hasPermission(company, 'team') && company.state === 'active';
  if (requests.length === 0 && !canCreate) return null;
  return (
    <RowCard title={t('requests.forDemand')}>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
      {query.hasNextPage && <ShowMoreButton query={query} />}
      {canCreate && (
        <Row
          icon="add"
          title={t('requests.create')}
          onPress={() => router.push(`/companies/${company.id}/requests/new?demandId=${demandId}`)}
        />
      )}
    </RowCard>
  );
}
