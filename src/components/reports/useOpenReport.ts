import { router } from 'expo-router';

import { getReportPath } from '@/domain/reports';
import type { ReportResponse } from '@/generated';
import { usePrimeReport } from '@/state/reports';

export function useOpenReport(report: ReportResponse): () => void {
  const primeReport = usePrimeReport();
  return () => {
    primeReport(report);
    router.push(getReportPath(report));
  };
}
