import { type InfiniteData, type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getData } from '@/net/http';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The query parameters of a generated list call, without those for paging. */
export type ListFilter<Data extends { query?: object }> = Omit<NonNullable<Data['query']>, 'cursor' | 'limit'>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null, signal: AbortSignal) => Promise<{ data: Page<Item> }>;
  /** Keeps the result off the device's storage, as for a search. */
  isTransient?: boolean;
  enabled?: boolean;
}

/** A query whose `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function usePagedQuery<Item>({ fetchPage, isTransient, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => getData(fetchPage(pageParam, signal)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    // `loadNextPage` reads `isRefetching` outside a render, where an untracked property would be stale.
    notifyOnChangeProps: 'all',
    meta: { isTransient },
  });
}

/** Waits for a running refresh, which `fetchNextPage` would cancel and so leave the earlier pages stale. */
export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  if (!query.hasNextPage) return;
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
