import { CATCH_UP_INTERVAL_MS } from '@/domain/chat/thread';

import type { Device } from './support/Device';
import { buildPhoto, createDevices, server } from './support/environment';
import { waitUntil } from './support/waitUntil';

let sender: Device;
let recipient: Device;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });
  ({ owner: sender, primary: recipient } = await createDevices('owner', 'primary'));
});

async function expectSingleDelivery(expectedPhotos: Buffer[]) {
  await waitUntil(() => expect(recipient.cachedMessages).not.toEqual([]));
  await waitUntil(() => expect([...sender.outboxEntries, ...sender.disk.files.keys()]).toEqual([]));
  const messages = await recipient.fetchMessages();
  expect(messages).toMatchObject([{ body: 'Invoice' }]);
  expect(sender.cachedMessages).toEqual(messages);
  expect(recipient.cachedMessages).toEqual(messages);
  expect(await recipient.fetchPhotos(messages[0]!)).toEqual(expectedPhotos);
}

async function expectErrorWithoutDelivery(expectedError: number | string) {
  await waitUntil(() => expect(sender.proxy.serverErrors).not.toEqual([]));
  expect(sender.proxy.serverErrors[0]).toBe(expectedError);
  expect(await recipient.fetchMessages()).toEqual([]);
  expect(recipient.cachedMessages).toEqual([]);
  expect(sender.outboxEntries).toMatchObject([{ request: { body: 'Invoice' }, error: null }]);
}

test('a photo queued offline survives a restart of the app and of the server', async () => {
  const photos = [buildPhoto()];
  sender.proxy.setOnline(false);
  await sender.sendMessage({ body: 'Invoice', photos });
  await server.killProcess();
  await sender.restartApp();
  await server.startProcess();
  expect(await recipient.fetchMessages()).toEqual([]);

  sender.proxy.setOnline(true);
  await expectSingleDelivery(photos);
});

test('a photo that was stored but never acknowledged arrives once after a restart of the app', async () => {
  const photos = [buildPhoto()];
  sender.proxy.probabilities = { resetAfterCommit: 1 };
  await sender.sendMessage({ body: 'Invoice', photos });
  await waitUntil(() => expect(recipient.cachedMessages).toHaveLength(1));

  sender.proxy.probabilities = {};
  await sender.restartApp();
  await expectSingleDelivery(photos);
});

test.each([
  ['text', []],
  ['photo', [buildPhoto()]],
])('a %s whose commit fails stays in the outbox until a commit succeeds', async (_kind, photos) => {
  const endFault = await server.failCommits();
  await sender.sendMessage({ body: 'Invoice', photos });
  await expectErrorWithoutDelivery('server_unavailable').finally(endFault);
  await expectSingleDelivery(photos);
});

test('a photo stays in the outbox while the media store fails', async () => {
  const photos = [buildPhoto()];
  const endFault = await server.failMediaStore();
  await sender.sendMessage({ body: 'Invoice', photos });
  await expectErrorWithoutDelivery(503).finally(endFault);
  await expectSingleDelivery(photos);
});

test('a connected app receives a change that was committed but never published', async () => {
  await sender.sendMessage({ body: 'Invoice' });
  await expectSingleDelivery([]);
  await server.executeSql(`
    UPDATE messages SET body = 'Changed', updated_at = updated_at + interval '1 millisecond'
    WHERE company_id = '${sender.companyId}'`);

  jest.advanceTimersByTime(CATCH_UP_INTERVAL_MS);
  await waitUntil(() => expect(recipient.cachedMessages).toMatchObject([{ body: 'Changed' }]));
});
