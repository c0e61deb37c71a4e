import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getDemandPath } from '@/domain/paths';
import type { DemandResponse } from '@/generated';
import { demandCache } from '@/state/demands';

export function useOpenDemand(demand: DemandResponse): () => void {
  const queryClient = useQueryClient();
  return () => {
    demandCache.seedItem(queryClient, demand);
    router.push(getDemandPath(demand));
  };
}
