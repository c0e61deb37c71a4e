import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { FilePath } from '@/adapters/FileStore';
import type { LocalFile } from '@/domain/files';

/** What a device keeps between launches of the app. */
export class DeviceDisk {
  readonly files = new Map<string, Buffer<ArrayBuffer>>();
  private readonly items = new Map<string, string>();
  private token: string | null = null;

  /** Returns the storage of one launch. Once `killSignal` aborts, no operation starts or ends, as in a dead process. */
  openStorage(killSignal: AbortSignal) {
    const { files, items } = this;
    const getUri = (path: FilePath) => `file:///${path.join('/')}`;
    const makeAsync =
      <Parameters extends unknown[], Result>(operation: (...parameters: Parameters) => Result) =>
      async (...parameters: Parameters) => {
        await yieldToEventLoop();
        return killSignal.aborted ? new Promise<never>(() => {}) : operation(...parameters);
      };

    return {
      asyncStorage: {
        getItem: makeAsync((key: string) => items.get(key) ?? null),
        setItem: makeAsync((key: string, value: string) => void items.set(key, value)),
        getAllKeys: makeAsync(() => [...items.keys()].sort()),
        multiGet: makeAsync((keys: string[]) => keys.map((key) => [key, items.get(key) ?? null])),
        multiRemove: makeAsync((keys: string[]) => keys.forEach((key) => items.delete(key))),
      },
      tokenStore: {
        readToken: makeAsync(() => this.token),
        writeToken: makeAsync((token: string) => void (this.token = token)),
      },
      fileStore: {
        copyFile: makeAsync((sourceUri: string, path: FilePath) => {
          files.set(getUri(path), files.get(sourceUri)!);
          return getUri(path);
        }),
        findFile: makeAsync((path: FilePath) => (files.has(getUri(path)) ? getUri(path) : null)),
        listDirectory: makeAsync(() => []),
        deleteEntry: makeAsync((path: FilePath) => void files.delete(getUri(path))),
        buildFormData: makeAsync(({ uri, name, mime }: LocalFile) => {
          const formData = new FormData();
          formData.append('file', new Blob([files.get(uri)!], { type: mime }), name);
          return formData;
        }),
      },
    };
  }
}
