import MockAdapter from 'axios-mock-adapter';

import { client } from '@/generated/client.gen';

/** Answers what `httpMock` does not. A request that neither handles fails like an unavailable server. */
export const defaultHttpMock = new MockAdapter(client.instance);
export const httpMock = new MockAdapter(client.instance, { onNoMatch: 'passthrough' });

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildErrorBody(code: string, values = {}) {
  return { code, message: code, values, fields: {} };
}

export type RequestMethod = 'post' | 'patch' | 'put' | 'delete';

/** Returns the parsed JSON bodies that the app sent to `path`. */
export function listRequestBodies(method: RequestMethod, path: string): unknown[] {
  return httpMock.history[method].filter(({ url }) => url === path).map(({ data }) => JSON.parse(data ?? 'null'));
}

/** Matches `path` with any query string. */
export function matchPath(path: string): RegExp {
  return new RegExp(`^${path}(\\?.*)?$`);
}

beforeEach(() => {
  httpMock.reset();
  defaultHttpMock.reset();
  defaultHttpMock.onGet('/health').reply(200);
});
