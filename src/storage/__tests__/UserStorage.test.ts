import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteUserData, MAX_CACHE_BYTES, MAX_CACHE_ENTRY_BYTES, UserStorage } from '../UserStorage';

const LARGE_TEXT = 'я'.repeat(200_000);

beforeEach(() => AsyncStorage.clear());

async function fillCache(storage: UserStorage, prefix: string) {
  for (let index = 0; index < 10; index++) await storage.writeCacheEntry(prefix + index, { index, text: LARGE_TEXT });
}

test('evicts the oldest cache entries first', async () => {
  await fillCache(new UserStorage('user'), 'entry');
  const entries = await new UserStorage('user').loadCache<{ index: number }>();
  expect(entries.map(({ index }) => index)).toEqual([3, 4, 5, 6, 7, 8, 9]);
});

test('keeps the cache within its bound across a restart', async () => {
  await fillCache(new UserStorage('user'), 'before');
  const storage = new UserStorage('user');
  await storage.loadCache();
  await fillCache(storage, 'after');
  const entries = await new UserStorage('user').loadCache();
  expect(Buffer.byteLength(JSON.stringify(entries))).toBeLessThan(MAX_CACHE_BYTES);
});

test('drops a cache entry that outgrows the entry limit', async () => {
  const storage = new UserStorage('user');
  await storage.writeCacheEntry('list', 'small');
  await storage.writeCacheEntry('list', 'x'.repeat(MAX_CACHE_ENTRY_BYTES));
  expect(await storage.loadCache()).toEqual([]);
});

test('evicts the cache when a record does not fit', async () => {
  const storage = new UserStorage('user');
  await storage.writeCacheEntry('list', 'cached');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await storage.writeRecord('outbox', 'message');
  expect([await storage.readRecord('outbox'), await storage.loadCache()]).toEqual(['message', []]);
});

test('ignores writes after it is closed', async () => {
  const storage = new UserStorage('user');
  await storage.close();
  await storage.writeRecord('draft', 'text');
  await storage.writeCacheEntry('list', 'late response');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deletes the records of every user but the kept one', async () => {
  const storages = [new UserStorage('kept'), new UserStorage('other')];
  await Promise.all(storages.map((storage) => storage.writeRecord('draft', 'text')));
  await deleteUserData('kept');
  expect(await Promise.all(storages.map((storage) => storage.readRecord('draft')))).toEqual(['text', null]);
});
