import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { getInboxSectionTitle, NotificationRow } from '@/components/notifications/NotificationRow';
import { PermissionCard } from '@/components/notifications/PermissionCard';
import { useMarkInboxRead, useNotifications, useUnreadNotifications } from '@/state/notifications/inbox';
import { usePushPermission } from '@/state/notifications/permission';
import { HeaderButton } from '@/ui/Header';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const hasUnread = useUnreadNotifications().length > 0;
  const permission = usePushPermission();
  const markInboxRead = useMarkInboxRead();
  const newest = notificationsQuery.data?.[0];

  const actions = (
    <>
      {hasUnread && newest && (
        <HeaderButton
          icon="markRead"
          label={t('notifications.markAllRead')}
          disabled={markInboxRead.isPending}
          onPress={() => markInboxRead.mutate(newest.createdAt)}
        />
      )}
      <HeaderButton
        icon="settings"
        label={t('notifications.settings')}
        onPress={() => router.push('/notifications/settings')}
      />
    </>
  );

  return (
    <Screen title={t('notifications.title')} actions={actions}>
      <PagedList
        query={notificationsQuery}
        header={permission !== 'granted' && <PermissionCard permission={permission} />}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        getSectionTitle={getInboxSectionTitle}
        empty={{ icon: 'notifications', title: t('notifications.emptyTitle'), hint: t('notifications.emptyHint') }}
      />
    </Screen>
  );
}
