import type { LocalFile } from '@/domain/files';

/** The system may empty the `cache` directory at any time, and never the `document` one. */
export type FilePath = [root: 'document' | 'cache', ...segments: string[]];

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`download failed with status=${status}`);
  }
}

/** Files on this device. A function that writes creates the parent directories and returns the file's URI. */
export interface FileStore {
  /** Returns the size and the first FILE_HEADER_BYTES bytes. */
  inspectFile: (uri: string) => Promise<{ sizeBytes: number; header: Uint8Array }>;
  findFile: (path: FilePath) => Promise<string | null>;
  copyFile: (sourceUri: string, path: FilePath) => Promise<string>;
  moveFile: (sourceUri: string, path: FilePath) => Promise<string>;
  /** Streams a response to `path`, never leaving a partial file. An error status rejects with HttpStatusError. */
  downloadFile: (request: DownloadRequest, path: FilePath) => Promise<string>;
  /** A missing directory has no entries. */
  listDirectory: (path: FilePath) => Promise<DirectoryEntry[]>;
  /** Deletes the file or the whole directory at `path`, if there is one. */
  deleteEntry: (path: FilePath) => Promise<void>;
  /** Builds a multipart body whose `file` field streams from the disk. */
  buildFormData: (file: LocalFile) => Promise<FormData>;
  /** Opens the system's share sheet. */
  shareFile: (file: Omit<LocalFile, 'sizeBytes'>) => Promise<void>;
}
