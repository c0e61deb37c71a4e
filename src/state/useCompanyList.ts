import type { QueryKey } from '@tanstack/react-query';

import { type Page, type PagedQuery, usePagedQuery } from './usePagedQuery';

/** A generated call to a list route under `/companies/:id`. */
type CompanyListCall<Item, Filter> = (options: {
  path: { company_id: string };
  query: Filter & { cursor: string | null };
  signal: AbortSignal;
  throwOnError: true;
}) => Promise<{ data: Page<Item> }>;

/** Pages through a list of one company. The results of a text search are not stored on the device. */
export function useCompanyList<Item, Filter extends object>(
  listItems: CompanyListCall<Item, Filter>,
  { companyId, keyPrefix, filter }: { companyId: string; keyPrefix: QueryKey; filter: Filter },
): PagedQuery<Item> {
  return usePagedQuery({
    queryKey: [...keyPrefix, filter],
    fetchPage: (cursor, signal) =>
      listItems({ path: { company_id: companyId }, query: { ...filter, cursor }, signal, throwOnError: true }),
    isTransient: 'query' in filter && Boolean(filter.query),
  });
}
