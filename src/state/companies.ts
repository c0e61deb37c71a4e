import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import {
  type CompanyCounts,
  type CompanyListItem,
  type CompanyResponse,
  countCompanies,
  getCompany,
  listCompanies,
  type ListCompaniesData,
} from '@/generated';
import { getData } from '@/net/http';

import { type ListFilter, type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';
import { useThrottledInvalidation } from './useThrottledInvalidation';

const REFRESH_INTERVAL_MS = 500;

export type CompanyFilter = ListFilter<ListCompaniesData>;

export const COMPANY_LIST_KEY = ['companyList'] as const;
/** The prefix of every query about one company. */
export const buildCompanyKey = (companyId: string) => ['companies', companyId] as const;

export const CompanyContext = createContext<CompanyResponse | null>(null);

/** Returns the company of a screen under `/companies/[companyId]`. */
export function useCurrentCompany(): CompanyResponse {
  const company = use(CompanyContext);
  if (!company) throw new Error('useCurrentCompany was called outside CompanyContext');
  return company;
}

export function useCompany(companyId: string): UseQueryResult<CompanyResponse> {
  return useQuery({
    queryKey: buildCompanyKey(companyId),
    queryFn: ({ signal }) => getData(getCompany({ path: { company_id: companyId }, signal })),
  });
}

export function useCompanies(filter: CompanyFilter = {}): PagedQuery<CompanyListItem> {
  return usePagedQuery({
    queryKey: [...COMPANY_LIST_KEY, filter],
    fetchPage: (cursor, signal) => listCompanies({ query: { ...filter, cursor }, signal }),
    isTransient: Boolean(filter.query),
  });
}

export function useCompanyCounts(): UseQueryResult<CompanyCounts> {
  return useQuery({
    queryKey: [...COMPANY_LIST_KEY, 'counts'],
    queryFn: ({ signal }) => getData(countCompanies({ signal })),
  });
}

export function useCompanyLiveUpdates(): void {
  const queryClient = useQueryClient();
  // Staff receive the messages of many companies.
  const invalidateQueries = useThrottledInvalidation(REFRESH_INTERVAL_MS);
  const refreshList = () => invalidateQueries(COMPANY_LIST_KEY);

  useServerEvent('message:new', refreshList);
  useServerEvent('message:update', refreshList);
  useServerEvent('company:update', ({ companyId }) => {
    refreshList();
    void queryClient.invalidateQueries({ queryKey: buildCompanyKey(companyId) });
  });
}
