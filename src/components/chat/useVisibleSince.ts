import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the device time since which this screen is focused with the app in the foreground, or null if it is not. */
export function useVisibleSince(): number | null {
  const [visibleSince, setVisibleSince] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const setIsVisible = (isVisible: boolean) => setVisibleSince(isVisible ? Date.now() : null);
      setIsVisible(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) => setIsVisible(state === 'active'));
      return () => {
        subscription.remove();
        setIsVisible(false);
      };
    }, []),
  );
  return visibleSince;
}
