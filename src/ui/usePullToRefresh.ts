import { useState } from 'react';

/** Returns list props whose spinner shows only after a pull, never for a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): { refreshing: boolean; onRefresh?: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return { refreshing };
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
