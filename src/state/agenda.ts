import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type AgendaResponse,
  type DeadlineResponse,
  getAgenda,
  getTaxCalendar,
  listStaffDeadlines,
  type MessageResponse,
  type TaxCalendarResponse,
} from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';
import { useThrottledInvalidation } from './useThrottledInvalidation';

const REFRESH_INTERVAL_MS = 300;
const STAFF_DEADLINES_KEY = ['staffDeadlines'] as const;

/** Also the prefix of the company's tax calendar, requests and activity log, which the same events change. */
export const buildAgendaKey = (companyId: string) => [...buildCompanyKey(companyId), 'agenda'] as const;

export function useAgenda(companyId: string): UseQueryResult<AgendaResponse> {
  return useQuery({
    queryKey: buildAgendaKey(companyId),
    queryFn: ({ signal }) => getData(getAgenda({ path: { company_id: companyId }, signal })),
  });
}

export function useTaxCalendar(companyId: string): UseQueryResult<TaxCalendarResponse> {
  return useQuery({
    queryKey: [...buildAgendaKey(companyId), 'taxCalendar'],
    queryFn: ({ signal }) => getData(getTaxCalendar({ path: { company_id: companyId }, signal })),
  });
}

export function useStaffDeadlines(query: string): PagedQuery<DeadlineResponse> {
  return usePagedQuery({
    queryKey: [...STAFF_DEADLINES_KEY, query],
    fetchPage: (cursor, signal) => listStaffDeadlines({ query: { query: query || undefined, cursor }, signal }),
    isTransient: query !== '',
  });
}

export function useAgendaLiveUpdates(): void {
  // One action can update many messages.
  const invalidateQueries = useThrottledInvalidation(REFRESH_INTERVAL_MS);
  const refreshDeadlines = () => invalidateQueries(STAFF_DEADLINES_KEY);
  const handleMessage = ({ companyId, documentRequest, order, demand, report, kind }: MessageResponse) => {
    if (report) refreshDeadlines();
    if (documentRequest || order || demand || report || kind === 'file') invalidateQueries(buildAgendaKey(companyId));
  };
  useServerEvent('message:new', handleMessage);
  useServerEvent('message:update', handleMessage);
  useServerEvent('company:update', refreshDeadlines);
}
