import dayjs from 'dayjs';

import type { FilePicker, PickedFile } from '@/adapters/FilePicker';
import type { FileStore } from '@/adapters/FileStore';
import { AppError } from '@/domain/errors';
import {
  type AcceptedFiles,
  detectMime,
  HEIC_MIME,
  isImage,
  JPEG_MIME,
  type LocalFile,
  MAX_FILE_SIZE_BYTES,
  PNG_MIME,
  removeExtension,
} from '@/domain/files';
import { i18n } from '@/i18n';
import type { UserFiles } from '@/storage/UserFiles';

// The first is about 270 dpi on an A4 page. The others are tried while the result exceeds the size limit.
const MAX_IMAGE_SIDES = [3200, 2400, 1600];
// An image above this size is converted. A PNG is usually a screenshot, whose text JPEG would blur.
const MAX_UNCONVERTED_BYTES: Record<string, number> = {
  [HEIC_MIME]: 0,
  [JPEG_MIME]: 2 * 1024 * 1024,
  [PNG_MIME]: MAX_FILE_SIZE_BYTES,
};

interface FileServices {
  fileStore: FileStore;
  filePicker: FilePicker;
  userFiles: UserFiles;
}

/** Makes a picked file ready to upload, or rejects with the reason why it cannot be sent. */
export async function prepareFile(
  services: FileServices,
  picked: PickedFile,
  accept: AcceptedFiles,
): Promise<LocalFile> {
  const uri = await services.userFiles.moveToCache(picked.uri);
  const { sizeBytes, header } = await services.fileStore.inspectFile(uri);
  if (sizeBytes === 0) throw new AppError({ code: 'file_empty', message: 'file has 0 bytes' });

  const original = { uri, name: getPickedName(picked), mime: getAcceptedMime(header, accept), sizeBytes };
  const needsConversion = sizeBytes > (MAX_UNCONVERTED_BYTES[original.mime] ?? Infinity);
  // The server reads HEIC too, and names the cause if the image is damaged.
  const file = needsConversion ? await convertImage(services, original).catch(() => original) : original;
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new AppError({ code: 'file_too_large', message: `sizeBytes=${file.sizeBytes} exceeds the limit` });
  }
  return file;
}

export function getPickedName({ name }: PickedFile): string {
  return name?.normalize('NFC') ?? `${i18n.t('files.photo')} ${dayjs().format('DD.MM.YYYY HH-mm-ss')}.jpg`;
}

function getAcceptedMime(header: Uint8Array, accept: AcceptedFiles): string {
  if (accept === 'any') return 'application/octet-stream';
  const mime = detectMime(header);
  if (mime && (accept === 'documents' || isImage(mime))) return mime;
  const code = accept === 'images' ? 'file_not_image' : 'file_type_unsupported';
  throw new AppError({ code, message: `mime=${mime} does not match accept=${accept}` });
}

async function convertImage(
  { fileStore, filePicker, userFiles }: FileServices,
  original: LocalFile,
): Promise<LocalFile> {
  let file = original;
  for (const maxSide of MAX_IMAGE_SIDES) {
    const uri = await userFiles.moveToCache(await filePicker.convertToJpeg(original.uri, maxSide));
    const { sizeBytes } = await fileStore.inspectFile(uri);
    file = { uri, name: `${removeExtension(original.name)}.jpg`, mime: JPEG_MIME, sizeBytes };
    if (sizeBytes <= MAX_FILE_SIZE_BYTES) break;
  }
  return file;
}
