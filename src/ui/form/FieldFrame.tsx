import type { PropsWithChildren } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { View, type ViewStyle } from 'react-native';

import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { type Colors, radius, spacing } from '../theme';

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
}

/** Puts a label above a control, and its error, warning or hint below. */
export function FieldFrame({ label, error, warning, hint, children }: PropsWithChildren<FieldFrameProps>) {
  const remark = warning ?? hint;
  return (
    <View style={{ gap: spacing.xs }}>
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
