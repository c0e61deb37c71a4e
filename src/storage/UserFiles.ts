import { randomUUID } from 'expo-crypto';

import type { FilePath, FileStore } from '@/adapters/FileStore';
import { AppError } from '@/domain/errors';
import { getExtension, type LocalFile, type OutboxFile, sanitizeFileName } from '@/domain/files';

export const MAX_FILE_CACHE_BYTES = 300 * 1024 * 1024;

// Listing the cache is too slow to follow each thumbnail, so it is trimmed after this many new bytes.
const TRIM_INTERVAL_BYTES = 10 * 1024 * 1024;
const USERS_DIRECTORY = 'users';

/** Writes a file to `path` and returns its URI. */
type FileWriter = (path: FilePath) => Promise<string>;

/** One user's files on this device. Outbox files stay until they are deleted; cached files are evicted oldest first. */
export class UserFiles {
  private readonly outboxPath: FilePath;
  private readonly cachePath: FilePath;
  private readonly sharedPath: FilePath;
  private untrimmedBytes = TRIM_INTERVAL_BYTES;

  constructor(
    private readonly fileStore: FileStore,
    userId: string,
  ) {
    this.outboxPath = ['document', USERS_DIRECTORY, userId, 'outbox'];
    this.cachePath = ['cache', USERS_DIRECTORY, userId, 'files'];
    this.sharedPath = ['cache', USERS_DIRECTORY, userId, 'shared'];
  }

  async saveOutboxFile({ uri, name, mime, sizeBytes }: LocalFile): Promise<OutboxFile> {
    const storedName = randomUUID() + getExtension(name);
    await this.fileStore.copyFile(uri, [...this.outboxPath, storedName]).catch((error) => {
      throw new AppError({ code: 'file_not_saved', message: `copying to the outbox failed: ${String(error)}` });
    });
    return { storedName, name, mime, sizeBytes };
  }

  async openOutboxFile({ storedName, name, mime, sizeBytes }: OutboxFile): Promise<LocalFile> {
    const uri = await this.fileStore.findFile([...this.outboxPath, storedName]);
    if (!uri) throw new AppError({ code: 'file_missing', message: `storedName=${storedName} is not in the outbox` });
    return { uri, name, mime, sizeBytes };
  }

  deleteOutboxFile({ storedName }: OutboxFile): Promise<void> {
    return this.fileStore.deleteEntry([...this.outboxPath, storedName]);
  }

  /** Returns the URI of the file that is cached under `key`. On a miss, `writeFile` creates it. */
  async getCachedFile(key: string, writeFile: FileWriter): Promise<string> {
    const path: FilePath = [...this.cachePath, key.replace(/[^\w.-]/g, '_')];
    const cachedUri = await this.fileStore.findFile(path);
    if (cachedUri) return cachedUri;
    const uri = await writeFile(path);
    const { sizeBytes } = await this.fileStore.inspectFile(uri);
    this.untrimmedBytes += sizeBytes;
    if (this.untrimmedBytes >= TRIM_INTERVAL_BYTES) await this.trimCache();
    return uri;
  }

  /** Moves a picker's temporary file into the cache, so that eviction and sign-out cover it. */
  moveToCache(uri: string): Promise<string> {
    return this.getCachedFile(randomUUID() + getExtension(uri), (path) => this.fileStore.moveFile(uri, path));
  }

  /** Shares what `writeFile` creates. Another app may read the file later, so it stays until the next call. */
  async shareFile(name: string, mime: string, writeFile: FileWriter): Promise<void> {
    await this.fileStore.deleteEntry(this.sharedPath);
    const uri = await writeFile([...this.sharedPath, sanitizeFileName(name)]);
    await this.fileStore.shareFile({ uri, name, mime });
  }

  /** Deletes every downloaded file. Outbox files stay. */
  async clearCache(): Promise<void> {
    await this.fileStore.deleteEntry(this.cachePath);
    await this.fileStore.deleteEntry(this.sharedPath);
  }

  private async trimCache(): Promise<void> {
    this.untrimmedBytes = 0;
    const entries = await this.fileStore.listDirectory(this.cachePath);
    let totalBytes = 0;
    for (const { name, sizeBytes } of entries.sort((first, second) => second.modifiedAt - first.modifiedAt)) {
      totalBytes += sizeBytes;
      if (totalBytes > MAX_FILE_CACHE_BYTES) await this.fileStore.deleteEntry([...this.cachePath, name]);
    }
  }
}

/** Deletes the files of every user of this device except `keptUserId`. */
export async function deleteUserFiles(fileStore: FileStore, keptUserId: string | null): Promise<void> {
  for (const root of ['document', 'cache'] as const) {
    for (const { name: userId } of await fileStore.listDirectory([root, USERS_DIRECTORY])) {
      if (userId !== keptUserId) await fileStore.deleteEntry([root, USERS_DIRECTORY, userId]);
    }
  }
}
