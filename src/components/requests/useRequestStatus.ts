import { getToday } from '@/domain/dates';
import { isOutstanding } from '@/domain/documentRequests';
import { hasPermission } from '@/domain/permissions';
import type { DocumentRequestResponse, RequestState } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useQueuedAnswerIds } from '@/state/documentRequests';

export type RequestStatus = RequestState | 'queued' | 'overdue';

/** Returns the state of `request` as this user sees it, and whether they can answer it now. */
export function useRequestStatus(request: DocumentRequestResponse): { status: RequestStatus; canAnswer: boolean } {
  const company = useCurrentCompany();
  const isQueued = useQueuedAnswerIds(company.id).has(request.id);
  if (!isOutstanding(request)) return { status: request.state, canAnswer: false };
  if (isQueued) return { status: 'queued', canAnswer: false };
  const isOverdue = request.state === 'open' && request.dueDate < getToday(company.timeZone);
  return {
    status: isOverdue ? 'overdue' : request.state,
    canAnswer: company.state === 'active' && !hasPermission(company, 'team'),
  };
}
