import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryScreen';
import { RequestDetails } from '@/components/requests/RequestDetails';
import { useCurrentCompany } from '@/state/companies';
import { useDocumentRequest } from '@/state/documentRequests';
import { DetailsSkeleton } from '@/ui/ScreenSkeletons';

export default function RequestScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const company = useCurrentCompany();
  const query = useDocumentRequest(company.id, requestId);
  return (
    <QueryScreen title={t('requests.request')} subtitle={company.name} query={query} skeleton={<DetailsSkeleton />}>
      {(request) => <RequestDetails request={request} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
