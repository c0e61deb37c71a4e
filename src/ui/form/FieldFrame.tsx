import { type PropsWithChildren, type Ref, use, useImperativeHandle, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { View, type ViewStyle } from 'react-native';

import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { type Colors, radius, spacing } from '../theme';
import { ScrollToFieldContext } from './FormScrollView';

export interface FieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** A remark that does not block the form. */
  warning?: string;
}

interface FieldFrameProps {
  label: string;
  error?: string;
  warning?: string;
  hint?: string;
  /** The form's ref of a field without a text input. The form focuses its first invalid field, which scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
}

/** Puts a label above a control, and its error, warning or hint below. */
export function FieldFrame({ label, error, warning, hint, ref, children }: PropsWithChildren<FieldFrameProps>) {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }));
  const remark = warning ?? hint;
  return (
    <View ref={viewRef} style={{ gap: spacing.xs }}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {!error && remark ? (
        <Text variant="caption" color={warning ? 'warning' : 'textSecondary'}>
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

export function getBoxStyle(colors: Colors, { hasError, isFocused }: { hasError: boolean; isFocused: boolean }) {
  const validColor = isFocused ? colors.info : colors.outline;
  return {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: hasError ? colors.error : validColor,
  } satisfies ViewStyle;
}
