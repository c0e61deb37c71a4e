import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  cancelDocumentRequest,
  createDocumentRequest,
  createRequestBatch,
  type DocumentRequestCreate,
  type DocumentRequestDetails,
  type DocumentRequestResponse,
  getDocumentRequest,
  listDocumentRequests,
  type ListDocumentRequestsData,
  type RequestBatchCreate,
} from '@/generated';
import { getData } from '@/net/http';

import { buildAgendaKey } from './agenda';
import { useOutboxEntries } from './chat/hooks';
import { useCompanyList } from './useCompanyList';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type ListFilter, type PagedQuery } from './usePagedQuery';

type RequestFilter = ListFilter<ListDocumentRequestsData>;

// Under the agenda's key, whose live updates cover requests too.
const buildRequestsKey = (companyId: string) => [...buildAgendaKey(companyId), 'requests'] as const;

export function useDocumentRequests(companyId: string, filter: RequestFilter): PagedQuery<DocumentRequestResponse> {
  return useCompanyList(listDocumentRequests, { companyId, keyPrefix: buildRequestsKey(companyId), filter });
}

export function useDocumentRequest(companyId: string, requestId: string): UseQueryResult<DocumentRequestDetails> {
  return useQuery({
    queryKey: [...buildRequestsKey(companyId), requestId],
    queryFn: ({ signal }) => getData(getDocumentRequest({ path: { request_id: requestId }, signal })),
  });
}

/** Caches `request` as stale details, so that its screen opens at once and offline. */
export function cacheDocumentRequest(queryClient: QueryClient, request: DocumentRequestResponse): void {
  queryClient.setQueryData<DocumentRequestDetails>(
    [...buildRequestsKey(request.companyId), request.id],
    (details) => ({ attachments: details?.attachments ?? [], ...request }),
    { updatedAt: 0 },
  );
}

export function useCreateRequest(companyId: string): UseMutationResult<unknown, Error, DocumentRequestCreate> {
  const queryClient = useQueryClient();
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body) => createDocumentRequest({ path: { company_id: companyId }, body, headers: getHeaders(body) }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: buildAgendaKey(companyId) }),
    meta: { isErrorHandled: true },
  });
}

export function useCreateRequestBatch(): UseMutationResult<unknown, Error, RequestBatchCreate> {
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body) => createRequestBatch({ body, headers: getHeaders(body) }),
    meta: { isErrorHandled: true },
  });
}

export function useCancelRequest({ id, companyId }: DocumentRequestResponse): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelDocumentRequest({ path: { request_id: id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: buildAgendaKey(companyId) }),
  });
}

/** Returns the ids of the requests and returned documents whose answers wait in the outbox and have not failed. */
export function useQueuedAnswerIds(companyId: string): Set<string> {
  const entries = useOutboxEntries(companyId).filter((entry) => !entry.error);
  return new Set(entries.flatMap(({ request }) => request.documentRequestId ?? request.replacesAttachmentId ?? []));
}
