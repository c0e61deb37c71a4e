import { RequestForm } from '@/components/requests/RequestForm';
import { useCreateRequestBatch } from '@/state/documentRequests';

export default function NewRequestBatchScreen() {
  const creation = useCreateRequestBatch();
  return <RequestForm onSubmit={(fields, companyIds) => creation.mutateAsync({ ...fields, companyIds })} />;
}
