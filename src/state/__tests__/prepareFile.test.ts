import { buildLocalFile } from '@tests/builders/documents';
import { createFakeFilePicker, createFakeFileStore, createTemporaryFile } from '@tests/fakes/files';
import { type AcceptedFiles, type LocalFile, MAX_FILE_SIZE_BYTES } from '@/domain/files';
import { UserFiles } from '@/storage/UserFiles';

import { getPickedName, prepareFile } from '../prepareFile';

const MEGABYTE = 1024 * 1024;
const HEIC = { name: 'scan.jpg', mime: 'image/heic', sizeBytes: 6 * MEGABYTE };

const fileStore = createFakeFileStore();
const filePicker = createFakeFilePicker();

function preparePicked(overrides: Partial<LocalFile>, accept: AcceptedFiles = 'documents') {
  const file = buildLocalFile(overrides);
  const services = { fileStore, filePicker, userFiles: new UserFiles(fileStore, 'user-1') };
  return prepareFile(services, { uri: createTemporaryFile(file), name: file.name }, accept);
}

function mockConversion(sizeBytes: number) {
  const uri = createTemporaryFile(buildLocalFile({ name: `${sizeBytes}.jpg`, sizeBytes }));
  filePicker.convertToJpeg.mockResolvedValueOnce(uri);
}

beforeEach(() => filePicker.convertToJpeg.mockReset().mockRejectedValue(new Error('decoding failed')));

test.each(['scan.jpg', 'scan.HEIC'])('HEIC content named %s is converted to JPEG', async (name) => {
  mockConversion(MEGABYTE);
  expect(await preparePicked({ ...HEIC, name, sizeBytes: 1000 })).toMatchObject({
    name: 'scan.jpg',
    mime: 'image/jpeg',
    sizeBytes: MEGABYTE,
  });
});

test('the original HEIC is kept when the converter throws', async () => {
  expect(await preparePicked(HEIC)).toMatchObject(HEIC);
});

test('a photo that converts to 21 MB is downscaled further', async () => {
  mockConversion(21 * MEGABYTE);
  mockConversion(12 * MEGABYTE);
  expect(await preparePicked(HEIC)).toMatchObject({ sizeBytes: 12 * MEGABYTE });
  expect(filePicker.convertToJpeg.mock.calls.map(([, maxSide]) => maxSide)).toEqual([3200, 2400]);
});

test('the size limit applies to a photo after its conversion', async () => {
  mockConversion(3 * MEGABYTE);
  expect(await preparePicked({ sizeBytes: 25 * MEGABYTE })).toMatchObject({ sizeBytes: 3 * MEGABYTE });
});

test.each(['image/jpeg', 'image/png'])('a small %s is not recompressed', async (mime) => {
  expect(await preparePicked({ mime })).toMatchObject({ mime });
  expect(filePicker.convertToJpeg).not.toHaveBeenCalled();
});

test('a PDF of exactly the size limit is accepted', async () => {
  const file = { name: 'scan.pdf', sizeBytes: MAX_FILE_SIZE_BYTES };
  expect(await preparePicked(file)).toMatchObject(file);
});

test.each([
  ['file_too_large', { sizeBytes: MAX_FILE_SIZE_BYTES + 1 }, 'documents'],
  ['file_empty', { sizeBytes: 0 }, 'documents'],
  ['file_type_unsupported', { mime: 'text/html' }, 'documents'],
  ['file_not_image', {}, 'images'],
] as const)('a file is refused with %s', async (code, overrides, accept) => {
  await expect(preparePicked({ name: 'scan.pdf', ...overrides }, accept)).rejects.toMatchObject({ code });
});

test('an import may have any content', async () => {
  expect(await preparePicked({ name: 'bank.txt', mime: 'text/plain' }, 'any')).toMatchObject({ name: 'bank.txt' });
});

test('a decomposed name is composed', async () => {
  const name = 'Счёт №5 (май) 100%.pdf';
  expect(await preparePicked({ name: name.normalize('NFD') })).toMatchObject({ name });
});

test('a new photo is named after the time', () => {
  expect(getPickedName({ uri: 'file:///a1b2.jpg', name: null })).toMatch(/^Photo [\d.]{10} [\d-]{8}\.jpg$/);
});
