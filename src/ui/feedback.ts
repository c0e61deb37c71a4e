import { toast } from '@backpackapp-io/react-native-toast';
import * as Haptics from 'expo-haptics';

import { getErrorText } from '@/i18n/errors';

// A toast covers the header, so a confirmation is shown for less time than an error.
const SUCCESS_DURATION_MS = 2500;

export function playTapHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

export function showSuccess(text: string): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  toast.success(text, { id: text, duration: SUCCESS_DURATION_MS, accessabilityMessage: text });
}

export function showError(error: unknown): void {
  const text = getErrorText(error);
  playErrorHaptic();
  toast.error(text, { id: text, accessabilityMessage: text });
}
