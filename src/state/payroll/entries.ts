import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LocalFile } from '@/domain/files';
import type { Month } from '@/domain/payroll';
import {
  correctPayrollEntry,
  createPayrollEntry,
  deletePayrollEntry,
  fillFromSalary,
  getPayrollEntry,
  importPayrollEntries,
  listMissingSalaryMonths,
  listPayrollEntries,
  type PayrollEntryRequest,
  type PayrollEntryResponse,
  type PayrollImportResponse,
  type SalaryFillResponse,
} from '@/generated';
import { getData } from '@/net/http';

import { fetchAllPages } from '../fetchAllPages';
import { useFileUpload } from '../files';
import { useIdempotencyHeaders } from '../useIdempotencyHeaders';
import { type PayrollMutation, UNCACHED_QUERY_OPTIONS, usePayrollKey, usePayrollMutation } from './cache';

export interface YearIncome {
  entries: PayrollEntryResponse[];
  missingMonths: Month[];
}

export function useYearIncome(employeeId: string, year: number): UseQueryResult<YearIncome> {
  const path = { employee_id: employeeId };
  return useQuery({
    queryKey: usePayrollKey('income', employeeId, year),
    queryFn: async ({ signal }) => {
      const [entries, { months }] = await Promise.all([
        fetchAllPages((page) => listPayrollEntries({ path, query: { ...page, year }, signal })),
        getData(listMissingSalaryMonths({ path, query: { year }, signal })),
      ]);
      return { entries, missingMonths: months };
    },
  });
}

export function usePayrollEntry(entryId: string): UseQueryResult<PayrollEntryResponse> {
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['payrollEntries', entryId],
    queryFn: ({ signal }) => getData(getPayrollEntry({ path: { entry_id: entryId }, signal })),
  });
}

/** Corrects the entry with `entryId`, or adds one without it. */
export function useSaveEntry(employeeId: string, entryId: string | undefined): PayrollMutation<PayrollEntryRequest> {
  const getHeaders = useIdempotencyHeaders();
  return usePayrollMutation(
    (body: PayrollEntryRequest) =>
      entryId
        ? correctPayrollEntry({ path: { entry_id: entryId }, body })
        : createPayrollEntry({ path: { employee_id: employeeId }, body, headers: getHeaders(body) }),
    { isErrorHandled: true },
  );
}

export function useDeleteEntry(): PayrollMutation<string> {
  return usePayrollMutation((entryId: string) => deletePayrollEntry({ path: { entry_id: entryId } }));
}

export function useSalaryFillPreview(employeeId: string, months: Month[]): UseQueryResult<SalaryFillResponse> {
  const path = { employee_id: employeeId };
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: usePayrollKey('salaryFill', employeeId, months),
    queryFn: ({ signal }) => getData(fillFromSalary({ path, query: { isPreview: true }, body: { months }, signal })),
  });
}

export function useFillFromSalary(employeeId: string): PayrollMutation<Month[]> {
  return usePayrollMutation((months: Month[]) =>
    fillFromSalary({ path: { employee_id: employeeId }, body: { months } }),
  );
}

export function useImportEntries(
  employeeId: string,
  query: { isPreview: boolean },
): PayrollMutation<LocalFile, PayrollImportResponse> {
  const path = { employee_id: employeeId };
  const { uploadFile } = useFileUpload((options) => importPayrollEntries({ ...options, path, query }));
  return usePayrollMutation(uploadFile, { isErrorHandled: query.isPreview });
}
