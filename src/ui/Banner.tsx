import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { fontFamilies, radius, spacing, type Tone, useColors } from './theme';
import { useIsNarrow } from './useIsNarrow';

const TONE_ICONS: Partial<Record<Tone, IconName>> = { warning: 'warning', error: 'error', success: 'approvals' };

interface BannerProps {
  text: string;
  /** A bold first sentence. */
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Spans the screen under the header instead of sitting among the cards. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

export function Banner({ text, title, tone = 'info', icon, isFullWidth, children }: BannerProps) {
  const colors = useColors();
  const variant = useIsNarrow() && isFullWidth ? 'caption' : 'body';
  return (
    <View style={[styles.banner, isFullWidth && styles.fullWidth, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'info'} size={20} color={tone} isFilled={!isFullWidth} />
      <View style={styles.content}>
        <Text variant={variant} color={tone} role={tone === 'error' ? 'alert' : undefined}>
          {title ? <Text variant={variant} color={tone} style={styles.title}>{`${title} `}</Text> : null}
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  fullWidth: { paddingVertical: spacing.sm, borderRadius: 0 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  title: { fontFamily: fontFamilies.bold },
});
