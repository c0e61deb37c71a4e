import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type BotJobPreview,
  previewBotJob,
  reissueAbsenceDocuments,
  retryBotJob,
  submitBotJob,
  type SubmitBotJobData,
} from '@/generated';
import { getData } from '@/net/http';

import { useCurrentCompany } from '../companies';
import { useIdempotencyHeaders } from '../useIdempotencyHeaders';
import { type PayrollMutation, UNCACHED_QUERY_OPTIONS, usePayrollKey, usePayrollMutation } from './cache';

export type BotJobRequest = SubmitBotJobData['body'];

/** While `isPaused`, the last result stays: a submitted vacation would otherwise be reported as overlapping itself. */
export function useBotJobPreview(request: BotJobRequest | undefined, isPaused: boolean): UseQueryResult<BotJobPreview> {
  const path = { company_id: useCurrentCompany().id };
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: usePayrollKey('botJobPreview', request),
    queryFn: request ? ({ signal }) => getData(previewBotJob({ path, body: request, signal })) : skipToken,
    enabled: !isPaused,
  });
}

export function useSubmitBotJob(): PayrollMutation<BotJobRequest> {
  const path = { company_id: useCurrentCompany().id };
  const getHeaders = useIdempotencyHeaders();
  return usePayrollMutation((body: BotJobRequest) => submitBotJob({ path, body, headers: getHeaders(body) }), {
    isErrorHandled: true,
  });
}

export function useRetryBotJob(): PayrollMutation<string> {
  return usePayrollMutation((jobId: string) => retryBotJob({ path: { job_id: jobId } }));
}

export function useReissueDocuments(): PayrollMutation<string> {
  return usePayrollMutation((absenceId: string) => reissueAbsenceDocuments({ path: { absence_id: absenceId } }));
}
