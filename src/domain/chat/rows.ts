import type { MessageResponse } from '@/generated';

import { isTypedMessage } from './messages';
import type { OutboxEntry } from './outbox';

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** How a row relates to its neighbors. A group is a run of messages that one person wrote in quick succession. */
export interface RowPosition {
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

type RowContent = { message: MessageResponse; entry?: never } | { message?: never; entry: OutboxEntry };
type RowSource = RowContent & { key: string; time: Date; groupAuthorId: string | null };

export type ChatRow = RowContent & { key: string; position: RowPosition };

interface RowOptions {
  userId: string;
  firstUnreadId: string | null;
}

/** Lists the thread's messages in server order, followed by the user's unsent ones. */
export function buildRows(messages: MessageResponse[], entries: OutboxEntry[], options: RowOptions): ChatRow[] {
  const rows: (RowSource & ChatRow)[] = [];
  for (const source of listRowSources(messages, entries, options.userId)) {
    const previous = rows.at(-1);
    const startsDay = !previous || isLaterDay(source.time, previous.time);
    const startsUnread = source.message?.id === options.firstUnreadId;
    const startsGroup = startsDay || startsUnread || !continuesGroup(source, previous);
    if (previous) previous.position.endsGroup = startsGroup;
    rows.push({ ...source, position: { startsDay, startsUnread, startsGroup, endsGroup: true } });
  }
  return rows;
}

function listRowSources(messages: MessageResponse[], entries: OutboxEntry[], userId: string): RowSource[] {
  // An own message keeps the key that it had in the outbox.
  const getKey = (message: MessageResponse) => (message.authorId === userId && message.clientTempId) || message.id;
  const storedKeys = new Set(messages.map(getKey));
  const storedSources = messages
    .filter((message) => !message.deletedAt)
    .map((message) => ({
      message,
      key: getKey(message),
      time: new Date(message.createdAt),
      groupAuthorId: isTypedMessage(message) ? message.authorId : null,
    }));
  const unsentSources = entries
    .filter((entry) => !storedKeys.has(entry.request.clientTempId))
    .map((entry) => ({
      entry,
      key: entry.request.clientTempId,
      time: new Date(entry.queuedAt),
      groupAuthorId: userId,
    }));
  return [...storedSources, ...unsentSources];
}

function continuesGroup(source: RowSource, previous: RowSource): boolean {
  const gapMs = source.time.getTime() - previous.time.getTime();
  return source.groupAuthorId !== null && source.groupAuthorId === previous.groupAuthorId && gapMs <= MAX_GROUP_GAP_MS;
}

// This runs for every loaded message on each change, where dayjs is several times slower.
function isLaterDay(time: Date, previousTime: Date): boolean {
  return time > previousTime && time.toDateString() !== previousTime.toDateString();
}
