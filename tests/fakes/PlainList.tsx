import type { FlashListProps } from '@shopify/flash-list';
import { Fragment, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

/** FlashList without measurement and recycling: it renders every row, in data order. */
export function PlainList<Item>({
  ref,
  data,
  renderItem,
  keyExtractor,
  ...props
}: FlashListProps<Item> & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ scrollToEnd: jest.fn(), scrollToIndex: jest.fn(async () => {}) }));
  return (
    <ScrollView testID="list">
      {props.ListHeaderComponent as ReactNode}
      {data?.map((item, index) => (
        <Fragment key={keyExtractor?.(item, index)}>{renderItem?.({ item, index, target: 'Cell' })}</Fragment>
      ))}
      {props.ListFooterComponent as ReactNode}
    </ScrollView>
  );
}
