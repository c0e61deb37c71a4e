import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getDemandPath } from '@/domain/paths';
import type { DemandResponse } from '@/generated';
import { cacheDemand } from '@/state/demands';

export function useOpenDemand(demand: DemandResponse): () => void {
  const queryClient = useQueryClient();
  return () => {
    cacheDemand(queryClient, demand);
    router.push(getDemandPath(demand));
  };
}
