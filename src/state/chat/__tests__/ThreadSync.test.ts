import { COMPANY_ID } from '@tests/builders/accounts';
import { buildMessage, buildMessagePage, buildThread, buildTimestamp } from '@tests/builders/messages';
import { getVisibleWindow, type Thread } from '@/domain/chat/thread';

import { ThreadSync } from '../ThreadSync';

const http = { listMessages: jest.fn(), getMessageContext: jest.fn() };
let thread: Thread | undefined;
let threadSync: ThreadSync;

const buildMessages = (...indexes: number[]) => indexes.map((index) => buildMessage(index));
const listVisibleIndexes = () => getVisibleWindow(thread!).messages.map(({ id }) => Number(id.split('-')[1]));

function replyWithPage(indexes: number[], nextCursor: string | null = null) {
  http.listMessages.mockResolvedValueOnce(buildMessagePage(buildMessages(...indexes), { nextCursor }));
}

async function loadLatestPage(...indexes: number[]) {
  replyWithPage(indexes, 'older');
  await threadSync.synchronizeThread(COMPANY_ID);
}

async function revealOldMessage() {
  http.getMessageContext.mockResolvedValue({ items: buildMessages(1, 2), hasOlder: false, hasNewer: true });
  await threadSync.revealMessage(COMPANY_ID, 'message-1');
}

beforeEach(() => {
  jest.resetAllMocks();
  thread = undefined;
  threadSync = new ThreadSync({
    cache: { readThread: () => thread, writeThread: (_companyId, newThread) => (thread = newThread) },
    http,
    socket: { subscribe: jest.fn() },
    onMessages: jest.fn(),
    getTime: Date.now,
  });
});

test('catches up from the cursor of the first history page', async () => {
  http.listMessages.mockResolvedValue(buildMessagePage([], { syncCursor: buildTimestamp(7) }));
  await threadSync.synchronizeThread(COMPANY_ID);
  await threadSync.synchronizeThread(COMPANY_ID);
  expect(http.listMessages.mock.lastCall[1].updatedAfter).toBe(buildTimestamp(7));
});

test('does not move the cursor past a gap on a live event', async () => {
  thread = buildThread(buildMessages(10));
  threadSync.receiveMessage(buildMessage(13));
  replyWithPage([11, 12, 13]);
  await threadSync.synchronizeThread(COMPANY_ID);
  expect(http.listMessages.mock.lastCall[1].updatedAfter).toBe(buildTimestamp(10));
  expect(listVisibleIndexes()).toEqual([10, 11, 12, 13]);
});

test('resumes an interrupted catch-up after its last complete page', async () => {
  thread = buildThread(buildMessages(1));
  replyWithPage([2], 'next');
  http.listMessages.mockRejectedValueOnce(new Error('connection reset'));
  await expect(threadSync.synchronizeThread(COMPANY_ID)).rejects.toThrow('connection reset');
  replyWithPage([3]);
  await threadSync.synchronizeThread(COMPANY_ID);
  expect(http.listMessages.mock.lastCall[1].updatedAfter).toBe(buildTimestamp(2));
  expect(listVisibleIndexes()).toEqual([1, 2, 3]);
});

test('applies the changes of old messages that were made while offline', async () => {
  thread = buildThread(buildMessages(1, 2));
  const changes = [
    buildMessage(1, 'owner', { deletedAt: buildTimestamp(3), updatedAt: buildTimestamp(3) }),
    buildMessage(2, 'owner', { taskState: 'done', updatedAt: buildTimestamp(4) }),
  ];
  http.listMessages.mockResolvedValue(buildMessagePage(changes));
  await threadSync.synchronizeThread(COMPANY_ID);
  expect(thread.latest.messages).toEqual(changes);
});

test('keeps a live event that arrives before the first page', async () => {
  http.listMessages.mockImplementation(async () => {
    threadSync.receiveMessage(buildMessage(2));
    return buildMessagePage(buildMessages(1));
  });
  await threadSync.synchronizeThread(COMPANY_ID);
  expect(listVisibleIndexes()).toEqual([1, 2]);
});

test('prefers a live update to the stale copy in an older page', async () => {
  await loadLatestPage(2);
  const update = buildMessage(1, 'owner', { taskState: 'done', updatedAt: buildTimestamp(3) });
  http.listMessages.mockImplementation(async () => {
    threadSync.receiveMessage(update);
    return buildMessagePage(buildMessages(1));
  });
  await threadSync.loadOlderMessages(COMPANY_ID);
  expect(thread!.latest.messages[0]).toBe(update);
});

test('ignores a change of a message before the loaded history', async () => {
  await loadLatestPage(9, 8);
  threadSync.receiveMessage(buildMessage(1, 'owner', { updatedAt: buildTimestamp(10) }));
  expect(listVisibleIndexes()).toEqual([8, 9]);
});

test('shows an old message among its neighbors, and keeps new messages for the return', async () => {
  await loadLatestPage(9);
  await revealOldMessage();
  threadSync.receiveMessage(buildMessage(10));
  expect(listVisibleIndexes()).toEqual([1, 2]);
  threadSync.showLatestMessages(COMPANY_ID);
  expect(listVisibleIndexes()).toEqual([9, 10]);
});

test('joins an excerpt to the latest messages when paging reaches the end', async () => {
  await loadLatestPage(5, 4);
  await revealOldMessage();
  replyWithPage([3, 4]);
  await threadSync.loadNewerMessages(COMPANY_ID);
  expect(thread!.excerpt).toBeNull();
  expect(listVisibleIndexes()).toEqual([1, 2, 3, 4, 5]);
});

test('discards a page of an excerpt that the user has left', async () => {
  await loadLatestPage(9);
  await revealOldMessage();
  http.listMessages.mockImplementation(async () => {
    threadSync.showLatestMessages(COMPANY_ID);
    return buildMessagePage(buildMessages(3), { nextCursor: 'newer' });
  });
  await threadSync.loadNewerMessages(COMPANY_ID);
  expect(listVisibleIndexes()).toEqual([9]);
});
