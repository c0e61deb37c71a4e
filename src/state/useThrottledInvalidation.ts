import { hashKey, type QueryKey, useQueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { isAppVisible } from './appVisibility';

/** Returns a stable function that invalidates a query key: at once, and during a burst once per `intervalMs`. */
export function useThrottledInvalidation(intervalMs: number): (queryKey: QueryKey) => void {
  const queryClient = useQueryClient();
  const [pendingKeys] = useState(() => new Map<string, QueryKey>());

  const scheduleInvalidation = useMemo(() => {
    const invalidatePendingKeys = () => {
      pendingKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
      pendingKeys.clear();
    };
    return debounce(invalidatePendingKeys, intervalMs, { leading: true, maxWait: intervalMs });
  }, [intervalMs, pendingKeys, queryClient]);
  useEffect(() => () => scheduleInvalidation.cancel(), [scheduleInvalidation]);

  return useCallback(
    (queryKey) => {
      pendingKeys.set(hashKey(queryKey), queryKey);
      scheduleInvalidation();
      // Android suspends timers in the background.
      if (!isAppVisible()) scheduleInvalidation.flush();
    },
    [pendingKeys, scheduleInvalidation],
  );
}
