import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createReport,
  getReport,
  listReports,
  type ListReportsData,
  type ReportCreate,
  type ReportResponse,
  retractReport,
} from '@/generated';
import { getData } from '@/net/http';

import { ResourceCache, useApplyChange } from './ResourceCache';
import { useCompanyList } from './useCompanyList';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type ListFilter, type PagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

type ReportFilter = ListFilter<ListReportsData>;

export const reportCache = new ResourceCache<ReportResponse>({ list: 'reports', item: 'report' });

export function useReports(companyId: string, filter: ReportFilter): PagedQuery<ReportResponse> {
  return useCompanyList(listReports, { companyId, keyPrefix: reportCache.buildListKey(companyId), filter });
}

export function useReport(companyId: string, reportId: string): UseQueryResult<ReportResponse> {
  return useQuery({
    queryKey: reportCache.buildItemKey(companyId, reportId),
    queryFn: ({ signal }) => getData(getReport({ path: { report_id: reportId }, signal })),
  });
}

export function useCreateReport(companyId: string): UseMutationResult<ReportResponse, Error, ReportCreate> {
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body: ReportCreate) =>
      getData(createReport({ path: { company_id: companyId }, body, headers: getHeaders(body) })),
    onSuccess: useApplyChange(reportCache),
    meta: { isErrorHandled: true },
  });
}

export function useRetractReport(reportId: string): UseMutationResult<ReportResponse, Error, void> {
  return useMutation({
    mutationFn: () => getData(retractReport({ path: { report_id: reportId } })),
    onSuccess: useApplyChange(reportCache),
  });
}

export function useReportLiveUpdates(): void {
  const applyChange = useApplyChange(reportCache);
  useServerEvent('report:new', applyChange);
  useServerEvent('report:update', applyChange);
}
