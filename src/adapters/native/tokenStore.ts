import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../TokenStore';

const TOKEN_KEY = 'sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';
// The background task reads the token while the phone is locked. The token is not restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  readSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, OPTIONS)) ?? '[]') as string[],
  writeSignedOutTokens: (tokens) => SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
