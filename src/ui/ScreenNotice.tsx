import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';
import { spacing, type Tone } from './theme';

export interface ScreenNoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonProps;
}

/** The empty, error, offline or not-permitted state of a screen. */
export function ScreenNotice({ icon, tone, title, hint, action }: ScreenNoticeProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notice}>
      <IconBox icon={icon} tone={tone} size={88} background="surface" />
      <Text role="heading" variant="sheetTitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.hint}>
        {hint}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  hint: { maxWidth: 300 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
