import { type AxiosError, CanceledError, isAxiosError, isCancel } from 'axios';

import { AppError } from '@/domain/errors';
import type { ErrorResponse } from '@/generated';
import { client } from '@/generated/client.gen';

export const REQUEST_TIMEOUT_MS = 20_000;

export function configureHttp(apiUrl: string, token: string | undefined): void {
  client.setConfig({ baseURL: apiUrl, auth: token, timeout: REQUEST_TIMEOUT_MS });
}

/** Calls `listener` with each failed request's error. Returns the function that unsubscribes. */
export function subscribeToHttpErrors(listener: (error: AppError) => void): () => void {
  const interceptorId = client.instance.interceptors.response.use(null, (error: Error) => {
    if (error instanceof AppError) listener(error);
    throw error;
  });
  return () => client.instance.interceptors.response.eject(interceptorId);
}

/** Returns the body of a generated call: `await getData(listCompanies())`. */
export async function getData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}

function toAppError({ response, message }: AxiosError<Partial<ErrorResponse> | null>): AppError {
  if (!response) return new AppError({ code: 'no_connection', message });
  // A response without a code comes from a proxy in front of the server.
  return new AppError(
    { code: 'server_unavailable', message, ...(response.data?.code && response.data) },
    response.status,
  );
}

/** A 401 for an earlier token can arrive after the next user has signed in, and must not end their session. */
function isEarlierSessionError({ config, response }: AxiosError): boolean {
  const sentHeader = config?.headers.Authorization;
  return response?.status === 401 && Boolean(sentHeader) && sentHeader !== `Bearer ${String(client.getConfig().auth)}`;
}

client.instance.interceptors.response.use(null, (error: Error) => {
  if (isCancel(error as unknown)) throw error;
  if (isAxiosError(error) && isEarlierSessionError(error)) throw new CanceledError('the session has been closed');
  throw isAxiosError<Partial<ErrorResponse> | null>(error) ? toAppError(error) : error;
});
