import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters';
import { LanguageSheet } from '@/components/profile/LanguageSheet';
import { CodeRequestForm } from '@/components/signIn/CodeRequestForm';
import { KEYBOARD_OFFSET } from '@/components/signIn/keyboardOffset';
import { ProductPreview } from '@/components/signIn/ProductPreview';
import { HeaderButton } from '@/ui/Header';
import { Logo } from '@/ui/Logo';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';
import { useSheet } from '@/ui/useSheet';

// On a shorter screen the preview would push the form out of sight.
const MIN_PREVIEW_HEIGHT = 740;

export default function SignInScreen() {
  const { t } = useTranslation();
  const { SignInAccessory } = useAdapters();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const languageSheet = useSheet();

  return (
    <View style={{ flex: 1, backgroundColor: colors.surface }}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm, backgroundColor: colors.brand }]}>
        <Logo size={48} />
        <Text variant="sheetTitle" color="onPrimary" style={styles.appName}>
          {t('common.appName')}
        </Text>
        {SignInAccessory && <SignInAccessory />}
        <HeaderButton icon="language" label={t('profile.language')} onPress={languageSheet.open} />
      </View>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.introduction, { backgroundColor: colors.brand }]}>
          <Text role="heading" variant="amount" color="onPrimary" maxFontSizeMultiplier={1.15}>
            {t('signIn.slogan')}
          </Text>
          {height / fontScale >= MIN_PREVIEW_HEIGHT && <ProductPreview />}
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg, backgroundColor: colors.surface }]}>
          <CodeRequestForm onSent={(sentCode) => router.push({ pathname: '/sign-in/code', params: { ...sentCode } })} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('signIn.hint')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
      <LanguageSheet sheet={languageSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  appName: { flex: 1 },
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl + radius.sheet,
  },
  form: {
    gap: spacing.lg,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
