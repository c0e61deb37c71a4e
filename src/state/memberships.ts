import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMemberships, type MembershipResponse } from '@/generated';
import { getData } from '@/net/http';

import { buildCompanyKey } from './companies';

// The server's limit per company, so one page holds every membership.
const MAX_MEMBERSHIP_COUNT = 100;

export function useMemberships(companyId: string): UseQueryResult<MembershipResponse[]> {
  return useQuery({
    queryKey: [...buildCompanyKey(companyId), 'memberships'],
    queryFn: async ({ signal }) => {
      const query = { limit: MAX_MEMBERSHIP_COUNT };
      return (await getData(listMemberships({ path: { company_id: companyId }, query, signal }))).items;
    },
  });
}
