import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { COMPANY_ID } from '@tests/builders/accounts';
import { buildLocalFile } from '@tests/builders/documents';
import { buildMessage, buildThread } from '@tests/builders/messages';
import { createFakeFileStore } from '@tests/fakes/files';
import { type Thread, trimThread } from '@/domain/chat/thread';
import { AppError } from '@/domain/errors';
import { UserFiles } from '@/storage/UserFiles';
import { MAX_CACHE_BYTES, UserStorage } from '@/storage/UserStorage';

import { Outbox } from '../Outbox';

const PHOTO = buildLocalFile();
const MAX_RETRY_DELAY_MS = 30_000;

const sendEvent = jest.fn();
const uploadFile = jest.fn();
const onSent = jest.fn();
let fileStore: ReturnType<typeof createFakeFileStore>;

const buildError = (code: string, status?: number) => new AppError({ code, message: code }, status);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listSentBodies = () => onSent.mock.calls.map(([message]) => message.body);

/** Creates the app's outbox on a device whose storage and files outlive it. */
function createOutbox({ isConnected = true, userId = 'user-1' } = {}) {
  const socket = { isConnected, sendEvent, subscribe: jest.fn().mockReturnValue(jest.fn()) };
  const storage = new UserStorage(userId);
  const outbox = new Outbox({
    storage,
    files: new UserFiles(fileStore, userId),
    socket,
    uploadFile,
    onSent,
    createId: randomUUID,
    getTime: Date.now,
    getRandom: () => 0,
  });
  return { outbox, socket, storage };
}

async function startOutbox(options: Parameters<typeof createOutbox>[0] = {}) {
  const { outbox, socket, storage } = createOutbox(options);
  const stopOutbox = outbox.startSending();
  await flushPromises();
  return {
    outbox,
    storage,
    stopOutbox,
    listEntries: () => outbox.store.getState().entries,
    enqueueMessage: async (body: string, fields = {}) => {
      await outbox.enqueueMessage({ companyId: COMPANY_ID, body, ...fields });
      await flushPromises();
    },
    connectSocket: async () => {
      socket.isConnected = true;
      socket.subscribe.mock.lastCall[1]();
      await flushPromises();
    },
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  fileStore = createFakeFileStore();
  onSent.mockReset();
  uploadFile.mockReset().mockImplementation(async (_companyId, file) => ({ mediaId: `media-${file.name}` }));
  sendEvent.mockReset().mockImplementation(async (_name, { body, clientTempId }) => {
    if (body === 'Refused') throw buildError('invalid_input');
    return { message: buildMessage(1, 'owner', { body, clientTempId }) };
  });
});

afterEach(() => jest.useRealTimers());

test('sends a photo that was queued offline once after a restart', async () => {
  const firstRun = await startOutbox({ isConnected: false });
  await firstRun.enqueueMessage('Receipt', { files: [PHOTO], docType: 'act' });
  firstRun.stopOutbox();
  await (await startOutbox({ isConnected: false })).connectSocket();
  expect(sendEvent).toHaveBeenCalledTimes(1);
  expect(sendEvent.mock.lastCall[1].attachments).toEqual([{ mediaId: 'media-receipt.jpg', docType: 'act' }]);
});

test('leaves no record and no file after a message is acknowledged', async () => {
  await (await startOutbox()).enqueueMessage('Receipt', { files: [PHOTO] });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(fileStore.files.size).toBe(0);
});

