import { useLocalSearchParams } from 'expo-router';

import type { IntegrationSystem } from '@/generated';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

export const SYSTEM_STYLES: Record<IntegrationSystem, { icon: IconName; tone: Tone }> = {
  warehouse_a: { icon: 'warehouse', tone: 'info' },
  erp_b: { icon: 'erp', tone: 'warning' },
};

/** Returns the system of a screen under `integrations/[system]`, or null if the path names an unknown one. */
export function useRouteSystem(): IntegrationSystem | null {
  const { system } = useLocalSearchParams<{ system: IntegrationSystem }>();
  return Object.hasOwn(SYSTEM_STYLES, system) ? system : null;
}
