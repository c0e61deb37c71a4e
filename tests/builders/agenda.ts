import { isOutstanding } from '@/domain/documentRequests';
import type { AgendaResponse, DeadlineResponse, DocumentRequestDetails } from '@/generated';

import { COMPANY_ID } from './accounts';

export function buildRequest(overrides: Partial<DocumentRequestDetails> = {}): DocumentRequestDetails {
  return {
    id: 'request-1',
    companyId: COMPANY_ID,
    title: 'Act from CleanPro',
    comment: null,
    docType: 'act',
    month: '2026-12-01',
    dueDate: '2099-01-12',
    counterparty: null,
    amountKopecks: null,
    paidOn: null,
    demandId: null,
    isConfidential: false,
    state: 'open',
    returnReason: null,
    createdAt: '2027-01-08T09:00:00Z',
    attachments: [],
    ...overrides,
  };
}

/** Builds an agenda whose month has nine requests, of which `requests` are unfinished. */
export function buildAgenda(
  requests: DocumentRequestDetails[] = [],
  overrides: Partial<AgendaResponse> = {},
): AgendaResponse {
  const documentCount = requests.filter(isOutstanding).length;
  const month = { month: '2026-12-01', sentCount: 9 - documentCount, totalCount: 9, requests };
  return {
    documentCount,
    orderCount: 0,
    months: requests.length > 0 ? [month] : [],
    returnedDocuments: [],
    orders: [],
    demands: [],
    deadlines: [],
    ...overrides,
  };
}

export function buildDeadline(overrides: Partial<DeadlineResponse> = {}): DeadlineResponse {
  return {
    id: 'deadline-1',
    company: { id: COMPANY_ID, name: 'Zerno Coffee' },
    form: 'vat_return',
    payment: null,
    period: '2026-Q4',
    dueDate: '2027-01-25',
    state: 'planned',
    isConditional: false,
    isProvisional: false,
    reportMedia: null,
    ...overrides,
  };
}
