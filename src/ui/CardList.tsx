import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, SectionTitle } from './Card';
import { ListCell } from './ListCell';
import { radius, spacing, useColors } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

export interface CardListProps<Item> {
  items: Item[];
  /** Cells are recycled, so a row with state, such as an open sheet, needs the id of its item as its `key`. */
  renderItem: (item: Item) => ReactElement;
  /** Adjacent items with the same title share one card. By default all items do. */
  getSectionTitle?: (item: Item) => string;
  /** Cards that scroll with the list, above it. */
  header?: ReactNode;
  footer?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualized list of rows, drawn as cards. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  const { items, renderItem, getSectionTitle, header, footer, onRefresh, onEndReached } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const titles = items.map((item) => getSectionTitle?.(item) ?? '');

  const renderCell = ({ item, index }: { item: Item; index: number }) => {
    const title = titles[index];
    const isFirst = title !== titles[index - 1];
    const isLast = title !== titles[index + 1];
    return (
      <View
        style={[
          styles.cell,
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
          { backgroundColor: colors.surface },
        ]}
      >
        {isFirst && title ? (
          <View style={styles.title}>
            <SectionTitle title={title} />
          </View>
        ) : null}
        {!isFirst && <Divider />}
        {renderItem(item)}
      </View>
    );
  };

  return (
    <FlashList
      {...refreshProps}
      data={items}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      // A new first row must appear instead of being scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.md, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  cell: { paddingHorizontal: spacing.lg, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { marginBottom: spacing.md, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  title: { paddingTop: spacing.lg },
});
