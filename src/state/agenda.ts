import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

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

const REFRESH_DELAY_MS = 300;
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
  const queryClient = useQueryClient();
  const [changedCompanyIds] = useState(() => new Set<string>());
  // One action can update many messages, so a burst causes at most two requests for a company.
  const refreshAgendas = useMemo(() => {
    const invalidateChanged = () => {
      changedCompanyIds.forEach((id) => void queryClient.invalidateQueries({ queryKey: buildAgendaKey(id) }));
      changedCompanyIds.clear();
    };
    return debounce(invalidateChanged, REFRESH_DELAY_MS, { leading: true, maxWait: REFRESH_DELAY_MS });
  }, [changedCompanyIds, queryClient]);
  useEffect(() => () => refreshAgendas.cancel(), [refreshAgendas]);

  const refreshDeadlines = () => void queryClient.invalidateQueries({ queryKey: STAFF_DEADLINES_KEY });
  const handleMessage = ({ companyId, documentRequest, order, demand, report, kind }: MessageResponse) => {
    if (report) refreshDeadlines();
    if (documentRequest || order || demand || report || kind === 'file') {
      changedCompanyIds.add(companyId);
      refreshAgendas();
    }
  };
  useServerEvent('message:new', handleMessage);
  useServerEvent('message:update', handleMessage);
  useServerEvent('company:update', refreshDeadlines);
}
