import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateCode } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

function ThreadLabel({ text, icon }: { text: string; icon?: IconName }) {
  const colors = useColors();
  return (
    <View style={[styles.label, { backgroundColor: colors.neutralBackground }]}>
      {icon && <Icon name={icon} size={14} color="neutral" isFilled />}
      <Text variant="badge" color="neutral" style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
}

export function DaySeparator({ timestamp }: { timestamp: string }) {
  return <ThreadLabel text={formatDay(timestamp)} />;
}

export function SystemEvent({ code, values }: { code: string; values: object | null }) {
  return (
    <ThreadLabel icon={code === 'order_approved' ? 'approvals' : 'info'} text={translateCode('system', code, values)} />
  );
}

export function UnreadDivider() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.divider, { backgroundColor: colors.surface }]}>
      <Text variant="label" color="info" align="center">
        {t('chat.newMessages')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    maxWidth: '85%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  labelText: { flexShrink: 1 },
  divider: { marginTop: spacing.sm, paddingVertical: spacing.xs },
});
