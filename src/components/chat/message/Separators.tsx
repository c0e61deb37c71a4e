import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '@/i18n/format';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

/** A centered line between bubbles: a day or a system event. */
export function ThreadLabel({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.label, { backgroundColor: colors.neutralBackground }]}>
      <Text variant="badge" color="neutral" align="center">
        {text}
      </Text>
    </View>
  );
}

export function DaySeparator({ timestamp }: { timestamp: string }) {
  return <ThreadLabel text={formatDay(timestamp)} />;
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
    alignSelf: 'center',
    maxWidth: '85%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  divider: { marginTop: spacing.sm, paddingVertical: spacing.xs },
});
