import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { RequestDetails } from '@/components/requests/RequestDetails';
import { isAccessError } from '@/domain/errors';
import { useCurrentCompany } from '@/state/companies';
import { useDocumentRequest } from '@/state/documentRequests';
import { ListSkeleton } from '@/ui/ListSkeleton';

export default function RequestScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const { data: request, error, refetch } = useDocumentRequest(useCurrentCompany().id, requestId);
  if (request && !isAccessError(error)) return <RequestDetails request={request} onRefresh={refetch} />;
  return (
    <Screen title={t('requests.request')}>
      {error ? <ErrorNotice error={error} onRetry={() => void refetch()} /> : <ListSkeleton />}
    </Screen>
  );
}
