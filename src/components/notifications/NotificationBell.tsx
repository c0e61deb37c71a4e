import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenChatStore } from '@/state/chat/openChat';
import { useUnreadNotifications } from '@/state/notifications/inbox';
import { HeaderButton } from '@/ui/Header';

/** Opens the inbox. Its count leaves out the open chat, which shows its own unread messages. */
export function NotificationBell() {
  const { t } = useTranslation();
  const openCompanyId = useOpenChatStore((state) => state.companyId);
  const unread = useUnreadNotifications().filter(({ company }) => company.id !== openCompanyId);
  return (
    <HeaderButton
      icon="notifications"
      label={t('notifications.title')}
      badgeCount={unread.length}
      onPress={() => router.push('/notifications')}
    />
  );
}
