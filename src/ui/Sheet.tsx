import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { radius, spacing, useColors } from './theme';
import { ToastLayer } from './ToastLayer';
import type { SheetController } from './useSheet';

const ANIMATION_DURATION_MS = 200;
// On iOS, onModalHide precedes the dismissal of the native view controller. Android has no onDismiss.
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface SheetProps {
  sheet: SheetController;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function Sheet({ sheet, title, subtitle, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // react-native-modal reads a duration of 0 as unset.
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  return (
    <Modal
      aria-label={title}
      isVisible={sheet.isOpen}
      onBackButtonPress={sheet.close}
      {...{ [HIDDEN_EVENT_NAME]: sheet.handleHidden }}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={<View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} />}
      backdropOpacity={1}
      deviceWidth={width}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable aria-hidden tabIndex={-1} testID="backdrop" onPress={sheet.close} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <View style={styles.header}>
            <View style={styles.titleLine}>
              <Text role="heading" variant="sheetTitle" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={sheet.close} />
            </View>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {sheet.isOpen && <ToastLayer />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', marginRight: -spacing.sm, marginBottom: -spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