test('uploads the copy in the document directory after the cache is emptied', async () => {
  const { enqueueMessage, connectSocket } = await startOutbox({ isConnected: false });
  await enqueueMessage('Receipt', { files: [PHOTO] });
  await fileStore.deleteEntry(['cache']);
  await connectSocket();
  expect(uploadFile.mock.lastCall[1].uri).toMatch(/^file:\/\/\/document\//);
});

test('marks a message as failed when its file copy is missing', async () => {
  const { enqueueMessage, connectSocket, listEntries } = await startOutbox({ isConnected: false });
  await enqueueMessage('Receipt', { files: [PHOTO] });
  fileStore.files.clear();
  await connectSocket();
  expect(listEntries()).toMatchObject([{ error: { code: 'file_missing', fileIndex: 0 } }]);
});

test('keeps the order across a retry and a restart, and skips a refused message', async () => {
  uploadFile.mockRejectedValueOnce(buildError('server_unavailable', 503));
  const firstRun = await startOutbox({ isConnected: false });
  await firstRun.enqueueMessage('A', { files: [PHOTO] });
  await firstRun.enqueueMessage('Refused');
  await firstRun.enqueueMessage('C');
  await firstRun.connectSocket();
  expect(listSentBodies()).toEqual([]);
  firstRun.stopOutbox();
  const { listEntries } = await startOutbox();
  expect(listSentBodies()).toEqual(['A', 'C']);
  expect(listEntries()).toMatchObject([{ request: { body: 'Refused' }, error: { code: 'invalid_input' } }]);
});

test('puts a message that is queued before the start behind the stored ones', async () => {
  const firstRun = await startOutbox({ isConnected: false });
  await firstRun.enqueueMessage('A');
  await firstRun.enqueueMessage('B');
  firstRun.stopOutbox();
  const { outbox } = createOutbox();
  await outbox.enqueueMessage({ companyId: COMPANY_ID, body: 'C' });
  outbox.startSending();
  await flushPromises();
  expect(listSentBodies()).toEqual(['A', 'B', 'C']);
});

test('resends a refused message only on Retry', async () => {
  sendEvent.mockRejectedValueOnce(buildError('company_suspended'));
  const { outbox, enqueueMessage, connectSocket, listEntries } = await startOutbox();
  await enqueueMessage('A');
  await connectSocket();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  expect(sendEvent).toHaveBeenCalledTimes(1);
  await outbox.retryEntry(listEntries()[0]!.request.clientTempId);
  await flushPromises();
  expect(listSentBodies()).toEqual(['A']);
});

test('repeats the same request after a lost acknowledgement, without a second upload', async () => {
  sendEvent.mockRejectedValueOnce(buildError('no_connection'));
  await (await startOutbox()).enqueueMessage('A', { files: [PHOTO] });
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  expect(sendEvent.mock.calls).toEqual([sendEvent.mock.calls[0], sendEvent.mock.calls[0]]);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('doubles the delay after each failure', async () => {
  sendEvent.mockRejectedValue(buildError('server_unavailable'));
  await (await startOutbox()).enqueueMessage('A');
  await jest.advanceTimersByTimeAsync(500 + 1000 + 2000);
  expect(sendEvent).toHaveBeenCalledTimes(4);
});

test('sends the next message when catch-up confirms one whose acknowledgement is pending', async () => {
  sendEvent.mockReturnValueOnce(new Promise(() => {}));
  const { outbox, enqueueMessage, listEntries } = await startOutbox();
  await enqueueMessage('A');
  await enqueueMessage('B');
  outbox.confirmMessages([buildMessage(1, 'owner', { clientTempId: listEntries()[0]!.request.clientTempId })]);
  await flushPromises();
  expect(listSentBodies()).toEqual(['B']);
  expect(listEntries()).toEqual([]);
});

test('does not delay a company behind the retries of another', async () => {
  sendEvent.mockRejectedValueOnce(buildError('server_unavailable'));
  const { enqueueMessage } = await startOutbox();
  await enqueueMessage('A');
  await enqueueMessage('B', { companyId: 'company-2' });
  expect(listSentBodies()).toEqual(['B']);
});

test('uploads again when the server has removed an unattached upload', async () => {
  sendEvent.mockRejectedValueOnce(buildError('upload_not_found'));
  await (await startOutbox()).enqueueMessage('A', { files: [PHOTO] });
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  expect(uploadFile).toHaveBeenCalledTimes(2);
  expect(listSentBodies()).toEqual(['A']);
});

test('keeps a message past the upload quota with its files until it is retried', async () => {
  uploadFile.mockRejectedValueOnce(buildError('upload_quota_reached', 409));
  const { outbox, enqueueMessage, listEntries } = await startOutbox();
  await enqueueMessage('A', { files: [PHOTO] });
  await enqueueMessage('B');
  await outbox.retryEntry(listEntries()[0]!.request.clientTempId);
  await flushPromises();
  expect(listSentBodies()).toEqual(['B', 'A']);
  expect(sendEvent.mock.lastCall[1].attachments).toHaveLength(1);
});

test('cancels the upload of a deleted message and sends the next one', async () => {
  uploadFile.mockReturnValue(new Promise(() => {}));
  const { outbox, enqueueMessage, listEntries } = await startOutbox();
  await enqueueMessage('A', { files: [PHOTO] });
  await enqueueMessage('B');
  await outbox.deleteEntry(listEntries()[0]!.request.clientTempId);
  await flushPromises();
  expect(uploadFile.mock.lastCall[2].signal.aborted).toBe(true);
  expect(listSentBodies()).toEqual(['B']);
});

test('queues nothing and keeps no file copy when the record cannot be written', async () => {
  const { storage, enqueueMessage, listEntries } = await startOutbox();
  jest.spyOn(storage, 'writeRecord').mockRejectedValue(new Error('disk is full'));
  await expect(enqueueMessage('A', { files: [PHOTO] })).rejects.toThrow('disk is full');
  expect([listEntries().length, fileStore.files.size]).toEqual([0, 0]);
});

test('resumes the queue of an expired session only for the same user', async () => {
  uploadFile.mockRejectedValueOnce(buildError('session_invalid', 401));
  const expiredSession = await startOutbox();
  await expiredSession.enqueueMessage('A', { files: [PHOTO, PHOTO] });
  expiredSession.stopOutbox();
  await startOutbox({ userId: 'user-2' });
  expect(listSentBodies()).toEqual([]);
  await startOutbox();
  expect(listSentBodies()).toEqual(['A']);
});

test('keeps its entries beside the caches of 40 companies with 2,000 messages each', async () => {
  const { storage, enqueueMessage, stopOutbox } = await startOutbox({ isConnected: false });
  await enqueueMessage('A', { files: [PHOTO] });
  const messages = Array.from({ length: 2000 }, (_, index) => buildMessage(index, 'owner', { body: 'я'.repeat(4000) }));
  for (let index = 0; index < 40; index++) {
    await storage.writeCacheEntry(`thread-${index}`, trimThread(buildThread(messages)));
  }
  stopOutbox();
  const cachedThreads = await (await startOutbox()).storage.loadCache<Thread>();
  expect(listSentBodies()).toEqual(['A']);
  expect(Buffer.byteLength(JSON.stringify(cachedThreads))).toBeLessThan(MAX_CACHE_BYTES);
  expect(cachedThreads.at(-1)?.latest.messages.at(-1)?.id).toBe('message-1999');
});
