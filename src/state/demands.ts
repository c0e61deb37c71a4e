import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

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

import { buildCompanyKey } from './companies';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

const buildListKey = (companyId: string) => [...buildCompanyKey(companyId), 'demands'] as const;
const buildDemandKey = (companyId: string, demandId: string) =>
  [...buildCompanyKey(companyId), 'demand', demandId] as const;

export function useDemands(companyId: string): PagedQuery<DemandResponse> {
  return usePagedQuery({
    queryKey: [...buildListKey(companyId), 'all'],
    fetchPage: (cursor, signal) => listDemands({ path: { company_id: companyId }, query: { cursor }, signal }),
  });
}

/** Counts the open demands, up to one page of them. Without the confidential permission the count is 0. */
export function useOpenDemandCount(company: CompanyResponse): number {
  const query = useQuery({
    queryKey: [...buildListKey(company.id), 'openCount'],
    queryFn: async ({ signal }) =>
      (await getData(listDemands({ path: { company_id: company.id }, query: { isOpen: true }, signal }))).items.length,
    enabled: hasPermission(company, 'confidential'),
  });
  return query.data ?? 0;
}

export function useDemand(companyId: string, demandId: string): UseQueryResult<DemandResponse> {
  return useQuery({
    queryKey: buildDemandKey(companyId, demandId),
    queryFn: ({ signal }) => getData(getDemand({ path: { demand_id: demandId }, signal })),
  });
}

/** Caches `demand` as stale data, so that its screen opens at once and offline. */
export function cacheDemand(queryClient: QueryClient, demand: DemandResponse): void {
  queryClient.setQueryData(buildDemandKey(demand.companyId, demand.id), demand, { updatedAt: 0 });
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
    onSuccess: useStoreDemand(),
    meta: { isErrorHandled: true },
  });
}

export function useUpdateDemand(demandId: string): UseMutationResult<DemandResponse, Error, DemandUpdate> {
  return useMutation({
    mutationFn: (body: DemandUpdate) => getData(updateDemand({ path: { demand_id: demandId }, body })),
    onSuccess: useStoreDemand(),
  });
}

export function useDemandLiveUpdates(): void {
  const storeDemand = useStoreDemand();
  useServerEvent('demand:new', storeDemand);
  useServerEvent('demand:update', storeDemand);
}

function useStoreDemand(): (demand: DemandResponse) => void {
  const queryClient = useQueryClient();
  return (demand) => {
    queryClient.setQueryData(buildDemandKey(demand.companyId, demand.id), (cached) => cached && demand);
    void queryClient.invalidateQueries({ queryKey: buildListKey(demand.companyId) });
  };
}
