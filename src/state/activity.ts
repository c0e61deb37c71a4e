import { type ActivityEntryResponse, listActivity, type ListActivityData } from '@/generated';

import { buildAgendaKey } from './agenda';
import { type ListFilter, type PagedQuery, usePagedQuery } from './usePagedQuery';

type ActivityFilter = ListFilter<ListActivityData>;

export function useActivity(companyId: string, filter: ActivityFilter): PagedQuery<ActivityEntryResponse> {
  return usePagedQuery({
    queryKey: [...buildAgendaKey(companyId), 'activity', filter],
    fetchPage: (cursor, signal) =>
      listActivity({ path: { company_id: companyId }, query: { ...filter, cursor }, signal }),
    isTransient: Boolean(filter.query),
  });
}
