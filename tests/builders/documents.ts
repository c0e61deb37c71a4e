import type { LocalFile } from '@/domain/files';
import type { AttachmentDetails, AttachmentResponse, MediaResponse } from '@/generated';

import { buildUser, COMPANY_ID } from './accounts';

export function buildLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  const { name = 'receipt.jpg' } = overrides;
  const mime = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  return { uri: `file:///picker/${name}`, name, mime, sizeBytes: 120_000, ...overrides };
}

export function buildMedia(overrides: Partial<MediaResponse> = {}): MediaResponse {
  return {
    mediaId: 'media-1',
    fileName: 'Invoice 418.pdf',
    mime: 'application/pdf',
    sizeBytes: 48_000,
    pageCount: 2,
    hasThumbnail: true,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<AttachmentResponse> = {}): AttachmentResponse {
  return {
    ...buildMedia(),
    id: 'attachment-1',
    companyId: COMPANY_ID,
    messageId: 'message-1',
    docType: null,
    documentDate: '2027-01-08',
    counterparty: null,
    amountKopecks: null,
    reviewState: 'received',
    returnReason: null,
    isReplaced: false,
    isConfidential: false,
    duplicateOfId: null,
    createdAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

export function buildAttachmentDetails(overrides: Partial<AttachmentDetails> = {}): AttachmentDetails {
  return {
    ...buildAttachment(),
    company: { id: COMPANY_ID, name: 'Zerno Coffee' },
    sender: buildUser('owner'),
    messageBody: '',
    ...overrides,
  };
}
