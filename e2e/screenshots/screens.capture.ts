import { readdirSync } from 'node:fs';

import { expect } from '@playwright/test';

import type { Role } from '@/generated';
import * as en from '@/i18n/en';
import * as ru from '@/i18n/ru';

import { test } from './fixtures';
import { FORBIDDEN_ROUTES, ROUTES } from './routes';
import type { ScreenRecorder } from './ScreenRecorder';

function getTexts(): typeof en {
  // The types differ only in the plural forms.
  return test.info().project.name === 'en' ? en : (ru as unknown as typeof en);
}

async function captureLoadedState(recorder: ScreenRecorder, state: string): Promise<void> {
  await recorder.waitUntilStable();
  await expect(recorder.page.getByLabel(getTexts().common.loading, { exact: true })).toHaveCount(0);
  await expect(recorder.page.getByText(getTexts().common.crashHint)).toHaveCount(0);
  await recorder.captureState(state);
}

test('every route of src/app has an entry', () => {
  const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
  expect(ROUTES.map(({ route }) => route).sort()).toEqual(routes.sort());
});

for (const entry of ROUTES) {
  const { route, empty } = entry;

  test(route, async ({ prepareScreen }) => {
    const { page, recorder, loadScreen } = await prepareScreen(entry);
    if (entry.hasQuery) await recorder.api.holdRequests();
    await loadScreen();
    if (entry.hasQuery) {
      await expect(page.getByRole('progressbar').first()).toBeVisible();
      await recorder.captureState('loading');
      await recorder.api.failRequests();
      await captureLoadedState(recorder, 'error');
      await recorder.api.restoreRequests();
    }
    await expect(page.getByText(getTexts().common.loadFailed)).toHaveCount(0);
    if (entry.hasPdf) await expect(page.locator('canvas').first()).toBeVisible();
    await captureLoadedState(recorder, 'data');

    for (const [name, getLabel] of Object.entries(entry.sheets ?? {})) {
      await page
        .getByRole('button', { name: getLabel(getTexts()) })
        .last()
        .tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await captureLoadedState(recorder, `sheet-${name}`);
      await page.getByRole('dialog').getByLabel(getTexts().common.close, { exact: true }).tap();
      await expect(page.getByRole('dialog')).toBeHidden();
    }

    if (entry.hasValidation) {
      await page.getByRole('button').last().tap();
      await expect(page.getByRole('alert').first()).toBeVisible();
      await recorder.captureState('invalid');
    }

    // The sign-in screens have no offline banner.
    if (entry.login === null) return;
    await page.context().setOffline(true);
    await expect(page.getByText(getTexts().common.noConnection).last()).toBeVisible();
    await recorder.captureState('offline');
  });

  if (empty === 'newCompany') {
    test(`${route} without data`, { tag: '@newCompany' }, async ({ prepareScreen, emptyCompany }) => {
      const account = { identifier: emptyCompany.identifiers[entry.login as Role], companyId: emptyCompany.id };
      const { recorder, loadScreen } = await prepareScreen(entry, account);
      await loadScreen();
      await captureLoadedState(recorder, 'empty');
    });
  } else if (empty) {
    test(`${route} without data`, async ({ prepareScreen }) => {
      const { recorder, loadScreen } = await prepareScreen(entry);
      await recorder.api.serveEmptyPages(empty);
      await loadScreen();
      await captureLoadedState(recorder, 'empty');
    });
  }

  if (entry.hasExtremes) {
    test(`${route} with extreme values`, async ({ prepareScreen }) => {
      const { recorder, loadScreen } = await prepareScreen(entry);
      await recorder.api.serveExtremes();
      await loadScreen();
      await captureLoadedState(recorder, 'extreme');
    });
  }
}

for (const { login, routes } of FORBIDDEN_ROUTES) {
  for (const route of routes) {
    test(`${route} without permission`, async ({ prepareScreen }) => {
      const { page, recorder, loadScreen } = await prepareScreen({ route, login });
      await loadScreen();
      await expect(page.getByRole('heading', { name: getTexts().common.noAccess })).toBeVisible();
      await captureLoadedState(recorder, 'forbidden');
    });
  }
}

test('/staff/clients redirects a client to their chat', async ({ prepareScreen }) => {
  const { page, recorder, loadScreen } = await prepareScreen({ route: '/staff/clients', login: 'employee' });
  await loadScreen();
  await expect(page).toHaveURL(/\/chat$/);
  await captureLoadedState(recorder, 'forbidden');
});
