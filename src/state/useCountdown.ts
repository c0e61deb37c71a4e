import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds left until `deadline`, a time in milliseconds. */
export function useCountdown(deadline: number): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
