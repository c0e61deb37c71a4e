import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  /** Runs `action` once the sheet is gone. iOS cannot present a picker or another sheet before that. */
  closeThen: (action: () => unknown) => void;
  handleHidden: () => void;
}

/** Holds the state of one Sheet. Its functions are stable. */
export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<() => unknown>(null);
  const actions = useMemo(
    () => ({
      open: () => {
        Keyboard.dismiss();
        setIsOpen(true);
      },
      close: () => setIsOpen(false),
      closeThen: (action: () => unknown) => {
        pendingAction.current = action;
        setIsOpen(false);
      },
      handleHidden: () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    }),
    [],
  );
  // A sheet would stay above the screen that a notification opens.
  const navigation = useNavigation();
  useEffect(() => (isOpen ? navigation.addListener('blur', actions.close) : undefined), [isOpen, navigation, actions]);
  return { isOpen, ...actions };
}
