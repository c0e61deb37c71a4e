import { View } from 'react-native';

import { Row, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDestructive' | 'disabled'> {
  onPress: () => unknown;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** `false` entries are skipped, for actions that depend on a condition. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(
          (action) =>
            action && <Row key={action.title} {...action} onPress={() => sheetProps.sheet.closeThen(action.onPress)} />,
        )}
      </View>
    </Sheet>
  );
}
