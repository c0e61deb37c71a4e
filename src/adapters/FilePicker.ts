import type { AcceptedFiles, FileSource } from '@/domain/files';

/** A temporary copy of what the user chose. Pickers report types and sizes unreliably, so those are left out. */
export interface PickedFile {
  uri: string;
  /** Null for a photo that was just taken. */
  name: string | null;
}

export interface PickOptions {
  accept: AcceptedFiles;
  /** Not every system picker enforces this. */
  maxCount: number;
}

export interface FilePicker {
  /** Resolves to no files if the user cancels. */
  pickFiles: (source: FileSource, options: PickOptions) => Promise<PickedFile[] | 'denied'>;
  /** Returns, once, the result of a pick from `source` during which Android ended the app. */
  takePendingFiles: (source: FileSource) => Promise<PickedFile[]>;
  /** Writes an upright JPEG whose sides are at most `maxSide` pixels, and returns its URI. */
  convertToJpeg: (uri: string, maxSide: number) => Promise<string>;
}
