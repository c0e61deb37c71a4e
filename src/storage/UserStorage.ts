import { deleteKeys, listKeys, readEntries, readValue, writeJson } from './keyValueStore';

// Android's AsyncStorage holds 6 MB in total and cannot read an entry over 2 MB.
export const MAX_CACHE_BYTES = 3 * 1024 * 1024;
export const MAX_CACHE_ENTRY_BYTES = 512 * 1024;

const USERS_PREFIX = 'users:';

interface CacheEntry<Value> {
  writtenAt: number;
  value: Value;
}

/**
 * One user's data on this device. Records (the outbox, drafts) stay until they are deleted. Cache entries are bounded
 * and evicted oldest first, so they never take the space that a record needs.
 */
export class UserStorage {
  private readonly recordPrefix: string;
  private readonly cachePrefix: string;
  /** The size in bytes of each cache entry, from the oldest to the newest. */
  private readonly cacheSizes = new Map<string, number>();
  private isClosed = false;

  constructor(userId: string) {
    this.recordPrefix = `${USERS_PREFIX}${userId}:records:`;
    this.cachePrefix = `${USERS_PREFIX}${userId}:cache:`;
  }

  readRecord<Value>(name: string): Promise<Value | null> {
    return readValue(this.recordPrefix + name);
  }

  async listRecords<Value>(namePrefix: string): Promise<Value[]> {
    const entries = await readEntries(this.recordPrefix + namePrefix);
    return entries.map(({ json }) => JSON.parse(json) as Value);
  }

  async writeRecord(name: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    try {
      await this.writeUnlessClosed(this.recordPrefix + name, json);
    } catch {
      // The store is full. If it still is without the cache, the caller gets the error.
      await this.shrinkCache(0);
      await this.writeUnlessClosed(this.recordPrefix + name, json);
    }
  }

  deleteRecord(name: string): Promise<void> {
    return deleteKeys([this.recordPrefix + name]);
  }

  /** Reads every cache entry. Call it once, before the first write. */
  async loadCache<Value>(): Promise<Value[]> {
    const entries = (await readEntries(this.cachePrefix))
      .map(({ key, json }) => ({ key, size: getByteLength(json), ...(JSON.parse(json) as CacheEntry<Value>) }))
      .sort((first, second) => first.writtenAt - second.writtenAt);
    for (const { key, size } of entries) this.cacheSizes.set(key, size);
    return entries.map(({ value }) => value);
  }

  /** Stores `value`, or drops the entry if `value` exceeds MAX_CACHE_ENTRY_BYTES. */
  async writeCacheEntry(name: string, value: unknown): Promise<void> {
    const key = this.cachePrefix + name;
    const json = JSON.stringify({ writtenAt: Date.now(), value } satisfies CacheEntry<unknown>);
    const size = getByteLength(json);
    if (size > MAX_CACHE_ENTRY_BYTES) return this.deleteCacheEntry(name);
    this.cacheSizes.delete(key);
    this.cacheSizes.set(key, size);
    await this.shrinkCache(MAX_CACHE_BYTES);
    if (this.cacheSizes.has(key)) await this.writeUnlessClosed(key, json);
  }

  deleteCacheEntry(name: string): Promise<void> {
    this.cacheSizes.delete(this.cachePrefix + name);
    return deleteKeys([this.cachePrefix + name]);
  }

  /** Drops the cache and ignores later writes, so that work which ends after sign-out leaves nothing behind. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.shrinkCache(0);
  }

  private async writeUnlessClosed(key: string, json: string): Promise<void> {
    if (!this.isClosed) await writeJson(key, json);
  }

  private shrinkCache(maxBytes: number): Promise<void> {
    let totalBytes = [...this.cacheSizes.values()].reduce((sum, size) => sum + size, 0);
    const evictedKeys = [];
    for (const [key, size] of this.cacheSizes) {
      if (totalBytes <= maxBytes) break;
      totalBytes -= size;
      this.cacheSizes.delete(key);
      evictedKeys.push(key);
    }
    return deleteKeys(evictedKeys);
  }
}

/** Deletes the data of every user of this device except `keptUserId`. */
export async function deleteUserData(keptUserId: string | null): Promise<void> {
  const keys = await listKeys(USERS_PREFIX);
  await deleteKeys(keys.filter((key) => keptUserId === null || !key.startsWith(`${USERS_PREFIX}${keptUserId}:`)));
}

function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
