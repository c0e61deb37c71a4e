import { queryOptions, useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import { listNotifications, markInboxRead, markNotificationRead, type NotificationResponse } from '@/generated';
import { getData } from '@/net/http';

import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export const INBOX_KEY = ['notifications'] as const;
// One more than the largest count that a badge shows.
export const UNREAD_FILTER = { isUnread: true, limit: 100 };

export const unreadQueryOptions = queryOptions({
  queryKey: [...INBOX_KEY, 'unread'],
  queryFn: async ({ signal }) => (await getData(listNotifications({ query: UNREAD_FILTER, signal }))).items,
  // The tray follows this result, so it must come from the server.
  meta: { isTransient: true },
});

export function useNotifications(): PagedQuery<NotificationResponse> {
  return usePagedQuery({
    queryKey: [...INBOX_KEY, 'all'],
    fetchPage: (cursor, signal) => listNotifications({ query: { cursor }, signal }),
  });
}

export function useUnreadNotifications(): NotificationResponse[] {
  return useQuery(unreadQueryOptions).data ?? [];
}

/** The mutation's argument is the time of the newest notification on screen. */
export function useMarkInboxRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (readUntil: string) => markInboxRead({ body: { readUntil } }),
    onSuccess: useRefreshInbox(),
  });
}

/** After a failure the notification stays unread, which needs no error message. */
export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (notificationId: string) => markNotificationRead({ path: { notification_id: notificationId } }),
    onSuccess: useRefreshInbox(),
    meta: { isErrorHandled: true },
  });
}

function useRefreshInbox(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}
