import type { ErrorResponse } from '@/generated';

/** A failure that the user is told about: one from the server, or a local one with a code of the app's own. */
export class AppError extends Error {
  readonly code: string;
  readonly values: ErrorResponse['values'];
  /** The HTTP status, if the failure is an HTTP response. */
  readonly status: number | undefined;

  constructor(details: Pick<ErrorResponse, 'code' | 'message'> & Partial<ErrorResponse>, status?: number) {
    super(details.message);
    this.code = details.code;
    this.values = details.values ?? {};
    this.status = status;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Whether the server answered that the resource is gone or closed to this user, so a cached copy is obsolete. */
export function isAccessError(error: unknown): boolean {
  return error instanceof AppError && (error.code === 'not_found' || error.status === 403);
}

/** Whether the request failed without an answer from the server. */
export function isConnectionError(error: unknown): boolean {
  return ['no_connection', 'server_unavailable'].includes(getErrorCode(error));
}
