import type { MessageResponse } from '@/generated';

const MAX_STORED_MESSAGE_COUNT = 100;
export const CATCH_UP_INTERVAL_MS = 30_000;
// A character takes up to 3 bytes, so a trimmed thread always fits into one cache entry.
const MAX_STORED_JSON_LENGTH = 150_000;

/** Consecutive messages of a thread, in server order. */
export interface MessageWindow {
  messages: MessageResponse[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The message around which the window was loaded, or null if it was loaded from the end. */
  anchorId: string | null;
}

/** What this device knows of one company's messages. */
export interface Thread {
  latest: MessageWindow;
  /** An earlier part of the history, shown instead of `latest` after a jump to an old message. */
  excerpt: MessageWindow | null;
  /** Every change up to this server timestamp has been applied. */
  syncCursor: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export function getVisibleWindow(thread: Thread): MessageWindow {
  return thread.excerpt ?? thread.latest;
}

/** Replaces the visible window. One that reaches the end of the thread becomes `latest`. */
export function showWindow(thread: Thread, window: MessageWindow): Thread {
  if (window.hasNewer) return { ...thread, excerpt: window };
  return { ...thread, excerpt: null, latest: applyWindowChanges(window, thread.latest.messages) };
}

/** Applies new and changed messages. Those outside the loaded history are left for paging to fetch. */
export function applyChanges(thread: Thread, changes: MessageResponse[]): Thread {
  return {
    ...thread,
    latest: applyWindowChanges(thread.latest, changes),
    excerpt: thread.excerpt && applyWindowChanges(thread.excerpt, changes),
  };
}

/** Returns both lists as one. Of two versions of a message the later one stays, whichever arrived first. */
export function mergeMessages(messages: MessageResponse[], additions: MessageResponse[]): MessageResponse[] {
  const mergedMessages = [...messages];
  for (const addition of additions) {
    const index = findFirstIndexSince(mergedMessages, addition.createdAt);
    const current = mergedMessages[index];
    if (current?.id !== addition.id) mergedMessages.splice(index, 0, addition);
    else if (isAfter(addition.updatedAt, current.updatedAt)) mergedMessages[index] = addition;
  }
  return mergedMessages;
}

/** Returns the part of `thread` that is kept on the device. */
export function trimThread(thread: Thread): Thread {
  const { messages, hasOlder } = thread.latest;
  let keptMessages = messages.slice(-MAX_STORED_MESSAGE_COUNT);
  while (JSON.stringify(keptMessages).length > MAX_STORED_JSON_LENGTH) {
    keptMessages = keptMessages.slice(Math.ceil(keptMessages.length / 4));
  }
  const latest = {
    ...thread.latest,
    messages: keptMessages,
    hasOlder: hasOlder || keptMessages.length < messages.length,
  };
  return { ...thread, latest, excerpt: null };
}

/** Compares two server timestamps. Their text does not sort, because a zero fraction of a second is omitted. */
export function isAfter(timestamp: string, otherTimestamp: string | null): boolean {
  return otherTimestamp === null || Date.parse(timestamp) > Date.parse(otherTimestamp);
}

function applyWindowChanges(window: MessageWindow, changes: MessageResponse[]): MessageWindow {
  const start = window.hasOlder ? window.messages[0]?.createdAt : undefined;
  const end = window.hasNewer ? window.messages.at(-1)?.createdAt : undefined;
  const additions = changes.filter(
    ({ createdAt }) => !(start && isAfter(start, createdAt)) && !(end && isAfter(createdAt, end)),
  );
  return additions.length === 0 ? window : { ...window, messages: mergeMessages(window.messages, additions) };
}

/** Binary search. The server gives each message of a company its own `createdAt`. */
function findFirstIndexSince(messages: MessageResponse[], createdAt: string): number {
  let low = 0;
  let high = messages.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isAfter(createdAt, messages[middle]?.createdAt ?? null)) low = middle + 1;
    else high = middle;
  }
  return low;
}
