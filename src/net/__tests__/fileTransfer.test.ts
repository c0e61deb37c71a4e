import type { AxiosProgressEvent } from 'axios';

import { buildLocalFile, buildMedia } from '@tests/builders/documents';
import { createFakeFileStore } from '@tests/fakes/files';
import { buildErrorBody, httpMock } from '@tests/httpMock';
import { HttpStatusError } from '@/adapters/FileStore';
import { MAX_FILE_SIZE_BYTES } from '@/domain/files';

import { downloadFile, type TransferOptions, uploadMediaFile } from '../fileTransfer';
import { configureHttp } from '../http';

const UPLOAD_URL = 'https://api.example.com/media?companyId=company-1';
const BYTES_PER_SECOND = 1_000_000 / 8;

const fileStore = createFakeFileStore();
const file = buildLocalFile({ name: 'scan.pdf', sizeBytes: MAX_FILE_SIZE_BYTES });

function uploadScan(options?: TransferOptions) {
  return uploadMediaFile(fileStore, 'company-1', file, options).catch((error) => error);
}

function downloadScan() {
  return downloadFile(fileStore, { path: '/media/1', token: 'secret' }, ['cache', 'scan']).catch((error) => error);
}

/** Receives the upload at 1 Mbit/s, and nothing after `stallAfterSeconds`. */
function mockSlowUpload(stallAfterSeconds = Infinity) {
  httpMock.onPost(UPLOAD_URL).reply(async ({ onUploadProgress, signal }) => {
    for (let seconds = 1, loaded = 0; loaded < file.sizeBytes; seconds++) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      if (signal?.aborted) throw new Error('request aborted');
      if (seconds > stallAfterSeconds) continue;
      loaded += BYTES_PER_SECOND;
      onUploadProgress?.({ loaded, total: file.sizeBytes } as AxiosProgressEvent);
    }
    return [201, buildMedia()];
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  configureHttp('https://api.example.com', 'secret');
});

test('an upload that takes 168 s completes and reports its progress', async () => {
  mockSlowUpload();
  const onProgress = jest.fn();
  const result = uploadScan({ onProgress });
  await jest.advanceTimersByTimeAsync(169_000);
  expect(await result).toEqual(buildMedia());
  expect(httpMock.history.post[0]?.timeout).toBe(0);
  expect(onProgress).toHaveBeenNthCalledWith(84, expect.closeTo(0.5));
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('an upload fails 20 s after its last progress', async () => {
  mockSlowUpload(30);
  const onSettled = jest.fn();
  void uploadScan().then(onSettled);
  await jest.advanceTimersByTimeAsync(49_000);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2_000);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'no_connection' }));
});

test('a cancelled upload is not reported as a lost connection', async () => {
  mockSlowUpload();
  const controller = new AbortController();
  const result = uploadScan({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(5_000);
  controller.abort();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await result).toMatchObject({ code: 'ERR_CANCELED' });
});

test('a refused upload keeps the code of the server', async () => {
  httpMock.onPost(UPLOAD_URL).reply(422, buildErrorBody('file_damaged'));
  expect(await uploadScan()).toMatchObject({ code: 'file_damaged' });
});

test('a download sends the bearer token and returns the local file', async () => {
  expect(await downloadScan()).toBe('file:///cache/scan');
  expect(fileStore.downloadFile.mock.lastCall?.[0]).toMatchObject({
    url: 'https://api.example.com/media/1',
    headers: { Authorization: 'Bearer secret' },
  });
});

test.each([
  [new HttpStatusError(403), 'confidential_required'],
  [new HttpStatusError(404), 'not_found'],
  [new HttpStatusError(409), 'download_refused'],
  [new HttpStatusError(502), 'server_unavailable'],
  [new Error('connection reset'), 'no_connection'],
])('a download that fails with "%s" has the code %s', async (error, expectedCode) => {
  fileStore.downloadFile.mockRejectedValueOnce(error);
  expect(await downloadScan()).toMatchObject({ code: expectedCode });
});
