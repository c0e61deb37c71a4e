import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type AttachmentDetails,
  type AttachmentResponse,
  type AttachmentUpdate,
  countReviewQueue,
  getAttachment,
  listAttachments,
  type ListAttachmentsData,
  listReviewQueue,
  type MessageResponse,
  removeAttachment,
  updateAttachment,
} from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import { useCompanyList } from './useCompanyList';
import { type ListFilter, type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

type ArchiveFilter = ListFilter<ListAttachmentsData>;

/** An attachment that was opened from the chat lacks the details until they are fetched. */
export type OpenedAttachment = AttachmentResponse & Partial<AttachmentDetails>;

const REVIEW_QUEUE_KEY = ['reviewQueue'] as const;
const buildArchiveKey = (companyId: string) => [...buildCompanyKey(companyId), 'attachments'] as const;
const buildAttachmentKey = (companyId: string, attachmentId: string) => [...buildArchiveKey(companyId), attachmentId];

export function useAttachments(companyId: string, filter: ArchiveFilter): PagedQuery<AttachmentDetails> {
  return useCompanyList(listAttachments, { companyId, keyPrefix: buildArchiveKey(companyId), filter });
}

export function useAttachment(companyId: string, attachmentId: string): UseQueryResult<OpenedAttachment> {
  return useQuery({
    queryKey: buildAttachmentKey(companyId, attachmentId),
    queryFn: ({ signal }) => getData(getAttachment({ path: { attachment_id: attachmentId }, signal })),
  });
}

/** Gives `useAttachment` stale data to show at once, and offline. */
export function cacheAttachment(queryClient: QueryClient, attachment: OpenedAttachment): void {
  queryClient.setQueryData(buildAttachmentKey(attachment.companyId, attachment.id), attachment, { updatedAt: 0 });
}

export function useReviewQueue(searchQuery: string): PagedQuery<AttachmentDetails> {
  return usePagedQuery({
    queryKey: [...REVIEW_QUEUE_KEY, { searchQuery }],
    fetchPage: (cursor, signal) => listReviewQueue({ query: { query: searchQuery || undefined, cursor }, signal }),
    isTransient: searchQuery !== '',
  });
}

/** Returns the document after `attachmentId` in the review queue, or after the last one the first. */
export function useNextInQueue(attachmentId: string, searchQuery: string): AttachmentDetails | undefined {
  const { data: queue = [], hasNextPage, isFetching, isError, fetchNextPage } = useReviewQueue(searchQuery);
  const next = queue[queue.findIndex(({ id }) => id === attachmentId) + 1];
  const needsNextPage = !next && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);
  return next ?? queue.find(({ id }) => id !== attachmentId);
}

export function useReviewQueueCount(): number {
  const query = useQuery({
    queryKey: [...REVIEW_QUEUE_KEY, 'count'],
    queryFn: ({ signal }) => getData(countReviewQueue({ signal })),
  });
  return query.data?.count ?? 0;
}

export function useUpdateAttachment({
  id,
  companyId,
}: AttachmentResponse): UseMutationResult<AttachmentDetails, Error, AttachmentUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => getData(updateAttachment({ path: { attachment_id: id }, body })),
    onSuccess: () => refreshDocuments(queryClient, companyId),
    // An error may mean that a colleague has reviewed the document.
    onError: () => void refreshDocuments(queryClient, companyId),
    meta: { isErrorHandled: true },
  });
}

export function useRemoveAttachment({ id, companyId }: AttachmentResponse): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeAttachment({ path: { attachment_id: id } }),
    onSuccess: () => void refreshDocuments(queryClient, companyId),
  });
}

export function useDocumentLiveUpdates(): void {
  const queryClient = useQueryClient();
  const handleMessage = ({ kind, companyId }: MessageResponse) => {
    if (kind === 'file') void refreshDocuments(queryClient, companyId);
  };
  useServerEvent('message:new', handleMessage);
  useServerEvent('message:update', handleMessage);
}

function refreshDocuments(queryClient: QueryClient, companyId: string): Promise<unknown> {
  const queryKeys = [buildArchiveKey(companyId), REVIEW_QUEUE_KEY];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
