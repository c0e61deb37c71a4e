import { createContext, type PropsWithChildren, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../theme';

/** Scrolls the enclosing FormScrollView to one of its fields. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

/** Keeps the focused input `bottomOffset` points above the keyboard. */
export function FormScrollView({ bottomOffset, children }: PropsWithChildren<{ bottomOffset: number }>) {
  const isAnimated = !useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useCallback(
    (field: View) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - spacing.md, animated: isAnimated }),
      );
    },
    [isAnimated],
  );

  return (
    <KeyboardAwareScrollView ref={scrollRef} bottomOffset={bottomOffset} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.md } });
