import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { ModalProps } from 'react-native-modal';

/** react-native-modal without its animation timers. */
export function InstantModal({ isVisible, onModalHide, children }: ModalProps) {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (wasVisible.current && !isVisible) onModalHide();
    wasVisible.current = isVisible;
  }, [isVisible, onModalHide]);
  return isVisible ? <View testID="sheet">{children}</View> : null;
}
