import axios, { isAxiosError } from 'axios';
import { delMany, entries, get, keys, set } from 'idb-keyval';

import { type DirectoryEntry, type FilePath, type FileStore, HttpStatusError } from '@/adapters/FileStore';
import { FILE_HEADER_BYTES } from '@/domain/files';

interface StoredBlob {
  blob: Blob;
  modifiedAt: number;
}

const objectUrls = new Map<string, string>();
const blobsByUrl = new Map<string, Blob>();

async function readBlob(uri: string): Promise<Blob> {
  // A reload aborts a running fetch, which the outbox would record as a rejected file.
  return blobsByUrl.get(uri) ?? (await fetch(uri)).blob();
}

function getObjectUrl(key: string, blob: Blob): string {
  const url = objectUrls.get(key) ?? URL.createObjectURL(blob);
  objectUrls.set(key, url);
  blobsByUrl.set(url, blob);
  return url;
}

async function writeBlob(blob: Blob, path: FilePath): Promise<string> {
  const key = path.join('/');
  await set(key, { blob, modifiedAt: Date.now() } satisfies StoredBlob);
  objectUrls.delete(key);
  return getObjectUrl(key, blob);
}

async function copyFile(sourceUri: string, path: FilePath): Promise<string> {
  return writeBlob(await readBlob(sourceUri), path);
}

/** Keeps files in IndexedDB, so that they survive a reload as a phone's files survive a restart. */
export const fileStore: FileStore = {
  copyFile,
  moveFile: copyFile,

  async inspectFile(uri) {
    const blob = await readBlob(uri);
    return { sizeBytes: blob.size, header: new Uint8Array(await blob.slice(0, FILE_HEADER_BYTES).arrayBuffer()) };
  },

  async findFile(path) {
    const key = path.join('/');
    const stored = await get<StoredBlob>(key);
    return stored ? getObjectUrl(key, stored.blob) : null;
  },

  async downloadFile({ url, onProgress, ...options }, path) {
    try {
      const { data } = await axios.get<Blob>(url, {
        ...options,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      return await writeBlob(data, path);
    } catch (error) {
      throw isAxiosError(error) && error.response ? new HttpStatusError(error.response.status) : error;
    }
  },

  async listDirectory(path) {
    const prefix = `${path.join('/')}/`;
    const children = new Map<string, DirectoryEntry>();
    for (const [key, { blob, modifiedAt }] of await entries<string, StoredBlob>()) {
      const name = key.startsWith(prefix) && key.split('/')[path.length];
      if (name) children.set(name, { name, sizeBytes: blob.size + (children.get(name)?.sizeBytes ?? 0), modifiedAt });
    }
    return [...children.values()];
  },

  async deleteEntry(path) {
    const prefix = `${path.join('/')}/`;
    await delMany((await keys<string>()).filter((key) => `${key}/`.startsWith(prefix)));
  },

  async buildFormData({ uri, name }) {
    const formData = new FormData();
    // Percent-encoded, as React Native sends it.
    formData.append('file', await readBlob(uri), encodeURIComponent(name));
    return formData;
  },

  shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};
