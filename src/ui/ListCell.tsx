import { type RefAttributes, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of a FlashList row. A layout event can arrive after its cell was recycled, and FlashList throws if the
 * list no longer has the cell's earlier index. This cell passes the event to its current handler instead.
 */
export function ListCell({ ref, style, onLayout, children }: ViewProps & RefAttributes<View>) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandler.current?.(event)}>
      {children}
    </View>
  );
}
