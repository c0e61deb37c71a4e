import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { spacing, useColors } from '../theme';
import { Touchable } from '../Touchable';
import type { SheetController } from '../useSheet';
import { getBoxStyle } from './FieldFrame';

interface PickerBoxProps {
  label: string;
  /** The chosen value in words, if there is one. */
  text: string | undefined;
  icon: IconName;
  hasError: boolean;
  sheet: SheetController;
}

/** Looks like a text input and opens `sheet`. */
export function PickerBox({ label, text, icon, hasError, sheet }: PickerBoxProps) {
  const { t } = useTranslation();
  const boxStyle = getBoxStyle(useColors(), { hasError, isFocused: sheet.isOpen });
  return (
    <Touchable aria-label={text ? `${label}, ${text}` : label} onPress={sheet.open} style={[boxStyle, styles.box]}>
      <Text variant="message" color={text ? 'text' : 'textSecondary'} style={styles.text}>
        {text ?? t('common.select')}
      </Text>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
