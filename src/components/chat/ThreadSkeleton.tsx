import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/ui/ListSkeleton';
import { spacing } from '@/ui/theme';

const BUBBLES = [
  { alignItems: 'flex-start', width: '70%', height: 88 },
  { alignItems: 'flex-end', width: '55%', height: 52 },
  { alignItems: 'flex-start', width: '60%', height: 68 },
  { alignItems: 'flex-end', width: '65%', height: 110 },
] as const;

export function ThreadSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {BUBBLES.map(({ alignItems, width, height }) => (
        <View key={width} style={{ alignItems }}>
          <SkeletonBlock width={width} height={height} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md, overflow: 'hidden' },
});
