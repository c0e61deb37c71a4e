import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getReportPath } from '@/domain/paths';
import type { ReportResponse } from '@/generated';
import { cacheReport } from '@/state/reports';

export function useOpenReport(report: ReportResponse): () => void {
  const queryClient = useQueryClient();
  return () => {
    cacheReport(queryClient, report);
    router.push(getReportPath(report));
  };
}
