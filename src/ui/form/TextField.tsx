import { useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { inputTypography, useColors } from '../theme';
import { FieldFrame, type FieldProps, getBoxStyle } from './FieldFrame';

const NUMBER_PAD_MODES: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, TextInputProps {
  /** The field that the Return key moves to. */
  nextName?: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { form, name, nextName, label, hint, warning, ...inputProps } = props;
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = getBoxStyle(colors, { hasError: fieldState.invalid, isFocused });
  // An iOS number pad has no Return key. For a hint, React Native would add a toolbar whose button is always in English.
  const hasReturnKey = Platform.OS !== 'ios' || !NUMBER_PAD_MODES.includes(inputProps.inputMode);

  return (
    <FieldFrame label={label} hint={hint} warning={warning} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        {...(nextName && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextName),
        })}
        placeholderTextColor={colors.textSecondary}
        style={[inputTypography, boxStyle, inputProps.multiline && styles.multiline, { color: colors.text }]}
        {...inputProps}
        {...(!hasReturnKey && { enterKeyHint: undefined })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96, maxHeight: 240, verticalAlign: 'top' } });
