import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalFile } from '@/domain/files';
import {
  type BankPaymentResponse,
  type BankStatementResponse,
  dismissPaymentFindings,
  getReconciliation,
  listBankPayments,
  listBankStatements,
  type PaymentDocumentRequests,
  type PaymentFinding,
  type ReconciliationResponse,
  requestPaymentDocuments,
  uploadBankStatement,
} from '@/generated';
import { getData } from '@/net/http';

import { useFileUpload } from './files';
import { buildPaymentsKey, invalidatePayments } from './orders';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export function useBankStatements(companyId: string): PagedQuery<BankStatementResponse> {
  return usePagedQuery({
    queryKey: [...buildPaymentsKey(companyId), 'statements'],
    fetchPage: (cursor, signal) => listBankStatements({ path: { company_id: companyId }, query: { cursor }, signal }),
  });
}

export function useReconciliation(companyId: string): UseQueryResult<ReconciliationResponse> {
  return useQuery({
    queryKey: [...buildPaymentsKey(companyId), 'reconciliation'],
    queryFn: ({ signal }) => getData(getReconciliation({ path: { company_id: companyId }, signal })),
  });
}

export function useBankPayments(companyId: string, finding: PaymentFinding): PagedQuery<BankPaymentResponse> {
  return usePagedQuery({
    queryKey: [...buildPaymentsKey(companyId), 'bankPayments', finding],
    fetchPage: (cursor, signal) =>
      listBankPayments({ path: { company_id: companyId }, query: { finding, cursor }, signal }),
  });
}

export function useUploadStatement(companyId: string): UseMutationResult<BankStatementResponse, Error, LocalFile> {
  const queryClient = useQueryClient();
  const { uploadFile } = useFileUpload((options) =>
    uploadBankStatement({ ...options, path: { company_id: companyId } }),
  );
  return useMutation({
    mutationFn: uploadFile,
    onSuccess: () => invalidatePayments(queryClient, companyId),
    meta: { isErrorHandled: true },
  });
}

export function useDismissFindings(companyId: string): UseMutationResult<unknown, Error, string[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (paymentIds: string[]) =>
      dismissPaymentFindings({ path: { company_id: companyId }, body: { paymentIds } }),
    onSuccess: () => invalidatePayments(queryClient, companyId),
  });
}

export function useRequestPaymentDocuments(
  companyId: string,
): UseMutationResult<unknown, Error, PaymentDocumentRequests> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PaymentDocumentRequests) => requestPaymentDocuments({ path: { company_id: companyId }, body }),
    onSuccess: () => invalidatePayments(queryClient, companyId),
    meta: { isErrorHandled: true },
  });
}
