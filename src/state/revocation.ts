import { AppState } from 'react-native';

import type { TokenStore } from '@/adapters/TokenStore';
import { signOut } from '@/generated';
import { useConnectivityStore } from '@/net/connectivity';

import { SerialQueue } from './SerialQueue';

// A 401 means that the session has expired or was already revoked.
const ENDED_SESSION_STATUSES = [204, 401];

const storageQueue = new SerialQueue();

/** Ends the server's session of `token`. Until the server confirms that, the token is stored for a retry. */
export async function revokeSession(tokenStore: TokenStore, token: string): Promise<void> {
  // If both the write and the request fail, the session stays listed under Devices.
  await Promise.allSettled([
    updateSignedOutTokens(tokenStore, (tokens) => [...tokens, token]),
    sendRevocation(tokenStore, token),
  ]);
}

/** Retries unconfirmed revocations now, on reconnect and in the foreground. Returns the function that stops. */
export function retryRevocations(tokenStore: TokenStore): () => void {
  // A token whose request fails stays stored for the next attempt.
  const sendRevocations = () =>
    void tokenStore
      .readSignedOutTokens()
      .then((tokens) => Promise.all(tokens.map((token) => sendRevocation(tokenStore, token))))
      .catch(() => undefined);
  const unsubscribe = useConnectivityStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) sendRevocations();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') sendRevocations();
  });
  sendRevocations();

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

async function sendRevocation(tokenStore: TokenStore, token: string): Promise<void> {
  await signOut({ auth: token, validateStatus: (status) => ENDED_SESSION_STATUSES.includes(status) });
  await updateSignedOutTokens(tokenStore, (tokens) => tokens.filter((otherToken) => otherToken !== token));
}

function updateSignedOutTokens(tokenStore: TokenStore, update: (tokens: string[]) => string[]): Promise<void> {
  return storageQueue.runOperation(async () =>
    tokenStore.writeSignedOutTokens(update(await tokenStore.readSignedOutTokens())),
  );
}
