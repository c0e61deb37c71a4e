import type { MessageResponse, ReadState } from '@/generated';

import { isAfter, type Thread } from './thread';

export const MAX_BODY_LENGTH = 4000;
const DELETION_PERIOD_MS = 10 * 60_000;

/** The message that a reply refers to. `text` is null if it was deleted, and `authorName` if the bot wrote it. */
export interface Quote {
  messageId: string;
  authorName: string | null;
  text: string | null;
  isConfidential: boolean;
}

/** Whether a person wrote `message` in the composer, as opposed to a card or a system event. */
export function isTypedMessage(message: MessageResponse): boolean {
  return message.kind === 'text' || message.kind === 'file';
}

export function isOwnMessage(message: MessageResponse, userId: string): boolean {
  return isTypedMessage(message) && message.authorId === userId;
}

export function buildQuote({ id, author, body, isConfidential }: MessageResponse): Quote {
  return { messageId: id, authorName: author?.displayName ?? null, text: body, isConfidential };
}

/** Returns what `reply` quotes, if anything. */
export function getReplyQuote(reply: MessageResponse): Quote | null {
  const { replyToId, quoteAuthor, quoteText, isConfidential } = reply;
  if (!replyToId) return null;
  return { messageId: replyToId, authorName: quoteAuthor?.displayName ?? null, text: quoteText, isConfidential };
}

/** The deletion period runs on server time, so a wrong device clock neither shortens nor extends it. */
export function canDeleteMessage(
  message: MessageResponse,
  thread: Thread,
  userId: string,
  deviceTimeMs: number,
): boolean {
  const ageMs = deviceTimeMs + thread.clockOffsetMs - Date.parse(message.createdAt);
  const hasReply = thread.latest.messages.some(
    ({ authorId, createdAt, deletedAt }) =>
      authorId !== null && authorId !== userId && !deletedAt && isAfter(createdAt, message.createdAt),
  );
  return isOwnMessage(message, userId) && ageMs <= DELETION_PERIOD_MS && !hasReply;
}

export function isReadByRecipient(message: MessageResponse, readState: ReadState): boolean {
  const readUntil = message.isConfidential ? readState.confidentialRecipientReadUntil : readState.recipientReadUntil;
  return !isAfter(message.createdAt, readUntil);
}

export function listUnreadMessages(thread: Thread, readState: ReadState, userId: string): MessageResponse[] {
  const { messages } = thread.latest;
  const lastReadIndex = messages.findLastIndex(({ createdAt }) => !isAfter(createdAt, readState.ownReadUntil));
  return messages
    .slice(lastReadIndex + 1)
    .filter((message) => message.authorId !== userId && !message.systemCode && !message.deletedAt);
}
