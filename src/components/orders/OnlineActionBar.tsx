import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/net/connectivity';
import { ActionBar } from '@/ui/ActionBar';
import { Button, type ButtonProps } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

/** Actions that are never queued: without a connection they are disabled under a note. */
export function OnlineActionBar({ primary, secondary }: { primary: ButtonProps; secondary?: ButtonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ActionBar>
      {!isOnline && (
        <View style={styles.note}>
          <Icon name="offline" size={18} />
          <Text color="textSecondary">{t('common.noConnection')}</Text>
        </View>
      )}
      <View style={styles.buttons}>
        {secondary && (
          <Button
            variant="destructive"
            {...secondary}
            disabled={!isOnline || secondary.disabled}
            style={styles.secondary}
          />
        )}
        <Button {...primary} disabled={!isOnline || primary.disabled} style={styles.primary} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 2 },
});
