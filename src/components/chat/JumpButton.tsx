import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { CountBadge } from '@/ui/Badge';
import { IconButton } from '@/ui/IconButton';
import { radius, spacing, useColors } from '@/ui/theme';

export function JumpButton({ unreadCount, onPress }: { unreadCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = [t('chat.jumpToLatest'), unreadCount].filter(Boolean).join(', ');
  return (
    <Animated.View entering={FadeIn} exiting={FadeOut} style={[styles.button, { borderColor: colors.outline }]}>
      <IconButton icon="expand" label={label} background="surface" onPress={onPress} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.md, bottom: spacing.md, borderWidth: 1, borderRadius: radius.pill },
  badge: { position: 'absolute', top: -spacing.md, alignSelf: 'center', pointerEvents: 'none' },
});
