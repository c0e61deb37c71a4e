import type { Page } from '@playwright/test';

import type { Role } from '@/generated';

import { API_URL, RETRY_OPTIONS } from '../support/environment';
import { buildLocalStorage, test as base } from '../support/fixtures';
import type { RouteEntry } from './routes';
import { COFFEE_SHOP_ID, IDENTIFIERS, PENDING_COMPANY_ID, resolvePath } from './sampleData';
import { ScreenRecorder } from './ScreenRecorder';

/** A document of the app's origin that does not start the app. */
const STATIC_PATH = '/metadata.json';

interface Account {
  identifier: string | null;
  companyId: string;
}

interface EmptyCompany {
  id: string;
  identifiers: Record<Role, string>;
}

interface Fixtures {
  /** Signs the page in. API responses can then be arranged before `loadScreen` navigates to the route. */
  prepareScreen: (
    entry: RouteEntry,
    account?: Account,
  ) => Promise<{ page: Page; recorder: ScreenRecorder; loadScreen: () => Promise<void> }>;
}

export const test = base.extend<Fixtures, { workerPage: Page; emptyCompany: EmptyCompany }>({
  emptyCompany: [
    async ({ workerPage }, provide) => {
      const response = await workerPage.request.post(`${API_URL}/dev/companies`, {
        ...RETRY_OPTIONS,
        failOnStatusCode: true,
      });
      await provide(await response.json());
    },
    { scope: 'worker' },
  ],

  // The tests of a worker share one page, so that Chromium compiles the bundle once.
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const page = await browser.newPage({ ...project.use, hasTouch: true, reducedMotion: 'reduce' });
      await page.goto(STATIC_PATH);
      await provide(page);
    },
    { scope: 'worker' },
  ],

  prepareScreen: async ({ workerPage: page, request, connectApi }, provide, { project }) => {
    await provide(async (entry, { identifier, companyId } = getSampleAccount(entry)) => {
      const template = entry.route + (entry.search ?? '');
      const path = identifier ? await resolvePath(await connectApi(identifier), template, companyId) : template;
      await page.evaluate(
        (entries) => {
          localStorage.clear();
          for (const { name, value } of entries) localStorage.setItem(name, value);
        },
        await buildLocalStorage(request, identifier),
      );
      const fileName = entry.route.slice(1).replaceAll('/', '-').replaceAll(/[[\]]/g, '') || 'index';
      const loadScreen = async () => {
        await page.goto(path);
        await page.locator('[role=heading]').first().waitFor({ state: 'attached' });
      };
      return { page, recorder: new ScreenRecorder(page, `screenshots/${project.name}/${fileName}`), loadScreen };
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    for (const event of ['request', 'response', 'requestfinished', 'requestfailed']) page.removeAllListeners(event);
    await page.context().setOffline(false);
    await page.goto(STATIC_PATH);
  },
});

function getSampleAccount({ login }: RouteEntry): Account {
  const companyId = login === 'florist' ? PENDING_COMPANY_ID : COFFEE_SHOP_ID;
  return { identifier: login && IDENTIFIERS[login], companyId };
}
