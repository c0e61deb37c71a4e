import type { Thread } from '@/domain/chat/thread';
import type { MessagePage, MessageResponse, Role } from '@/generated';

import { buildUser, COMPANY_ID } from './accounts';

const THREAD_START_MS = Date.parse('2027-01-11T09:00:00Z');

/** Returns the server time `seconds` after the start of the sample thread. */
export function buildTimestamp(seconds: number): string {
  return new Date(THREAD_START_MS + seconds * 1000).toISOString();
}

/** Builds the message at `index` in the thread, written by the user with `role`. */
export function buildMessage(index: number, role: Role = 'primary', overrides: Partial<MessageResponse> = {}) {
  const author = buildUser(role);
  return {
    id: `message-${index}`,
    companyId: COMPANY_ID,
    kind: 'text',
    authorId: author.id,
    author,
    authorRole: role,
    body: `Message ${index}`,
    isConfidential: false,
    clientTempId: `temp-${index}`,
    attachments: [],
    createdAt: buildTimestamp(index),
    updatedAt: buildTimestamp(index),
    deletedAt: null,
    replyToId: null,
    quoteAuthor: null,
    quoteText: null,
    systemCode: null,
    systemValues: null,
    isTask: false,
    taskState: null,
    taskDue: null,
    assigneeRole: null,
    taskClosedBy: null,
    ...overrides,
  } as MessageResponse;
}

export function buildMessagePage(items: MessageResponse[], overrides: Partial<MessagePage> = {}): MessagePage {
  const syncCursor = items.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    buildTimestamp(0),
  );
  return { items, nextCursor: null, syncCursor, serverTime: syncCursor, ...overrides };
}

export function buildThread(messages: MessageResponse[], overrides: Partial<Thread> = {}): Thread {
  return {
    latest: { messages, hasOlder: false, hasNewer: false, anchorId: null },
    excerpt: null,
    syncCursor: buildMessagePage(messages).syncCursor,
    clockOffsetMs: 0,
    ...overrides,
  };
}
