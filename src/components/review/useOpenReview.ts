import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { cacheAttachment, type OpenedAttachment } from '@/state/documents';

/** A review that was opened from the queue moves to the next document of the same search. */
type QueueParams = { source?: string; searchQuery?: string };

export type ReviewParams = { attachmentId: string; companyId: string } & QueueParams;

export function useOpenReview(
  navigation: 'push' | 'replace',
): (attachment: OpenedAttachment, queueParams?: QueueParams) => void {
  const queryClient = useQueryClient();
  return (attachment, queueParams) => {
    cacheAttachment(queryClient, attachment);
    const params: ReviewParams = { attachmentId: attachment.id, companyId: attachment.companyId, ...queueParams };
    router[navigation]({ pathname: '/staff/review/[attachmentId]', params });
  };
}
