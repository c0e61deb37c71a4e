import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/dates';
import { hasPermission } from '@/domain/permissions';
import {
  type CompanyResponse,
  createDemand,
  type DemandCreate,
  type DemandResponse,
  type DemandTerm,
  type DemandUpdate,
  getDemand,
  listDemands,
  listDemandTerms,
  updateDemand,
} from '@/generated';
import { getData } from '@/net/http';

import { ResourceCache, useApplyChange } from './ResourceCache';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

export const demandCache = new ResourceCache<DemandResponse>({ list: 'demands', item: 'demand' });

export function useDemands(companyId: string): PagedQuery<DemandResponse> {
  return usePagedQuery({
    queryKey: [...demandCache.buildListKey(companyId), 'all'],
    fetchPage: (cursor, signal) => listDemands({ path: { company_id: companyId }, query: { cursor }, signal }),
  });
}

/** Counts the open demands, up to one page of them. Without the confidential permission the count is 0. */
export function useOpenDemandCount(company: CompanyResponse): number {
  const query = useQuery({
    queryKey: [...demandCache.buildListKey(company.id), 'openCount'],
    queryFn: async ({ signal }) =>
      (await getData(listDemands({ path: { company_id: company.id }, query: { isOpen: true }, signal }))).items.length,
    enabled: hasPermission(company, 'confidential'),
  });
  return query.data ?? 0;
}

export function useDemand(companyId: string, demandId: string): UseQueryResult<DemandResponse> {
  return useQuery({
    queryKey: demandCache.buildItemKey(companyId, demandId),
    queryFn: ({ signal }) => getData(getDemand({ path: { demand_id: demandId }, signal })),
  });
}

export function useDemandTerms(receivedAt: CalendarDate): DemandTerm[] {
  const query = useQuery({
    queryKey: ['demandTerms', receivedAt],
    queryFn: ({ signal }) => getData(listDemandTerms({ query: { receivedAt }, signal })),
    meta: { isTransient: true },
  });
  return query.data?.items ?? [];
}

export function useCreateDemand(companyId: string): UseMutationResult<DemandResponse, Error, DemandCreate> {
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body: DemandCreate) =>
      getData(createDemand({ path: { company_id: companyId }, body, headers: getHeaders(body) })),
    onSuccess: useApplyChange(demandCache),
    meta: { isErrorHandled: true },
  });
}

export function useUpdateDemand(demandId: string): UseMutationResult<DemandResponse, Error, DemandUpdate> {
  return useMutation({
    mutationFn: (body: DemandUpdate) => getData(updateDemand({ path: { demand_id: demandId }, body })),
    onSuccess: useApplyChange(demandCache),
  });
}

export function useDemandLiveUpdates(): void {
  const applyChange = useApplyChange(demandCache);
  useServerEvent('demand:new', applyChange);
  useServerEvent('demand:update', applyChange);
}
