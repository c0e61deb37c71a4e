import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_HEADER_BYTES } from '@/domain/files';

import {
  type DirectoryEntry,
  type DownloadRequest,
  type FilePath,
  type FileStore,
  HttpStatusError,
} from '../FileStore';

function resolveFile([root, ...segments]: FilePath): File {
  return new File(Paths[root], ...segments);
}

function resolveDirectory([root, ...segments]: FilePath): Directory {
  return new Directory(Paths[root], ...segments);
}

function prepareDestination(path: FilePath): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readHeader(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(file.size, FILE_HEADER_BYTES));
  } finally {
    handle.close();
  }
}

function describeEntry(entry: File | Directory): DirectoryEntry {
  const { size = 0, modificationTime = 0 } = entry.info();
  return { name: entry.name, sizeBytes: size, modifiedAt: modificationTime };
}

async function moveFile(sourceUri: string, path: FilePath): Promise<string> {
  const destination = prepareDestination(path);
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

async function downloadFile({ url, onProgress, ...options }: DownloadRequest, path: FilePath): Promise<string> {
  // Android streams into the target file, and leaves it incomplete after a failure.
  const partialFile = new File(prepareDestination(path).parentDirectory, `${randomUUID()}.part`);
  try {
    await File.downloadFileAsync(url, partialFile, {
      ...options,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return await moveFile(partialFile.uri, path);
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    // The library reports the HTTP status only in the message.
    const status = /status:? (\d{3})/.exec(String(error))?.[1];
    throw status ? new HttpStatusError(Number(status)) : error;
  }
}

export const fileStore: FileStore = {
  moveFile,
  downloadFile,

  inspectFile(uri) {
    const file = new File(uri);
    return Promise.resolve({ sizeBytes: file.size, header: readHeader(file) });
  },

  findFile(path) {
    const file = resolveFile(path);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  async copyFile(sourceUri, path) {
    const destination = prepareDestination(path);
    await new File(sourceUri).copy(destination, { overwrite: true });
    return destination.uri;
  },

  listDirectory(path) {
    const directory = resolveDirectory(path);
    return Promise.resolve(directory.exists ? directory.list().map(describeEntry) : []);
  },

  deleteEntry(path) {
    const directory = resolveDirectory(path);
    const entry = directory.exists ? directory : resolveFile(path);
    if (entry.exists) entry.delete();
    return Promise.resolve();
  },

  buildFormData({ uri, name, mime }) {
    const formData = new FormData();
    // React Native's FormData takes a file reference where the DOM type has a Blob.
    formData.append('file', { uri, name, type: mime } as unknown as Blob);
    return Promise.resolve(formData);
  },

  shareFile: ({ uri, name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
};
