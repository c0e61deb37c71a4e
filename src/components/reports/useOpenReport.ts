import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getReportPath } from '@/domain/paths';
import type { ReportResponse } from '@/generated';
import { reportCache } from '@/state/reports';

export function useOpenReport(report: ReportResponse): () => void {
  const queryClient = useQueryClient();
  return () => {
    reportCache.seedItem(queryClient, report);
    router.push(getReportPath(report));
  };
}
