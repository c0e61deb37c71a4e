import type { OutboxEntry } from '@/domain/chat/outbox';
import type { MessageResponse } from '@/generated';

/** The callbacks of a row. The object is stable, so that it never makes a row render. */
export interface MessageActions {
  openMessageMenu: (message: MessageResponse) => void;
  openEntryMenu: (entry: OutboxEntry) => void;
  confirmEntryDeletion: (entry: OutboxEntry) => void;
  jumpToMessage: (messageId: string) => void;
  /** Absent while the chat is read-only. */
  replyToMessage: ((message: MessageResponse) => void) | undefined;
}
