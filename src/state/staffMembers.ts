import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { createStaff, deactivateStaff, listStaff, type StaffCreate, type StaffResponse } from '@/generated';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export const STAFF_MEMBERS_KEY = ['staffMembers'] as const;

export function useStaffMembers(searchQuery: string): PagedQuery<StaffResponse> {
  return usePagedQuery({
    queryKey: [...STAFF_MEMBERS_KEY, searchQuery],
    fetchPage: (cursor, signal) => listStaff({ query: { query: searchQuery || undefined, cursor }, signal }),
    isTransient: searchQuery !== '',
  });
}

export function useCreateStaff(): UseMutationResult<unknown, Error, StaffCreate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: StaffCreate) => createStaff({ body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STAFF_MEMBERS_KEY }),
    meta: { isErrorHandled: true },
  });
}

export function useDeactivateStaff(userId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deactivateStaff({ path: { user_id: userId } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: STAFF_MEMBERS_KEY }),
  });
}
