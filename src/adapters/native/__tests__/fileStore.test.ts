import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { HttpStatusError } from '../../FileStore';
import { fileStore } from '../fileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { uri: 'file:///scan.pdf', name: 'Счёт №5 (май) 100%.pdf', mime: 'application/pdf', sizeBytes: 8 };
const REQUEST = {
  url: 'https://api.example.com/media/1',
  headers: { Authorization: 'Bearer secret' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

function createSourceFile(content = '%PDF-1.7') {
  const file = new File(Paths.cache, 'source.pdf');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function mockDownload(error?: Error) {
  downloadFileAsync.mockImplementationOnce(async (_url, destination, options) => {
    const file = destination as File;
    file.create();
    file.write('%PDF');
    options?.onProgress?.({ bytesWritten: 4, totalBytes: 4 });
    if (error) throw error;
    return file;
  });
}

afterEach(async () => {
  await fileStore.deleteEntry(['cache', 'user']);
  await fileStore.deleteEntry(['document', 'user']);
});

test('copies a file into a new directory, whatever its name', async () => {
  const uri = await fileStore.copyFile(createSourceFile().uri, ['document', 'user', 'outbox', PDF.name]);
  expect(await fileStore.findFile(['document', 'user', 'outbox', PDF.name])).toBe(uri);
  expect([new File(uri).name, await new File(uri).text()]).toEqual([PDF.name, '%PDF-1.7']);
});

test('moving a file removes its source', async () => {
  const source = createSourceFile();
  await fileStore.moveFile(source.uri, ['cache', 'user', 'moved']);
  expect(source.exists).toBe(false);
  expect(await fileStore.listDirectory(['cache', 'user'])).toMatchObject([{ name: 'moved', sizeBytes: 8 }]);
});

test.each([
  [0, 0],
  [5000, 1024],
])('of a file with %i bytes, reads a header of %i', async (sizeBytes, expectedHeaderLength) => {
  const result = await fileStore.inspectFile(createSourceFile('x'.repeat(sizeBytes)).uri);
  expect([result.sizeBytes, result.header.length]).toEqual([sizeBytes, expectedHeaderLength]);
});

test('deletes one file and keeps its directory', async () => {
  await fileStore.copyFile(createSourceFile().uri, ['cache', 'user', 'file']);
  await fileStore.deleteEntry(['cache', 'user', 'file']);
  expect(await fileStore.findFile(['cache', 'user', 'file'])).toBeNull();
  expect(new Directory(Paths.cache, 'user').exists).toBe(true);
});

test('deletes a directory with its content', async () => {
  await fileStore.copyFile(createSourceFile().uri, ['cache', 'user', 'files', 'file']);
  await fileStore.deleteEntry(['cache', 'user']);
  expect(await fileStore.listDirectory(['cache', 'user'])).toEqual([]);
});

test('downloads to the disk with the headers and reports the progress', async () => {
  mockDownload();
  const uri = await fileStore.downloadFile(REQUEST, ['cache', 'user', 'media']);
  expect(await new File(uri).text()).toBe('%PDF');
  expect(downloadFileAsync.mock.lastCall?.[2]).toMatchObject({ headers: REQUEST.headers, signal: REQUEST.signal });
  expect(REQUEST.onProgress).toHaveBeenCalledWith(4);
});

test('an interrupted download leaves no file', async () => {
  mockDownload(new Error('connection reset'));
  await expect(fileStore.downloadFile(REQUEST, ['cache', 'user', 'media'])).rejects.toThrow('connection reset');
  expect(await fileStore.listDirectory(['cache', 'user'])).toEqual([]);
});

test.each(['response has status 404', 'response has status: 404'])('reads the status from "%s"', async (message) => {
  downloadFileAsync.mockRejectedValueOnce(new Error(`Unable to download a file: ${message}`));
  await expect(fileStore.downloadFile(REQUEST, ['cache', 'user', 'media'])).rejects.toEqual(new HttpStatusError(404));
});

test('an upload refers to the file instead of holding its bytes', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await fileStore.buildFormData(PDF);
  expect(append).toHaveBeenCalledWith('file', { uri: PDF.uri, name: PDF.name, type: PDF.mime });
});

test('shares a file with its type', async () => {
  await fileStore.shareFile(PDF);
  expect(shareAsync).toHaveBeenCalledWith(PDF.uri, { mimeType: PDF.mime, dialogTitle: PDF.name });
});
