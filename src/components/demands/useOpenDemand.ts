import { router } from 'expo-router';

import { getDemandPath } from '@/domain/demands';
import type { DemandResponse } from '@/generated';
import { usePrimeDemand } from '@/state/demands';

export function useOpenDemand(demand: DemandResponse): () => void {
  const primeDemand = usePrimeDemand();
  return () => {
    primeDemand(demand);
    router.push(getDemandPath(demand));
  };
}
