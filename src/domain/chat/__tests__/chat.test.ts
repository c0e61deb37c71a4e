import { buildMessage, buildThread, buildTimestamp } from '@tests/builders/messages';
import type { MessageResponse } from '@/generated';

import { EMPTY_DRAFT, prefillDraft, removeSentContent } from '../draft';
import { splitLinks } from '../links';
import { canDeleteMessage } from '../messages';
import { getRetryDelayMs, type OutboxEntry } from '../outbox';
import { buildRows } from '../rows';
import { isAfter } from '../thread';

const USER_ID = 'user-owner';
const MINUTE_MS = 60_000;

function listRows(messages: MessageResponse[], entries: OutboxEntry[] = []) {
  return buildRows(messages, entries, { userId: USER_ID, firstUnreadId: null });
}

function buildEntry(clientTempId: string, queuedAt: string) {
  return { queuedAt, request: { clientTempId } } as OutboxEntry;
}

describe('on a device whose clock is 15 minutes slow', () => {
  const clockOffsetMs = 15 * MINUTE_MS;

  test('an unsent reply is below the question', () => {
    const rows = listRows([buildMessage(0)], [buildEntry('reply', buildTimestamp(-14 * 60))]);
    expect(rows.map(({ key }) => key)).toEqual(['message-0', 'reply']);
  });

  test.each([
    [10, true],
    [11, false],
  ])('a message that is %i minutes old can be deleted: %s', (ageMinutes, expected) => {
    const message = buildMessage(0, 'owner');
    const deviceTimeMs = Date.parse(message.createdAt) + ageMinutes * MINUTE_MS - clockOffsetMs;
    expect(canDeleteMessage(message, buildThread([message], { clockOffsetMs }), USER_ID, deviceTimeMs)).toBe(expected);
  });
});

test.each([
  ['owner', true],
  ['primary', false],
] as const)('a message followed by one of the %s can be deleted: %s', (role, expected) => {
  const message = buildMessage(0, 'owner');
  const thread = buildThread([message, buildMessage(1, role)]);
  expect(canDeleteMessage(message, thread, USER_ID, Date.parse(buildTimestamp(2)))).toBe(expected);
});

test('a group ends at another author or after five minutes', () => {
  const rows = listRows([buildMessage(0), buildMessage(1), buildMessage(2, 'tax'), buildMessage(400, 'tax')]);
  expect(rows.map(({ position }) => position.startsGroup)).toEqual([true, false, true, true]);
  expect(rows.map(({ position }) => position.endsGroup)).toEqual([false, true, true, true]);
});

test('the first message of each day has a separator', () => {
  const rows = listRows([buildMessage(0), buildMessage(1), buildMessage(86_400)]);
  expect(rows.map(({ position }) => position.startsDay)).toEqual([true, false, true]);
});

test('a stored message replaces its outbox entry', () => {
  const message = buildMessage(1, 'owner');
  expect(listRows([message], [buildEntry('temp-1', buildTimestamp(0))])).toMatchObject([{ key: 'temp-1', message }]);
});

test('a timestamp with a fraction is after the whole second', () => {
  expect(isAfter('2027-01-11T09:00:00.001000Z', '2027-01-11T09:00:00Z')).toBe(true);
});

test('the retry delay has jitter and a limit', () => {
  expect([getRetryDelayMs(20, 0), getRetryDelayMs(20, 1)]).toEqual([15_000, 30_000]);
});

test.each([
  ['Выписка: https://egrul.nalog.ru.', ['https://egrul.nalog.ru']],
  ['(см. nalog.gov.ru)', ['https://nalog.gov.ru']],
  ['Пишите на olga@example.com', ['mailto:olga@example.com']],
  ['счёт.pdf от 01.03.2027, javascript:alert(1), ajour://sign-in', []],
])('finds the links in %s', (text, expectedUrls) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('text typed while a message is being queued stays in the composer', () => {
  const draft = removeSentContent({ ...EMPTY_DRAFT, body: 'SentNext' }, { ...EMPTY_DRAFT, body: 'Sent' });
  expect(draft.body).toBe('Next');
});

test('a prefilled text is added below the existing draft', () => {
  expect(prefillDraft({ ...EMPTY_DRAFT, body: 'Typed' }, 'Article', undefined).body).toBe('Typed\nArticle');
});
