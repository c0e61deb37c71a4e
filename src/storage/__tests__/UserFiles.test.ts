import { buildLocalFile } from '@tests/builders/documents';
import { createFakeFileStore, createTemporaryFile } from '@tests/fakes/files';

import { deleteUserFiles, MAX_FILE_CACHE_BYTES, UserFiles } from '../UserFiles';

let fileStore: ReturnType<typeof createFakeFileStore>;
let userFiles: UserFiles;

function cacheFile(sizeBytes: number) {
  return userFiles.moveToCache(createTemporaryFile(buildLocalFile({ name: 'cached.pdf', sizeBytes })));
}

function shareFile(name: string) {
  return userFiles.shareFile(name, 'application/pdf', (path) => fileStore.copyFile('file:///source', path));
}

beforeEach(() => {
  fileStore = createFakeFileStore();
  userFiles = new UserFiles(fileStore, 'user-1');
});

test('an outbox file survives an emptied cache and a restart', async () => {
  const json = JSON.stringify(await userFiles.saveOutboxFile(buildLocalFile()));
  await fileStore.deleteEntry(['cache']);
  const file = await new UserFiles(fileStore, 'user-1').openOutboxFile(JSON.parse(json));
  expect(file).toEqual(buildLocalFile({ uri: expect.stringContaining('/document/users/user-1/outbox/') }));
});

test('a deleted outbox file is reported as missing', async () => {
  const file = await userFiles.saveOutboxFile(buildLocalFile());
  await userFiles.deleteOutboxFile(file);
  await expect(userFiles.openOutboxFile(file)).rejects.toMatchObject({ code: 'file_missing' });
});

test('a full disk is reported when a file is queued', async () => {
  jest.spyOn(fileStore, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(userFiles.saveOutboxFile(buildLocalFile())).rejects.toMatchObject({ code: 'file_not_saved' });
});

test('a cached file is written once', async () => {
  const writeFile = jest.fn((path) => fileStore.copyFile('file:///source', path));
  await userFiles.getCachedFile('/media/1', writeFile);
  await userFiles.getCachedFile('/media/1', writeFile);
  expect(writeFile).toHaveBeenCalledTimes(1);
});

test('a full cache evicts its oldest file and keeps the outbox', async () => {
  const queuedFile = await userFiles.openOutboxFile(await userFiles.saveOutboxFile(buildLocalFile()));
  await cacheFile(MAX_FILE_CACHE_BYTES / 2);
  const newerUris = [await cacheFile(MAX_FILE_CACHE_BYTES / 2), await cacheFile(MAX_FILE_CACHE_BYTES / 2)];
  expect([...fileStore.files.keys()]).toEqual([queuedFile.uri, ...newerUris]);
});

test.each([
  ['Счёт №5 (май) 100%.pdf', 'Счёт №5 (май) 100%.pdf'],
  ['Счёт [копия].pdf', 'Счёт _копия_.pdf'],
  ['../Акт 1/2.pdf', '_._Акт 1_2.pdf'],
  [`${'я'.repeat(190)}.pdf`, `${'я'.repeat(60)}.pdf`],
])('a shared file gets a valid name (%#)', async (name, expectedName) => {
  await shareFile(name);
  expect(fileStore.shareFile.mock.lastCall[0].uri).toBe(`file:///cache/users/user-1/shared/${expectedName}`);
});

test('only the latest shared copy stays on the disk', async () => {
  await shareFile('first.pdf');
  await shareFile('second.pdf');
  expect([...fileStore.files.keys()]).toEqual([expect.stringContaining('second.pdf')]);
});

test.each([
  [null, 0],
  ['user-2', 0],
  ['user-1', 2],
])('deleting all users except %s leaves %i files', async (keptUserId, expectedFileCount) => {
  await userFiles.saveOutboxFile(buildLocalFile());
  await cacheFile(1000);
  await deleteUserFiles(fileStore, keptUserId);
  expect(fileStore.files.size).toBe(expectedFileCount);
});
