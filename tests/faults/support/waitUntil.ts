import { setTimeout as sleep } from 'node:timers/promises';

// Covers the app's longest recovery: a lost acknowledgement, then the maximum retry delay, on a busy machine.
const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it passes, and throws its last error after TIMEOUT_MS. */
export async function waitUntil<Result>(assertion: () => Result) {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
