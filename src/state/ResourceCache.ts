import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';

import type { CompanyResource } from '@/domain/paths';

import { buildCompanyKey } from './companies';

/** The cached lists and items of a resource whose events carry the whole item. */
export class ResourceCache<Item extends CompanyResource> {
  constructor(private readonly keyNames: { list: string; item: string }) {}

  buildListKey(companyId: string): QueryKey {
    return [...buildCompanyKey(companyId), this.keyNames.list];
  }

  buildItemKey(companyId: string, itemId: string): QueryKey {
    return [...buildCompanyKey(companyId), this.keyNames.item, itemId];
  }

  /** Caches `item` as stale data, so that its screen opens at once and offline. */
  seedItem(queryClient: QueryClient, item: Item): void {
    queryClient.setQueryData(this.buildItemKey(item.companyId, item.id), item, { updatedAt: 0 });
  }
}

/** Returns the function that applies a new or changed item to `cache`. */
export function useApplyChange<Item extends CompanyResource>(cache: ResourceCache<Item>): (item: Item) => void {
  const queryClient = useQueryClient();
  return (item) => {
    // Only an item that was opened is kept, because a manager receives the events of every company.
    queryClient.setQueryData(cache.buildItemKey(item.companyId, item.id), (cached) => cached && item);
    void queryClient.invalidateQueries({ queryKey: cache.buildListKey(item.companyId) });
  };
}
