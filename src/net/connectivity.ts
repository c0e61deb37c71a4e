import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { isConnectionError } from '@/domain/errors';
import { getHealth } from '@/generated';

import { subscribeToHttpErrors } from './http';

const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Whether this product's server answers. A NetInfo event only triggers a new probe. */
export const useConnectivityStore = create(() => ({ isOnline: true, isProbing: false }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

export function probeServer(): void {
  if (useConnectivityStore.getState().isProbing) return;
  useConnectivityStore.setState({ isProbing: true });
  getHealth().then(
    () => useConnectivityStore.setState({ isOnline: true, isProbing: false }),
    () => useConnectivityStore.setState({ isOnline: false, isProbing: false }),
  );
}

/** Keeps `isOnline` current. Returns the function that stops. */
export function monitorConnectivity(): () => void {
  // NetInfo's own reachability test would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(probeServer);
  const unsubscribeFromErrors = subscribeToHttpErrors((error) => {
    if (isConnectionError(error)) probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') probeServer();
  });
  const timer = setInterval(() => {
    if (!useConnectivityStore.getState().isOnline) probeServer();
  }, OFFLINE_PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromErrors();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
