import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function useIsAppVisible(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppVisible);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
