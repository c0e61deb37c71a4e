import { useLocalSearchParams } from 'expo-router';

import { PermissionGate } from '@/components/common/PermissionGate';
import { RequestForm } from '@/components/requests/RequestForm';
import { useCurrentCompany } from '@/state/companies';
import { useCreateRequest } from '@/state/documentRequests';

export default function NewRequestScreen() {
  const company = useCurrentCompany();
  const { demandId } = useLocalSearchParams<{ demandId?: string }>();
  const creation = useCreateRequest(company.id);
  return (
    <PermissionGate permission="team">
      <RequestForm
        company={company}
        isForDemand={demandId !== undefined}
        onSubmit={(fields) => creation.mutateAsync({ ...fields, demandId })}
      />
    </PermissionGate>
  );
}
