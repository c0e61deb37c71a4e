import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';
import { radius, spacing, type Tone, useColors } from './theme';
import { Touchable } from './Touchable';
import { useIsSingleColumn } from './useIsNarrow';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function Tile({ icon, tone, title, subtitle, onPress }: TileProps) {
  const colors = useColors();
  const isRow = useIsSingleColumn();
  return (
    <View style={[styles.cell, isRow && styles.rowCell]}>
      <Touchable
        onPress={onPress}
        style={[styles.tile, isRow && styles.rowTile, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        <IconBox icon={icon} tone={tone} />
        <View style={isRow && styles.rowTexts}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

/** Lays Tile elements out in two columns, or in one where large text needs the width. */
export function TileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: { flexGrow: 1, gap: spacing.md, padding: 14, borderWidth: 1, borderRadius: radius.card },
  rowCell: { width: '100%' },
  rowTile: { flexDirection: 'row', alignItems: 'center' },
  rowTexts: { flex: 1 },
});
