import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import type { ModalProps } from 'react-native-modal';

/** react-native-modal without its animation timers. */
export function InstantModal({ isVisible, onModalHide, onDismiss, children }: Partial<ModalProps>) {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (wasVisible.current && !isVisible) {
      onModalHide?.();
      if (Platform.OS === 'ios') onDismiss?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onModalHide, onDismiss]);
  return isVisible ? <View testID="sheet">{children}</View> : null;
}
