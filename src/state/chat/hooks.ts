import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listUnreadMessages } from '@/domain/chat/messages';
import { isTransientError, type OutboxEntry, type OutgoingMessage } from '@/domain/chat/outbox';
import { CATCH_UP_INTERVAL_MS, type Thread, trimThread } from '@/domain/chat/thread';
import type { OutboxFile } from '@/domain/files';
import { deleteMessage, listMessages, type MessageResponse } from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from '../companies';
import { useSession } from '../session';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useServerEvent } from '../useServerEvent';
import { useReadState, useReadStateLiveUpdates } from './readState';
import { buildThreadKey, listOpenThreadIds, useChatServices } from './services';

/** Returns the cached thread at once, and catches up on mount, on connect, and periodically in the foreground. */
export function useThread(companyId: string): UseQueryResult<Thread | undefined> {
  const { threadSync } = useChatServices();
  const queryClient = useQueryClient();
  const queryKey = buildThreadKey(companyId);
  return useQuery({
    queryKey,
    queryFn: async () => {
      await threadSync.synchronizeThread(companyId);
      return queryClient.getQueryData<Thread>(queryKey);
    },
    staleTime: 0,
    // An event is lost on an open socket if the server or its database connection fails right after the commit.
    refetchInterval: CATCH_UP_INTERVAL_MS,
    // A cached thread would look complete after a failed catch-up. Without one, the error state offers Retry.
    retry: (_failureCount, error) => isTransientError(error) && queryClient.getQueryData(queryKey) !== undefined,
    structuralSharing: false,
    meta: { selectStoredData: (thread) => trimThread(thread as Thread) },
  });
}

export function useUnreadMessages(companyId: string): MessageResponse[] {
  const { user } = useSession();
  const { data: thread } = useThread(companyId);
  const readState = useReadState(companyId);
  return thread && readState ? listUnreadMessages(thread, readState, user.id) : [];
}

export function useMessageSearch(companyId: string, query: string): PagedQuery<MessageResponse> {
  return usePagedQuery({
    queryKey: [...buildCompanyKey(companyId), 'messageSearch', query],
    fetchPage: (cursor, signal) => listMessages({ path: { company_id: companyId }, query: { query, cursor }, signal }),
    isTransient: true,
    enabled: query !== '',
  });
}

export function useDeleteMessage(): UseMutationResult<MessageResponse, Error, string> {
  const { threadSync } = useChatServices();
  return useMutation({
    mutationFn: (messageId) => getData(deleteMessage({ path: { message_id: messageId } })),
    onSuccess: (message) => threadSync.receiveMessage(message),
  });
}

/** Returns the function that queues a message. It resolves once the message is stored on the device, offline too. */
export function useSendMessage(): (message: OutgoingMessage) => Promise<void> {
  const { outbox } = useChatServices();
  return (message) => outbox.enqueueMessage(message);
}

export function useOutboxEntries(companyId: string): OutboxEntry[] {
  return useStore(
    useChatServices().outbox.store,
    useShallow(({ entries }) => entries.filter(({ request }) => request.companyId === companyId)),
  );
}

/** Counts what signing out would discard, across companies. */
export function useUnsentCounts(): { messageCount: number; fileCount: number } {
  return useStore(
    useChatServices().outbox.store,
    useShallow(({ entries }) => ({
      messageCount: entries.length,
      fileCount: entries.flatMap(({ files }) => files).length,
    })),
  );
}

/** Returns the uploaded fraction of `file`, or undefined unless it is in transfer. */
export function useUploadProgress(file: OutboxFile): number | undefined {
  return useStore(useChatServices().outbox.store, ({ uploadProgress }) => uploadProgress[file.storedName]);
}

export function useChatLiveUpdates(): void {
  const { outbox, threadSync } = useChatServices();
  const queryClient = useQueryClient();
  useEffect(() => threadSync.subscribeToEvents(), [threadSync]);
  useEffect(() => outbox.startSending(), [outbox]);
  // A refetch would join a request that began before the socket entered its rooms, and so could leave a gap.
  useServerEvent('connect', () => {
    for (const companyId of listOpenThreadIds(queryClient)) {
      const queryKey = buildThreadKey(companyId);
      threadSync.synchronizeThread(companyId).catch(() => queryClient.invalidateQueries({ queryKey }));
    }
  });
  useReadStateLiveUpdates();
}
