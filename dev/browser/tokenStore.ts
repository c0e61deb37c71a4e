import type { TokenStore } from '@/adapters/TokenStore';

import { TOKEN_KEY } from './storageKeys';

const SIGNED_OUT_TOKENS_KEY = 'preview.signedOutTokens';

export const tokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  readSignedOutTokens: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]') as string[]),
  writeSignedOutTokens(tokens) {
    if (tokens.length === 0) localStorage.removeItem(SIGNED_OUT_TOKENS_KEY);
    else localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
    return Promise.resolve();
  },
};
