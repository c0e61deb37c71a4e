import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { isAppVisible } from '../appVisibility';

/** The company whose chat the user is looking at. */
export const useOpenChatStore = create<{ companyId: string | null }>(() => ({ companyId: null }));

/**
 * Records the calling screen as the open chat while it is focused with the app in the foreground. Returns the device
 * time since which it is, or null.
 */
export function useTrackOpenChat(companyId: string): number | null {
  const [visibleSince, setVisibleSince] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const setIsVisible = (isVisible: boolean) => setVisibleSince(isVisible ? Date.now() : null);
      setIsVisible(isAppVisible());
      const subscription = AppState.addEventListener('change', (state) => setIsVisible(state === 'active'));
      return () => {
        subscription.remove();
        setIsVisible(false);
      };
    }, []),
  );
  useEffect(() => {
    if (visibleSince === null) return;
    useOpenChatStore.setState({ companyId });
    return () => {
      if (useOpenChatStore.getState().companyId === companyId) useOpenChatStore.setState({ companyId: null });
    };
  }, [companyId, visibleSince]);
  return visibleSince;
}
