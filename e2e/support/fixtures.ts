import { type APIRequestContext, type BrowserContextOptions, type Page, test as base } from '@playwright/test';

import type { Role, VerifyResponse } from '@/generated';

import { API_URL_KEY, TOKEN_KEY } from '../../dev/browser/storageKeys';
import { API_URL, APP_URL, RETRY_OPTIONS } from './environment';

export { expect } from '@playwright/test';

interface Fixtures {
  /** A new active company without data, and the identifier of a new user for each role. */
  company: { id: string; path: string; identifiers: Record<Role, string> };
  /** Opens the app on a device of its own, signed in as `identifier` unless that is null. */
  openApp: (identifier: string | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Returns an HTTP client that is signed in as `identifier`, to arrange and inspect data. */
  connectApi: (identifier: string) => Promise<APIRequestContext>;
}

async function createSession(request: APIRequestContext, identifier: string): Promise<VerifyResponse> {
  const response = await request.post(`${API_URL}/dev/sessions/${identifier}`, {
    ...RETRY_OPTIONS,
    failOnStatusCode: true,
  });
  return response.json();
}

/** Returns the stored entries of a device that is signed in as `identifier`, or signed out if that is null. */
export async function buildLocalStorage(request: APIRequestContext, identifier: string | null) {
  const entries = [{ name: API_URL_KEY, value: API_URL }];
  if (identifier) {
    const { token, user } = await createSession(request, identifier);
    entries.push({ name: TOKEN_KEY, value: token }, { name: 'ajour:v1:signedInUser', value: JSON.stringify(user) });
  }
  return entries;
}

export const test = base.extend<Fixtures>({
  company: async ({ request }, provide) => {
    const company = await (
      await request.post(`${API_URL}/dev/companies`, { ...RETRY_OPTIONS, failOnStatusCode: true })
    ).json();
    await provide({ ...company, path: `/companies/${company.id}` });
  },

  openApp: async ({ browser, request }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await provide(async (identifier, path = '/', options = {}) => {
      const localStorage = await buildLocalStorage(request, identifier);
      const storageState = { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
      const page = await (await browser.newContext({ ...options, storageState })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    base.expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  connectApi: async ({ playwright, request }, provide) => {
    await provide(async (identifier) => {
      const { token } = await createSession(request, identifier);
      const extraHTTPHeaders = { Authorization: `Bearer ${token}` };
      return playwright.request.newContext({ baseURL: API_URL, extraHTTPHeaders, failOnStatusCode: true });
    });
  },
});
