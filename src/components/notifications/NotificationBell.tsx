import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { isNotificationTarget } from '@/domain/notifications';
import { useUnreadNotifications } from '@/state/notifications/inbox';
import { HeaderButton } from '@/ui/Header';

/** Opens the inbox. Its count leaves out what the current screen shows, which is about to be marked as read. */
export function NotificationBell() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const unread = useUnreadNotifications().filter((notification) => !isNotificationTarget(notification, pathname));
  return (
    <HeaderButton
      icon="notifications"
      label={t('notifications.title')}
      badgeCount={unread.length}
      onPress={() => router.push('/notifications')}
    />
  );
}
