import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';

import { CODE_LENGTH, extractCode } from '@/domain/identifiers';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const filledStyle = { backgroundColor: hasError ? colors.errorBackground : colors.inset };
  const focusedStyle = { borderWidth: 2, borderColor: hasError ? colors.error : colors.primary };

  const renderCell = ({ index, symbol, isFocused }: RenderCellOptions) => (
    <View key={index} aria-hidden style={[styles.cell, isFocused ? focusedStyle : filledStyle]}>
      <Text variant="tabTitle" maxFontSizeMultiplier={1.3}>
        {symbol}
      </Text>
    </View>
  );

  return (
    <CodeField
      aria-label={t('signIn.code')}
      autoFocus
      cellCount={CODE_LENGTH}
      // The default limit would cut pasted text before its non-digits are removed.
      maxLength={undefined}
      // A hidden caret also hides the Paste menu of an empty input.
      caretHidden={value !== ''}
      inputMode="numeric"
      textContentType="oneTimeCode"
      value={value}
      onChangeText={(text) => onChange(extractCode(text))}
      renderCell={renderCell}
      rootStyle={styles.cells}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
