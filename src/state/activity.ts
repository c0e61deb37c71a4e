import { type ActivityEntryResponse, listActivity, type ListActivityData } from '@/generated';

import { buildAgendaKey } from './agenda';
import { useCompanyList } from './useCompanyList';
import { type ListFilter, type PagedQuery } from './usePagedQuery';

type ActivityFilter = ListFilter<ListActivityData>;

export function useActivity(companyId: string, filter: ActivityFilter): PagedQuery<ActivityEntryResponse> {
  return useCompanyList(listActivity, { companyId, keyPrefix: [...buildAgendaKey(companyId), 'activity'], filter });
}
