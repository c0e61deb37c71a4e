import type { APIRequestContext, Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function getTestSecret(api: APIRequestContext, companyPath: string) {
  const { inn } = await (await api.get(companyPath)).json();
  return `test-${inn}`;
}

async function submitConnection(page: Page, buttonName: string, fields: Record<string, string>) {
  await page.getByRole('button', { name: buttonName }).click();
  for (const [label, value] of Object.entries(fields)) await page.getByLabel(label).fill(value);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

test('the owner connects both systems, and the team sees their documents', async ({ company, openApp, connectApi }) => {
  const secret = await getTestSecret(await connectApi(company.identifiers.owner), company.path);
  const page = await openApp(company.identifiers.owner, `${company.path}/integrations`);
  await submitConnection(page, 'Connect MoySklad', { 'Access token': secret });
  await submitConnection(page, 'Connect 1C', {
    'Infobase address': `${API_URL}/dev/erp/accounting`,
    Login: 'Бухгалтер',
    Password: secret,
  });
  await page.getByRole('button', { name: 'Documents 40' }).click();
  await expect(page.getByText('Supply 00060')).toBeVisible();
  await expect(page.getByText('126,400.40')).toBeVisible();

  const teamPage = await openApp(company.identifiers.primary, `${company.path}/integrations`);
  await teamPage.getByRole('button', { name: 'Documents 60' }).click();
  await expect(teamPage.getByText('Supply 0000-00060')).toBeVisible();
  await teamPage.getByRole('searchbox').fill('клинпро');
  await expect(teamPage.getByText('Supply 0000-00060')).toBeHidden();
  await expect(teamPage.getByText('Supplier act 0000-00058')).toBeVisible();
});

test('a wrong token shows its cause, and Reconnect repairs it', async ({ company, openApp, connectApi }) => {
  const secret = await getTestSecret(await connectApi(company.identifiers.owner), company.path);
  const page = await openApp(company.identifiers.owner, `${company.path}/integrations`);
  await submitConnection(page, 'Connect MoySklad', { 'Access token': 'wrong' });
  await expect(page.getByRole('alert')).toContainText('did not accept the access details');
  await submitConnection(page, 'Reconnect', { 'Access token': secret });
  await expect(page.getByRole('button', { name: 'Documents 40' })).toBeVisible();

  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Loading documents')).toBeVisible();
  await expect(page.getByText('Synced today')).toBeVisible();

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByRole('button', { name: 'Disconnect and delete' }).click();
  await expect(page.getByRole('button', { name: 'Connect MoySklad' })).toBeVisible();
});
