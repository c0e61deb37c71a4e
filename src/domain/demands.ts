import type { DemandResponse } from '@/generated';

export function getDemandPath(demand: DemandResponse): string {
  return `/companies/${demand.companyId}/demands/${demand.id}`;
}
