import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** The chat that is on screen with the app in the foreground, and the device time since when. */
export const useOpenChatStore = create<{ companyId: string | null; openedAt: number }>(() => ({
  companyId: null,
  openedAt: 0,
}));

/** Records the calling screen as the open chat for as long as the user can see it. */
export function useTrackOpenChat(companyId: string): void {
  useFocusEffect(
    useCallback(() => {
      const openChat = () => useOpenChatStore.setState({ companyId, openedAt: Date.now() });
      const closeChat = () => {
        if (useOpenChatStore.getState().companyId === companyId) useOpenChatStore.setState({ companyId: null });
      };
      if (AppState.currentState !== 'background') openChat();
      const subscription = AppState.addEventListener('change', (state) =>
        state === 'active' ? openChat() : closeChat(),
      );
      return () => {
        subscription.remove();
        closeChat();
      };
    }, [companyId]),
  );
}
