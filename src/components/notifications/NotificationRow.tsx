import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/common/UserAvatar';
import { getNotificationPath } from '@/domain/notifications';
import type { NotificationResponse } from '@/generated';
import { formatDate, formatDay, formatMonth, formatTime, joinParts } from '@/i18n/format';
import { describeNotification } from '@/i18n/notificationText';
import { openPath } from '@/state/navigation';
import { useSession } from '@/state/session';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';

import { KIND_ICONS } from './kindIcons';

const LEADING_SIZE = 44;

const isRecent = (timestamp: string) => dayjs().subtract(2, 'day').isBefore(timestamp, 'day');

/** "Today", "Yesterday", or the month of an earlier notification. */
export function getInboxSectionTitle({ createdAt }: NotificationResponse): string {
  return isRecent(createdAt) ? formatDay(createdAt) : formatMonth(createdAt);
}

export function NotificationRow({ notification }: { notification: NotificationResponse }) {
  const { user } = useSession();
  const { kind, company, message, isRead, createdAt } = notification;
  const { title, details } = describeNotification(notification);
  return (
    <Row
      title={title}
      leading={
        kind === 'message' && message.author ? (
          <UserAvatar user={message.author} role={message.authorRole} size={LEADING_SIZE} />
        ) : (
          <IconBox {...KIND_ICONS[kind]} size={LEADING_SIZE} />
        )
      }
      trailing={!isRead && <UnreadDot />}
      onPress={() => openPath(getNotificationPath(notification), user)}
    >
      <Text color={isRead ? 'textSecondary' : 'text'} numberOfLines={2}>
        {details}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinParts(company.name, isRecent(createdAt) ? formatTime(createdAt) : formatDate(createdAt))}
      </Text>
    </Row>
  );
}

function UnreadDot() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="img" aria-label={t('notifications.unread')} style={[styles.dot, { backgroundColor: colors.info }]} />
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: radius.pill } });
