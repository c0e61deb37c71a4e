import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { formatTime } from '@/i18n/format';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const STATUS_ICONS = { queued: 'clock', failed: 'error', sent: 'check', read: 'read' } satisfies Record<
  string,
  IconName
>;

export type DeliveryStatus = keyof typeof STATUS_ICONS;

interface MessageFooterProps {
  timestamp: string;
  /** Null for a message of another author. */
  status: DeliveryStatus | null;
  isConfidential: boolean;
  onOpenMenu: () => void;
}

export function MessageFooter({ timestamp, status, isConfidential, onOpenMenu }: MessageFooterProps) {
  const { t } = useTranslation();
  const color = status ? 'onPrimary' : 'textSecondary';
  const time = formatTime(timestamp);
  const labels = [time, isConfidential && t('chat.confidential'), status && t(`chat.status.${status}`)];
  return (
    <Pressable
      role="button"
      aria-label={labels.filter(Boolean).join(', ')}
      accessibilityHint={t('chat.menu.hint')}
      hitSlop={spacing.lg}
      onPress={onOpenMenu}
      style={styles.footer}
    >
      {isConfidential && <Icon name="confidential" size={11} color={color} isFilled />}
      <Text variant="small" color={color}>
        {time}
      </Text>
      {status && <Icon name={STATUS_ICONS[status]} size={14} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    marginVertical: -spacing.xxs,
  },
});
