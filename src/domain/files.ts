export const MAX_FILE_COUNT = 10;
export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
/** The PDF format allows other bytes before its signature, within this distance from the start. */
export const FILE_HEADER_BYTES = 1024;

export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const HEIC_MIME = 'image/heic';

// A file system allows 255 bytes in a name, and a UTF-8 character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;
const MAX_FILE_NAME_BYTES = 255;
const EXTENSION_PATTERN = /\.[a-z]{3,4}$/i;
const SIGNATURES: [mime: string, pattern: RegExp][] = [
  [JPEG_MIME, /^\xFF\xD8\xFF/],
  [PNG_MIME, /^\x89PNG/],
  [HEIC_MIME, /^[^]{4}ftyp(he[iv][cxms]|mif1|msf1)/],
  [PDF_MIME, /%PDF-/],
];

export type FileSource = 'camera' | 'gallery' | 'files';

/** `documents` are images and PDFs. `any` is for imports, whose content the server checks. */
export type AcceptedFiles = 'documents' | 'images' | 'any';

interface FileDetails {
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A file on this device. Its `uri` may be invalid after a restart. */
export interface LocalFile extends FileDetails {
  uri: string;
}

/** A durable copy of a file. It has a relative name, because the app's directory moves when iOS updates the app. */
export interface OutboxFile extends FileDetails {
  storedName: string;
}

export function isImage(mime: string): boolean {
  return mime.startsWith('image/');
}

/** Returns the supported type that a file starting with `header` has, if any. */
export function detectMime(header: Uint8Array): string | undefined {
  const text = String.fromCharCode(...header);
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0];
}

export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** Returns `fileName` as a single path segment that a file system accepts. */
export function sanitizeFileName(fileName: string): string {
  // expo-file-system leaves square brackets unescaped in a URI, which Android then refuses.
  const name = fileName.replace(/[\\/:*?"<>|[\]]|^\./g, '_');
  if (new TextEncoder().encode(name).length <= MAX_FILE_NAME_BYTES) return name;
  return [...removeExtension(name)].slice(0, MAX_BASE_NAME_LENGTH).join('') + getExtension(name);
}

export function getMediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}
