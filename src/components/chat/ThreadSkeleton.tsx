import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

const BUBBLES = [
  { alignItems: 'flex-start', color: 'surface', width: '70%', height: 88 },
  { alignItems: 'flex-end', color: 'highlight', width: '55%', height: 52 },
  { alignItems: 'flex-start', color: 'surface', width: '60%', height: 68 },
  { alignItems: 'flex-end', color: 'highlight', width: '65%', height: 110 },
] as const;

export function ThreadSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ alignItems, ...blockProps }) => (
        <View key={blockProps.width} style={{ alignItems }}>
          <SkeletonBlock {...blockProps} shape="bubble" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md, overflow: 'hidden' },
});
