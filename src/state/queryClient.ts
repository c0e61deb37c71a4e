import { type InfiniteData, MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import debounce from 'lodash.debounce';

import { isAccessError } from '@/domain/errors';
import type { UserStorage } from '@/storage/UserStorage';
import { showError } from '@/ui/feedback';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result off the device's storage, as for a search or a preview. */
      isTransient?: boolean;
      /** Selects the part of the data that is stored. By default that is the first pages of a list. */
      selectStoredData?: (data: unknown) => unknown;
    };
    mutationMeta: {
      /** The caller shows the error, as a form does. Otherwise a toast shows it. */
      isErrorHandled?: boolean;
    };
  }
}

const STALE_TIME_MS = 15_000;
const WRITE_DELAY_MS = 300;
const MAX_STORED_PAGE_COUNT = 2;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With the default network mode, an offline mutation such as an approval would pause and be sent later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorHandled) showError(error);
      },
    }),
  });
}

/** Loads the stored queries as stale data: they show at once and are fetched again on first use. */
export async function restoreQueries(queryClient: QueryClient, storage: UserStorage): Promise<void> {
  for (const { queryKey, data } of await storage.loadCache<StoredQuery>()) {
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
}

/** Stores each query in its own cache entry when it changes. Returns the function that stops. */
export function persistQueries(queryClient: QueryClient, storage: UserStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  const changedHashes = new Set<string>();

  const writeQuery = async (queryHash: string) => {
    const query = queryCache.get(queryHash);
    if (!query || isAccessError(query.state.error)) return storage.deleteCacheEntry(queryHash);
    if (query.state.data === undefined) return;
    const selectStoredData = query.meta?.selectStoredData ?? keepFirstPages;
    const storedQuery: StoredQuery = { queryKey: query.queryKey, data: selectStoredData(query.state.data) };
    return storage.writeCacheEntry(queryHash, storedQuery);
  };
  const writeChanges = debounce(
    () => {
      // A failed cache write costs only offline reading, so it is not reported.
      void Promise.allSettled([...changedHashes].map(writeQuery));
      changedHashes.clear();
    },
    WRITE_DELAY_MS,
    { maxWait: WRITE_DELAY_MS },
  );
  const unsubscribe = queryCache.subscribe((event) => {
    const isSettled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if ((isSettled || event.type === 'removed') && !event.query.meta?.isTransient) {
      changedHashes.add(event.query.queryHash);
      writeChanges();
    }
  });

  return () => {
    unsubscribe();
    writeChanges.flush();
  };
}

function keepFirstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_STORED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT) };
}
