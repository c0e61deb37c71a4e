import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters';
import { goBack } from '@/components/common/Screen';
import { CodeEntry } from '@/components/signIn/CodeEntry';
import { KEYBOARD_OFFSET } from '@/components/signIn/keyboardOffset';
import { signInWithCode } from '@/state/authentication';
import { IconButton } from '@/ui/IconButton';
import { Logo } from '@/ui/Logo';
import { spacing, useColors } from '@/ui/theme';

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { identifier, resendAt } = useLocalSearchParams<{ identifier?: string; resendAt?: string }>();

  if (!identifier) return <Redirect href="/sign-in" />;
  return (
    <View style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: colors.surface }}>
      <StatusBar style="auto" />
      <View style={styles.header}>
        <IconButton icon="back" color="text" label={t('common.back')} onPress={goBack} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Logo />
        <CodeEntry
          sentCode={{ identifier, resendAt: Number(resendAt) || 0 }}
          onVerify={(code) => signInWithCode(adapters, identifier, code)}
        />
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', padding: spacing.md },
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.sm },
});
