import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createMembership,
  deleteMembership,
  fillVacantRoles,
  listMemberships,
  type MembershipCreate,
  type MembershipResponse,
  type Role,
  updateMembership,
} from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';
import { STAFF_MEMBERS_KEY } from './staffMembers';

// The server's limit per company, so one page holds every membership.
const MAX_MEMBERSHIP_COUNT = 100;

const buildMembershipsKey = (companyId: string) => [...buildCompanyKey(companyId), 'memberships'] as const;

export function useMemberships(companyId: string): UseQueryResult<MembershipResponse[]> {
  return useQuery({
    queryKey: buildMembershipsKey(companyId),
    queryFn: async ({ signal }) => {
      const query = { limit: MAX_MEMBERSHIP_COUNT };
      return (await getData(listMemberships({ path: { company_id: companyId }, query, signal }))).items;
    },
  });
}

export function useCreateMembership(companyId: string): UseMutationResult<unknown, Error, MembershipCreate> {
  return useMutation({
    mutationFn: (body: MembershipCreate) => createMembership({ path: { company_id: companyId }, body }),
    onSuccess: useRefreshMemberships(companyId),
    meta: { isErrorHandled: true },
  });
}

export function useChangeRole({ id, companyId }: MembershipResponse): UseMutationResult<unknown, Error, Role> {
  return useMutation({
    mutationFn: (role: Role) => updateMembership({ path: { membership_id: id }, body: { role } }),
    onSuccess: useRefreshMemberships(companyId),
  });
}

export function useDeleteMembership({ id, companyId }: MembershipResponse): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => deleteMembership({ path: { membership_id: id } }),
    onSuccess: useRefreshMemberships(companyId),
  });
}

export function useFillVacantRoles(companyId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => fillVacantRoles({ path: { company_id: companyId } }),
    onSuccess: useRefreshMemberships(companyId),
  });
}

function useRefreshMemberships(companyId: string): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const queryKeys = [buildMembershipsKey(companyId), STAFF_MEMBERS_KEY];
  return () => Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
