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

/** Returns what the user added to the composer while `sentDraft` was being stored. */
export function removeSentContent(draft: Draft, sentDraft: Draft): Draft {
  return {
    ...EMPTY_DRAFT,
    body: draft.body.startsWith(sentDraft.body) ? draft.body.slice(sentDraft.body.length) : '',
    files: draft.files.filter((file) => !sentDraft.files.includes(file)),
    // The next message of a confidential exchange must not become public by accident.
    isConfidential: draft.isConfidential,
  };
}

/** Adds a text from another screen below what the user has already typed. With a topic, the message becomes a task. */
export function prefillDraft(draft: Draft, text: string, topic: string | undefined): Draft {
  const body = draft.body.includes(text) ? draft.body : [draft.body, text].filter(Boolean).join('\n');
  const taskTopic = TASK_TOPICS.find((candidate) => candidate === topic);
  if (!taskTopic) return { ...draft, body };
  return { ...draft, body, isTask: true, taskTopic, isConfidential: draft.isConfidential || taskTopic === 'payroll' };
}
