import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBox } from '@/ui/IconBox';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

const FEATURES = [
  { name: 'documents', icon: 'camera', tone: 'info', alignSelf: 'flex-start' },
  { name: 'payments', icon: 'approvals', tone: 'success', alignSelf: 'flex-end' },
  { name: 'reports', icon: 'guarantee', tone: 'violet', alignSelf: 'flex-start' },
] as const;

/** What the service does, drawn as a short conversation. */
export function ProductPreview() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.bubbles}>
      {FEATURES.map(({ name, icon, tone, alignSelf }) => (
        <View
          key={name}
          style={[
            styles.bubble,
            alignSelf === 'flex-start' ? styles.leftBubble : styles.rightBubble,
            { alignSelf, backgroundColor: colors.surface },
          ]}
        >
          <IconBox icon={icon} tone={tone} size={40} />
          <View style={styles.texts}>
            <Text variant="row">{t(`signIn.features.${name}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`signIn.features.${name}.hint`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: spacing.md },
  bubble: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.bubble,
  },
  leftBubble: { borderBottomLeftRadius: spacing.xs },
  rightBubble: { borderBottomRightRadius: spacing.xs },
  texts: { flexShrink: 1 },
});
