import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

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

import { buildCompanyKey } from './companies';
import { useIdempotencyHeaders } from './useIdempotencyHeaders';
import { type ListFilter, type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

type ReportFilter = ListFilter<ListReportsData>;

const buildListKey = (companyId: string) => [...buildCompanyKey(companyId), 'reports'] as const;
const buildReportKey = (companyId: string, reportId: string) =>
  [...buildCompanyKey(companyId), 'report', reportId] as const;

export function useReports(companyId: string, filter: ReportFilter): PagedQuery<ReportResponse> {
  return usePagedQuery({
    queryKey: [...buildListKey(companyId), filter],
    fetchPage: (cursor, signal) =>
      listReports({ path: { company_id: companyId }, query: { ...filter, cursor }, signal }),
    isTransient: Boolean(filter.query),
  });
}

export function useReport(companyId: string, reportId: string): UseQueryResult<ReportResponse> {
  return useQuery({
    queryKey: buildReportKey(companyId, reportId),
    queryFn: ({ signal }) => getData(getReport({ path: { report_id: reportId }, signal })),
  });
}

/** Caches `report` as stale data, so that its screen opens at once and offline. */
export function cacheReport(queryClient: QueryClient, report: ReportResponse): void {
  queryClient.setQueryData(buildReportKey(report.companyId, report.id), report, { updatedAt: 0 });
}

export function useCreateReport(companyId: string): UseMutationResult<ReportResponse, Error, ReportCreate> {
  const getHeaders = useIdempotencyHeaders();
  return useMutation({
    mutationFn: (body: ReportCreate) =>
      getData(createReport({ path: { company_id: companyId }, body, headers: getHeaders(body) })),
    onSuccess: useStoreReport(),
    meta: { isErrorHandled: true },
  });
}

export function useRetractReport(reportId: string): UseMutationResult<ReportResponse, Error, void> {
  return useMutation({
    mutationFn: () => getData(retractReport({ path: { report_id: reportId } })),
    onSuccess: useStoreReport(),
  });
}

export function useReportLiveUpdates(): void {
  const storeReport = useStoreReport();
  useServerEvent('report:new', storeReport);
  useServerEvent('report:update', storeReport);
}

function useStoreReport(): (report: ReportResponse) => void {
  const queryClient = useQueryClient();
  return (report) => {
    // Only a report that was opened is kept, because a manager receives the events of every company.
    queryClient.setQueryData(buildReportKey(report.companyId, report.id), (cached) => cached && report);
    void queryClient.invalidateQueries({ queryKey: buildListKey(report.companyId) });
  };
}
