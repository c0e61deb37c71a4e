import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY } from './theme';

interface TouchableProps extends AccessibilityProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: it has a role and shows that it was pressed. */
export function Touchable({ role = 'button', onPress, style, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      onPress={onPress && (() => onPress())}
      style={[style, props.disabled && { opacity: DISABLED_OPACITY }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
