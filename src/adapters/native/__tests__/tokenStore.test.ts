import * as SecureStore from 'expo-secure-store';

import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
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
