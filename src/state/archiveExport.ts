import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Period } from '@/domain/periods';
import { type CompanyResponse, type ExportSummary, getExportSummary } from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import type { SharedDownload } from './sharing';

export function useExportSummary(companyId: string, period: Period): UseQueryResult<ExportSummary> {
  return useQuery({
    queryKey: [...buildCompanyKey(companyId), 'exportSummary', period],
    queryFn: ({ signal }) => getData(getExportSummary({ path: { company_id: companyId }, query: period, signal })),
    enabled: period.dateFrom <= period.dateTo,
    staleTime: 0,
    meta: { isTransient: true },
  });
}

export function buildExportDownload({ id, inn }: CompanyResponse, { dateFrom, dateTo }: Period): SharedDownload {
  return {
    path: `/companies/${id}/export?dateFrom=${dateFrom}&dateTo=${dateTo}`,
    fileName: `ajour_${inn}_${dateFrom}_${dateTo}.zip`,
    mime: 'application/zip',
  };
}
