import type { DemandResponse, MessageResponse, NotificationResponse, ReportResponse } from '@/generated';

import { COMPANY_ID } from './accounts';
import { buildMedia } from './documents';
import { buildMessage } from './messages';

export function buildReport(overrides: Partial<ReportResponse> = {}): ReportResponse {
  return {
    id: 'report-1',
    companyId: COMPANY_ID,
    title: 'VAT return',
    period: '2026-Q4',
    authority: 'tax',
    form: 'vat_return',
    filedAt: '2027-01-08',
    mediaId: 'media-1',
    media: buildMedia(),
    createdAt: '2027-01-08T09:00:00Z',
    retractedAt: null,
    ...overrides,
  };
}

export function buildDemand(overrides: Partial<DemandResponse> = {}): DemandResponse {
  return {
    id: 'demand-1',
    companyId: COMPANY_ID,
    authority: 'Tax office',
    summary: 'Explain the rent expenses',
    receivedAt: '2027-01-08',
    responseDueDate: '2027-01-15',
    state: 'received',
    needsDocuments: false,
    mediaId: null,
    media: null,
    createdAt: '2027-01-08T09:00:00Z',
    ...overrides,
  };
}

export function buildNotification(
  message: MessageResponse,
  overrides: Partial<NotificationResponse> = {},
): NotificationResponse {
  const { id, companyId, createdAt } = message;
  const company = { id: companyId, name: 'Zerno Coffee' };
  return { id, kind: 'message', company, message, isRead: false, isMuted: false, createdAt, ...overrides };
}

export function buildDemandNotification(): NotificationResponse {
  const demand = buildDemand();
  return buildNotification(buildMessage(1, 'tax', { kind: 'system', body: 'Tax office', demand }), { kind: 'demand' });
}
