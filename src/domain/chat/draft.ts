import type { DocType, TaskTopic } from '@/generated';

import type { CalendarDate } from '../dates';
import type { LocalFile } from '../files';
import type { Quote } from './messages';
import type { OutgoingMessage } from './outbox';

export const TASK_TOPICS: TaskTopic[] = ['documents', 'payroll', 'tax'];

/** The content of the composer. */
export interface Draft {
  body: string;
  quote: Quote | null;
  isConfidential: boolean;
  isTask: boolean;
  taskDue: CalendarDate | null;
  taskTopic: TaskTopic | null;
  files: LocalFile[];
  docType: DocType | null;
  mergePhotos: boolean;
}

export const EMPTY_DRAFT: Draft = {
  body: '',
  quote: null,
  isConfidential: false,
  isTask: false,
  taskDue: null,
  taskTopic: null,
  files: [],
  docType: null,
  mergePhotos: false,
};

export function hasContent(draft: Draft): boolean {
  return draft.body.trim() !== '' || draft.files.length > 0;
}

export function isConfidentialDraft(draft: Draft): boolean {
  return draft.isConfidential || draft.quote?.isConfidential === true;
}

export function buildOutgoingMessage(companyId: string, draft: Draft): OutgoingMessage {
  return {
    ...draft,
    companyId,
    body: draft.body.trim(),
    replyToId: draft.quote?.messageId,
    isConfidential: isConfidentialDraft(draft),
    taskDue: draft.isTask ? draft.taskDue : null,
    taskTopic: draft.isTask ? draft.taskTopic : null,
  };
}
