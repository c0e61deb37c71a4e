import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { type ColorName, inputTypography, MIN_TARGET_SIZE, radius, spacing, useColors } from './theme';

const SEARCH_DELAY_MS = 250;
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  /** Called with the trimmed text after a pause in typing. Pass a stable function, such as a state setter. */
  onSearch: (query: string) => void;
  background?: ColorName;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, onSearch, background = 'surface', autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS), [onSearch]);
  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  const changeText = (newText: string) => {
    setText(newText);
    scheduleSearch(newText.trim());
  };

  return (
    <View style={[styles.field, { backgroundColor: colors[background] }]}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && <IconButton icon="close" label={t('common.clear')} onPress={() => changeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, borderRadius: radius.pill },
  input: { ...inputTypography, flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
});
