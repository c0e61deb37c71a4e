import { QueryObserver, useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { Push } from '@/adapters/PushGateway';
import { isTypedMessage } from '@/domain/chat/messages';
import { isNotificationTarget } from '@/domain/notifications';
import { updateProfile } from '@/generated';

import { useIsAppVisible } from '../appVisibility';
import { buildCompanyKey } from '../companies';
import { openPath } from '../navigation';
import { useSession, useSessionStore } from '../session';
import { useServerEvent } from '../useServerEvent';
import { useThrottledInvalidation } from '../useThrottledInvalidation';
import { INBOX_KEY, unreadQueryOptions, useMarkNotificationRead, useUnreadNotifications } from './inbox';
import { usePermissionPrompt } from './permission';
import { updateTray } from './tray';

const REFRESH_INTERVAL_MS = 1000;

export function useNotificationLiveUpdates(): void {
  useDeviceRegistration();
  usePermissionPrompt();
  useInboxEvents();
  useTrayUpdates();
  usePushEvents();
  useReadOnView();
}

function useDeviceRegistration(): void {
  const { pushGateway, backgroundScheduler } = useAdapters();
  const session = useSession();
  const { i18n } = useTranslation();

  // A query, so that it is repeated after a reconnect. Android's channel names follow the language.
  useQuery({
    queryKey: ['pushToken', i18n.language],
    queryFn: async () => {
      const pushToken = await pushGateway.register();
      if (pushToken !== null) await updateProfile({ body: { pushToken } });
      await backgroundScheduler.startTask();
      return pushToken;
    },
    staleTime: Infinity,
    meta: { isTransient: true },
  });

  useEffect(
    () => () => {
      // Android also unmounts the app when it closes, and the session then stays open.
      if (useSessionStore.getState().session === session) return;
      void Promise.allSettled([pushGateway.keepPushes([]), backgroundScheduler.stopTask()]);
    },
    [pushGateway, backgroundScheduler, session],
  );
}

function useInboxEvents(): void {
  const { user } = useSession();
  const invalidateQueries = useThrottledInvalidation(REFRESH_INTERVAL_MS);
  const refreshInbox = () => invalidateQueries(INBOX_KEY);

  useServerEvent('notification:update', refreshInbox);
  useServerEvent('message:new', (message) => isTypedMessage(message) && message.authorId !== user.id && refreshInbox());
  useServerEvent('message:update', ({ deletedAt }) => deletedAt !== null && refreshInbox());
  useServerEvent('read:update', ({ userId }) => userId === user.id && refreshInbox());
}

function useTrayUpdates(): void {
  const { pushGateway } = useAdapters();
  const { queryClient, storage } = useSession();
  // An observer is notified synchronously, whereas `useQuery` renders after a timer.
  useEffect(() => {
    const observer = new QueryObserver(queryClient, { ...unreadQueryOptions, notifyOnChangeProps: ['data'] });
    // The inbox still lists a notification that the tray fails to show.
    return observer.subscribe(({ data }) => data && void updateTray(data, pushGateway, storage).catch(() => undefined));
  }, [queryClient, pushGateway, storage]);
}

function usePushEvents(): void {
  const { pushGateway } = useAdapters();
  const { queryClient, user } = useSession();
  const isStarting = usePathname() === '/';
  const refreshQueries = useEffectEvent((push: Push) => {
    for (const queryKey of [INBOX_KEY, buildCompanyKey(push.companyId)]) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  });

  useEffect(
    () =>
      pushGateway.onReceive((push) => {
        const isKnown = queryClient.getQueryData(unreadQueryOptions.queryKey)?.some(({ id }) => id === push.id);
        if (!isKnown) refreshQueries(push);
      }),
    [pushGateway, queryClient],
  );

  useEffect(() => {
    // The start screen's redirect would replace the opened item. The gateway holds the tap until then.
    if (isStarting) return;
    return pushGateway.onOpen((push) => {
      refreshQueries(push);
      openPath(push.path, user);
    });
  }, [pushGateway, isStarting, user]);
}

/** Marks a card's notification as read when its item is on screen, however the user got there. */
function useReadOnView(): void {
  const pathname = usePathname();
  const isVisible = useIsAppVisible();
  const { mutate: markRead } = useMarkNotificationRead();
  const viewedId = useUnreadNotifications().find(
    (notification) => notification.kind !== 'message' && isNotificationTarget(notification, pathname),
  )?.id;

  useEffect(() => {
    if (isVisible && viewedId) markRead(viewedId);
  }, [isVisible, viewedId, markRead]);
}
