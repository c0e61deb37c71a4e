import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters';
import { useConnectivityStore } from '@/net/connectivity';
import { subscribeToHttpErrors } from '@/net/http';

import { LiveUpdates } from './LiveUpdates';
import { persistQueries } from './queryClient';
import { closeSession, type Session, SessionContext, useSessionStore } from './session';

/** Provides `session` to the screens and keeps it connected while they are mounted. */
export function SessionProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const adapters = useAdapters();

  useEffect(() => {
    const { queryClient, storage, socket } = session;
    const expireSession = () => {
      if (useSessionStore.getState().session === session) void closeSession(adapters);
    };
    const refreshQueries = () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    const cleanups = [
      () => appState.remove(),
      // Android can unmount the app while a picker is open, and the picker's mutation then never settles.
      () => queryClient.getMutationCache().clear(),
      persistQueries(queryClient, storage),
      subscribeToHttpErrors((error) => error.code === 'session_invalid' && expireSession()),
      useConnectivityStore.subscribe((state, previous) => state.isOnline && !previous.isOnline && refreshQueries()),
      // The server does not replay the events that were missed while disconnected.
      socket.subscribe('connect', refreshQueries),
      socket.keepConnected(expireSession),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [adapters, session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <LiveUpdates />
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
