import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { buildCompanyKey, useCurrentCompany } from '../companies';
import { useServerEvent } from '../useServerEvent';

/** For a preview or the initial values of a form, where an old result would mislead. */
export const UNCACHED_QUERY_OPTIONS = { staleTime: 0, gcTime: 0, meta: { isTransient: true } };

/** The prefix of every payroll query. Almost any change affects the calculations, so each refreshes them all. */
const buildPayrollKey = (companyId: string) => [...buildCompanyKey(companyId), 'payroll'] as const;

export function usePayrollKey(...parts: unknown[]): unknown[] {
  return [...buildPayrollKey(useCurrentCompany().id), ...parts];
}

export function useRefreshPayroll(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = usePayrollKey();
  return () => queryClient.invalidateQueries({ queryKey });
}

export type PayrollMutation<Variables, Data = unknown> = UseMutationResult<Data, Error, Variables>;

export function usePayrollMutation<Variables, Data>(
  mutationFn: (variables: Variables) => Promise<Data>,
  meta?: { isErrorHandled: boolean },
): PayrollMutation<Variables, Data> {
  const refreshPayroll = useRefreshPayroll();
  return useMutation({ mutationFn, meta, onSuccess: () => void refreshPayroll() });
}

export function usePayrollLiveUpdates(): void {
  const queryClient = useQueryClient();
  useServerEvent('payroll:update', ({ companyId }) =>
    queryClient.invalidateQueries({ queryKey: buildPayrollKey(companyId) }),
  );
}
