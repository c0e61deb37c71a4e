import type { DocType, ErrorResponse, SendMessageRequest } from '@/generated';

import { AppError } from '../errors';
import type { LocalFile, OutboxFile } from '../files';
import type { Quote } from './messages';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const TRANSIENT_ERROR_CODES = ['no_connection', 'server_unavailable', 'server_error', 'session_invalid'];

/** A message as its author hands it to the outbox. */
export interface OutgoingMessage extends Omit<SendMessageRequest, 'clientTempId' | 'attachments'> {
  files?: LocalFile[];
  docType?: DocType | null;
  /** Shown until the server returns its own quote for `replyToId`. */
  quote?: Quote | null;
}

export interface QueuedFile extends OutboxFile {
  /** Set once the file is uploaded, so that a retry does not upload it again. */
  mediaId: string | null;
}

export interface SendError extends Pick<ErrorResponse, 'code' | 'values'> {
  /** The index of the file that was refused, or null if the message itself was. */
  fileIndex: number | null;
}

/** An unsent message. It holds no file bytes. */
export interface OutboxEntry {
  sequenceNumber: number;
  queuedAt: string;
  request: Omit<SendMessageRequest, 'attachments'>;
  files: QueuedFile[];
  docType: DocType | null;
  quote: Quote | null;
  /** Why the message was refused. It then waits for the user's Retry or Delete. */
  error: SendError | null;
}

/** Whether the same request may succeed later. After `session_invalid` it does once the user signs in again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof AppError && (TRANSIENT_ERROR_CODES.includes(error.code) || error.status === 429);
}

/** Exponential backoff. `random` in [0, 1) spreads the retries of many devices after an outage. */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + random)) / 2;
}
