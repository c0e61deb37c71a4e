import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '../tokenStore';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => void mockItems.set(key, value)),
  deleteItemAsync: async (key: string) => void mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

test('reads the token under the key that every release uses', async () => {
  mockItems.set('sessionToken', 'token');
  expect(await tokenStore.readToken()).toBe('token');
});

test('reads the token that it wrote', async () => {
  await tokenStore.writeToken('token');
  expect(await tokenStore.readToken()).toBe('token');
});

test('has no token after deletion', async () => {
  await tokenStore.writeToken('token');
  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test('keeps the token readable for the background task and on this device only', async () => {
  await tokenStore.writeToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('has no signed-out tokens before the first sign-out', async () => {
  expect(await tokenStore.readSignedOutTokens()).toEqual([]);
});

test('keeps the signed-out tokens apart from the session token', async () => {
  await tokenStore.writeSignedOutTokens(['first', 'second']);
  expect(await tokenStore.readSignedOutTokens()).toEqual(['first', 'second']);
  expect(await tokenStore.readToken()).toBeNull();
});
