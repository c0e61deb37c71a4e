import type { AxiosProgressEvent } from 'axios';

import { type FilePath, type FileStore, HttpStatusError } from '@/adapters/FileStore';
import { AppError } from '@/domain/errors';
import type { LocalFile } from '@/domain/files';
import { type MediaResponse, uploadMedia } from '@/generated';
import { client } from '@/generated/client.gen';

import { getData, REQUEST_TIMEOUT_MS } from './http';

// A native download does not expose the body of an error response, so the status selects the code.
const STATUS_ERROR_CODES: Record<number, string> = {
  401: 'session_invalid',
  403: 'confidential_required',
  404: 'not_found',
};

export interface TransferOptions {
  /** Receives a fraction from 0 to 1 for an upload, and a byte count for a download. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

interface UploadCallOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  timeout: number;
  signal: AbortSignal;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/** A generated call to an upload route: `(options) => uploadMedia({ ...options, query })`. */
export type UploadCall<Data> = (options: UploadCallOptions) => Promise<{ data: Data }>;

export async function uploadFile<Data>(
  fileStore: FileStore,
  call: UploadCall<Data>,
  file: LocalFile,
  options: TransferOptions = {},
): Promise<Data> {
  const formData = await fileStore.buildFormData(file);
  return runTransfer(options, ({ signal, onProgress }) =>
    getData(
      call({
        // The generated serializer needs a Blob, which would hold the file in memory; `body` only satisfies the type.
        body: {} as UploadCallOptions['body'],
        bodySerializer: () => formData,
        timeout: 0,
        signal,
        onUploadProgress: ({ loaded, total }) => onProgress(Math.min(loaded / (total ?? file.sizeBytes), 1)),
      }),
    ),
  );
}

export function uploadMediaFile(
  fileStore: FileStore,
  companyId: string,
  file: LocalFile,
  options?: TransferOptions,
): Promise<MediaResponse> {
  return uploadFile(fileStore, buildMediaUploadCall(companyId), file, options);
}

export function buildMediaUploadCall(companyId: string): UploadCall<MediaResponse> {
  return (options) => uploadMedia({ ...options, query: { companyId } });
}

/** Streams the response of the API's `path` to `destination`, and returns the file's URI. */
export function downloadFile(
  fileStore: FileStore,
  { path, token }: { path: string; token: string },
  destination: FilePath,
  options: TransferOptions = {},
): Promise<string> {
  const request = { url: `${client.getConfig().baseURL}${path}`, headers: { Authorization: `Bearer ${token}` } };
  return runTransfer(options, async (transferOptions) => {
    try {
      return await fileStore.downloadFile({ ...request, ...transferOptions }, destination);
    } catch (error) {
      throw toDownloadError(error);
    }
  });
}

function toDownloadError(error: unknown): AppError {
  if (!(error instanceof HttpStatusError)) return new AppError({ code: 'no_connection', message: String(error) });
  const defaultCode = error.status >= 500 ? 'server_unavailable' : 'download_refused';
  return new AppError({ code: STATUS_ERROR_CODES[error.status] ?? defaultCode, message: error.message }, error.status);
}

/** Runs `transfer` without a limit on its duration, and aborts it after REQUEST_TIMEOUT_MS without progress. */
async function runTransfer<Result>(
  { signal, onProgress }: TransferOptions,
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let stallTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  let isSettled = false;
  const reportProgress = (progress: number) => {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    onProgress?.(progress);
  };

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer({ signal: controller.signal, onProgress: reportProgress });
  } catch (error) {
    const isStalled = controller.signal.aborted && !signal?.aborted;
    if (isStalled) throw new AppError({ code: 'no_connection', message: `no progress for ${REQUEST_TIMEOUT_MS} ms` });
    throw error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
