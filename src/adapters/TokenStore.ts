export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** The tokens of sessions that were signed out on this device, and that the server has not revoked yet. */
  readSignedOutTokens: () => Promise<string[]>;
  writeSignedOutTokens: (tokens: string[]) => Promise<void>;
}
