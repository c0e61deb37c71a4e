import type { Page, Request, Route } from '@playwright/test';

import { API_URL, RETRY_OPTIONS } from '../support/environment';
import { replaceWithExtreme } from './sampleData';

/** The requests of the layouts, which must succeed before any screen renders. */
const LAYOUT_PATH = /^\/(health|me|me\/access|companies\/[^/]+)$/;

// A downloaded image is stored before it is shown, with no request and no change in the DOM meanwhile.
const DOWNLOAD_STORAGE_MS = 300;

/** Controls the API responses that one page receives, and counts the requests in flight. */
export class ApiInterceptor {
  private readonly openRequests = new Set<Request>();
  private heldRoutes: Route[] = [];
  private isFailing = false;
  private lastImageTime = 0;

  constructor(private readonly page: Page) {
    page.on('request', (request) => this.openRequests.add(request));
    page.on('requestfinished', (request) => this.openRequests.delete(request));
    page.on('response', (response) => {
      if (response.headers()['content-type']?.startsWith('image/')) this.lastImageTime = Date.now();
    });
    page.on('requestfailed', (request) => this.openRequests.delete(request));
  }

  get isIdle(): boolean {
    if (Date.now() - this.lastImageTime < DOWNLOAD_STORAGE_MS) return false;
    return [...this.openRequests].every((request) => !request.url().startsWith(API_URL));
  }

  /** Leaves the screen's own requests unanswered. */
  async holdRequests(): Promise<void> {
    await this.page.route(
      (url) => url.origin === API_URL && !LAYOUT_PATH.test(url.pathname),
      async (route) => {
        if (this.isFailing) return route.fulfill({ status: 503 });
        this.heldRoutes.push(route);
        this.openRequests.delete(route.request());
      },
    );
  }

  /** Answers the held requests, and those that follow, with a server error. */
  async failRequests(): Promise<void> {
    this.isFailing = true;
    await Promise.all(this.heldRoutes.map((route) => route.fulfill({ status: 503 })));
  }

  /** Passes requests to the server again. Returning to the foreground makes the app repeat its failed queries. */
  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll();
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  }

  async serveEmptyPages(apiPath: RegExp): Promise<void> {
    await this.page.route(
      (url) => url.origin === API_URL && apiPath.test(url.pathname),
      (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    );
  }

  async serveExtremes(): Promise<void> {
    await this.page.route(`${API_URL}/**`, async (route) => {
      const response = await route.fetch(RETRY_OPTIONS);
      const hasJsonBody = response.status() === 200 && response.headers()['content-type'] === 'application/json';
      if (!hasJsonBody) return route.fulfill({ response });
      return route.fulfill({ response, json: JSON.parse(await response.text(), replaceWithExtreme) });
    });
  }
}
