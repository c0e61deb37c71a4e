import type { TokenStore } from '@/adapters/TokenStore';

import { TOKEN_KEY } from './storageKeys';

export const tokenStore: TokenStore = {
  readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
