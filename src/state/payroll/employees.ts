import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type AbsenceCreate,
  type AbsenceResponse,
  archiveEmployee,
  cancelAbsence,
  createAbsence,
  createEmployee,
  type EmployeeCreate,
  type EmployeeResponse,
  getEmployee,
  listAbsences,
  listEmployees,
  updateEmployee,
} from '@/generated';
import { getData } from '@/net/http';

import { useCurrentCompany } from '../companies';
import { fetchAllPages } from '../fetchAllPages';
import { useIdempotencyHeaders } from '../useIdempotencyHeaders';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { type PayrollMutation, usePayrollKey, usePayrollMutation } from './cache';

export function useEmployees(filter: { query: string; archived: boolean }): PagedQuery<EmployeeResponse> {
  const path = { company_id: useCurrentCompany().id };
  return usePagedQuery({
    queryKey: usePayrollKey('employeeList', filter),
    fetchPage: (cursor, signal) => listEmployees({ path, query: { ...filter, cursor }, signal }),
    isTransient: filter.query !== '',
  });
}

/** Returns the current employees, followed by the archived ones if `includesArchived` is set. */
export function useAllEmployees({ includesArchived = false } = {}): UseQueryResult<EmployeeResponse[]> {
  const path = { company_id: useCurrentCompany().id };
  return useQuery({
    queryKey: usePayrollKey('allEmployees', { includesArchived }),
    queryFn: async ({ signal }) => {
      const fetchEmployees = (archived: boolean) =>
        fetchAllPages((page) => listEmployees({ path, query: { ...page, archived }, signal }));
      return (await Promise.all([fetchEmployees(false), includesArchived ? fetchEmployees(true) : []])).flat();
    },
  });
}

export function useEmployee(employeeId: string): UseQueryResult<EmployeeResponse> {
  return useQuery({
    queryKey: usePayrollKey('employees', employeeId),
    queryFn: ({ signal }) => getData(getEmployee({ path: { employee_id: employeeId }, signal })),
  });
}

/** Updates the employee with `employeeId`, or creates one without it. */
export function useSaveEmployee(employeeId: string | undefined): PayrollMutation<EmployeeCreate> {
  const company = useCurrentCompany();
  const getHeaders = useIdempotencyHeaders();
  return usePayrollMutation(
    (body: EmployeeCreate) =>
      employeeId
        ? updateEmployee({ path: { employee_id: employeeId }, body })
        : createEmployee({ path: { company_id: company.id }, body, headers: getHeaders(body) }),
    { isErrorHandled: true },
  );
}

export function useArchiveEmployee(): PayrollMutation<string> {
  return usePayrollMutation((employeeId: string) => archiveEmployee({ path: { employee_id: employeeId } }));
}

export function useRestoreEmployee(): PayrollMutation<string> {
  return usePayrollMutation((employeeId: string) =>
    updateEmployee({ path: { employee_id: employeeId }, body: { archived: false } }),
  );
}

export function useAbsences(employeeId: string): UseQueryResult<AbsenceResponse[]> {
  return useQuery({
    queryKey: usePayrollKey('absences', employeeId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => listAbsences({ path: { employee_id: employeeId }, query, signal })),
  });
}

export function useCreateAbsence(employeeId: string): PayrollMutation<AbsenceCreate> {
  const getHeaders = useIdempotencyHeaders();
  return usePayrollMutation(
    (body: AbsenceCreate) => createAbsence({ path: { employee_id: employeeId }, body, headers: getHeaders(body) }),
    { isErrorHandled: true },
  );
}

export function useCancelAbsence(): PayrollMutation<string> {
  return usePayrollMutation((absenceId: string) => cancelAbsence({ path: { absence_id: absenceId } }));
}
