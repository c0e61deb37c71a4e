import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

/** Fills the area of a FilePreview while the file's record or its content loads. */
export function FileSpinner({ progressText }: { progressText?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Spinner aria-label={t('common.loading')} size="large" />
      <Text variant="caption" color="textSecondary">
        {progressText ?? t('common.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
