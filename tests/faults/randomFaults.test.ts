import { createHash } from 'node:crypto';

import type { Device, MessageContent } from './support/Device';
import type { NetworkFault } from './support/FaultProxy';
import { buildPhoto, createDevices, random, server } from './support/environment';
import { waitUntil } from './support/waitUntil';

const SMALL_SIZE = { messageCount: 300, companyCount: 2, appKillCount: 3, disconnectCount: 3, serverKillCount: 1 };
const FULL_SIZE = { messageCount: 10_000, companyCount: 4, appKillCount: 40, disconnectCount: 50, serverKillCount: 5 };
const SIZE = process.env.FAULT_SIZE === 'full' ? FULL_SIZE : SMALL_SIZE;
const MESSAGES_PER_PHOTO = 50;
const MAX_QUEUED_MESSAGE_COUNT = 100;
const TIMEOUT_MS = 300_000 + SIZE.messageCount * 200;
const NETWORK_FAULT_PROBABILITIES: Record<NetworkFault, number> = {
  socketReset: 0.003,
  droppedAck: 0.05,
  resetAfterCommit: 0.01,
  truncatedRequest: 0.1,
  droppedResponse: 0.05,
};

async function restartServer() {
  await server.killProcess();
  await server.startProcess();
}

const PROCESS_FAULTS = [
  { name: 'appKill', count: SIZE.appKillCount, injectFault: (device: Device) => device.restartApp() },
  { name: 'databaseDisconnect', count: SIZE.disconnectCount, injectFault: () => server.terminateDatabaseConnections() },
  { name: 'serverKill', count: SIZE.serverKillCount, injectFault: restartServer },
];

function summarizeContent({
  body,
  isConfidential,
  photos = [],
}: Omit<MessageContent, 'photos'> & { photos?: Buffer[] }) {
  return { body, isConfidential, hashes: photos.map((photo) => createHash('sha256').update(photo).digest('hex')) };
}

/** Sends the messages under faults. Returns what each device sent, in order, and the injected faults. */
async function runWorkload(devices: Device[], employeeDevices: Device[]) {
  const sentMessages = new Map(devices.map((device) => [device, [] as MessageContent[]]));
  const schedule = PROCESS_FAULTS.flatMap((fault) =>
    Array.from({ length: fault.count }, () => ({ ...fault, messageIndex: random.drawInteger(SIZE.messageCount) })),
  );
  const countQueuedMessages = () => devices.flatMap((device) => device.outboxEntries).length;

  for (const { proxy } of devices) proxy.probabilities = NETWORK_FAULT_PROBABILITIES;
  for (let index = 0; index < SIZE.messageCount; index++) {
    const device = random.drawItem(devices);
    const content = {
      body: `Message ${index}`,
      isConfidential: random.drawBoolean(0.1) && !employeeDevices.includes(device),
      photos: index % MESSAGES_PER_PHOTO === 0 ? [buildPhoto()] : [],
    };
    await device.sendMessage(content);
    sentMessages.get(device)!.push(content);
    for (const { messageIndex, injectFault } of schedule) {
      if (messageIndex === index) await injectFault(device);
    }
    await waitUntil(() => expect(countQueuedMessages()).toBeLessThan(MAX_QUEUED_MESSAGE_COUNT));
  }
  for (const { proxy } of devices) proxy.probabilities = {};

  const faults = [...schedule.map(({ name }) => name), ...devices.flatMap(({ proxy }) => proxy.injectedFaults)];
  return { sentMessages, faults };
}

function countOccurrences(values: (string | number)[]) {
  return Object.fromEntries([...new Set(values)].map((key) => [key, values.filter((value) => value === key).length]));
}

test(
  `none of ${SIZE.messageCount} messages is lost, duplicated or reordered, and every device ends equal to the server`,
  async () => {
    const companies = [];
    while (companies.length < SIZE.companyCount) companies.push(await createDevices('owner', 'employee', 'primary'));
    const devices = companies.flatMap((company) => Object.values(company));
    const employeeDevices = companies.map(({ employee }) => employee);

    const { sentMessages, faults } = await runWorkload(devices, employeeDevices);
    await waitUntil(() => expect(devices.flatMap((device) => device.outboxEntries.slice(0, 1))).toEqual([]));
    const serverErrors = countOccurrences(devices.flatMap(({ proxy }) => proxy.serverErrors));
    process.stdout.write(`${JSON.stringify({ faults: countOccurrences(faults), serverErrors })}\n`);

    for (const device of devices) {
      // A request fails once on each pooled connection that was terminated.
      const messages = await waitUntil(() => device.fetchMessages());
      const storedContents = [];
      for (const message of messages.filter(({ authorId }) => authorId === device.credentials.user.id)) {
        storedContents.push({ ...message, photos: await device.fetchPhotos(message) });
      }
      expect(storedContents.map(summarizeContent)).toEqual(sentMessages.get(device)!.map(summarizeContent));
      await device.loadHistory();
      await waitUntil(() => expect(device.cachedMessages?.length).toBe(messages.length));
      expect(device.cachedMessages).toEqual(messages);
    }
    expect(['503', 'server_unavailable']).toEqual(expect.arrayContaining(Object.keys(serverErrors)));
  },
  TIMEOUT_MS,
);
