import { AppError } from './errors';

/** Returns the time in milliseconds at which a rate-limited request may be repeated, or null for any other error. */
export function getRetryTime(error: unknown, now: number): number | null {
  const seconds = error instanceof AppError ? error.values.retryAfterSeconds : undefined;
  return typeof seconds === 'number' ? now + seconds * 1000 : null;
}

/** Formats 42 as "0:42". */
export function formatWaitTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
