import type { APIRequestContext, Page } from '@playwright/test';

import type { Push } from '@/adapters/PushGateway';

import { chooseFiles, getButton, sendText } from './support/actions';
import { expect, test } from './support/fixtures';

const DEMAND = { authority: 'Tax office', summary: 'Explain the rent expenses', receivedAt: '2026-12-28' };

async function waitForPush(page: Page): Promise<Push> {
  return (await page.waitForFunction(() => window.pushGateway.pushes[0]!)).jsonValue();
}

async function tapPush(page: Page, push: Push) {
  await page.evaluate((tappedPush) => window.pushGateway.tapPush(tappedPush), push);
}

/** Waits until the app has its first unread list, after which every new notification becomes a push. */
async function waitForInbox(page: Page) {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('handledNotificationIds')));
}

async function setVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function createDemand(api: APIRequestContext, companyPath: string) {
  return (await api.post(`${companyPath}/demands`, { data: DEMAND })).json();
}

test('an uploaded report reaches the owner as a push and is listed until it is retracted', async ({
  company,
  openApp,
}) => {
  const archivePath = `${company.path}/archive?segment=reports`;
  const owner = await openApp(company.identifiers.owner, archivePath);
  await waitForInbox(owner);
  const accountant = await openApp(company.identifiers.tax, archivePath);
  await accountant.getByRole('button', { name: 'Add a report' }).click();
  await accountant.getByRole('button', { name: /^Form/ }).click();
  await accountant.getByRole('radio', { name: 'VAT return' }).click();
  await expect(accountant.getByLabel('Title')).toHaveValue('VAT return');
  await accountant.getByRole('button', { name: 'Choose a file' }).click();
  await chooseFiles(getButton(accountant, /^Files/), 'assets/icon.png');
  await expect(accountant.getByRole('button', { name: 'Choose a file' })).toBeHidden();
  await accountant.getByRole('button', { name: 'Add to the archive' }).click();

  const push = await waitForPush(owner);
  expect(push).toMatchObject({ title: 'Кофейня «Зерно»', body: expect.stringMatching(/^Report filed: VAT return/) });
  await expect(owner.getByRole('button', { name: /VAT return/ })).toBeVisible();
  await tapPush(owner, push);
  const download = owner.waitForEvent('download');
  await owner.getByRole('button', { name: 'Share' }).click();
  expect((await download).suggestedFilename()).toMatch(/^icon\./);

  await accountant.getByRole('button', { name: /^VAT return/ }).click();
  await accountant.getByRole('button', { name: 'Retract the report' }).click();
  await accountant.getByRole('button', { name: 'Retract', exact: true }).click();
  await expect(owner.getByRole('heading', { name: 'Report retracted' })).toBeVisible();
  await owner.getByRole('button', { name: 'Back' }).click();
  await expect(owner.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
});

test("a demand's chat card follows its states and document requests", async ({ company, openApp, connectApi }) => {
  const owner = await openApp(company.identifiers.owner, `${company.path}/chat`);
  const accountant = await openApp(company.identifiers.tax, `${company.path}/demands/new`);
  await accountant.getByRole('button', { name: 'Tax office' }).click();
  await accountant.getByLabel('What they ask for').fill(DEMAND.summary);
  await accountant.getByRole('button', { name: 'Record the demand' }).click();
  const card = owner.getByRole('button', { name: /^Demand: Tax office/ });
  await expect(card).toContainText(/Received.*No action needed/);

  await accountant.getByRole('button', { name: 'Start answering' }).click();
  await expect(card).toContainText('Answering');

  const api = await connectApi(company.identifiers.tax);
  const data = { title: 'Lease', dueDate: '2099-01-15', demandId: accountant.url().split('/').at(-1) };
  const request = await (await api.post(`${company.path}/document-requests`, { data })).json();
  await expect(card).toContainText('We need documents from you');
  await api.post(`/document-requests/${request.id}/cancellation`);
  await expect(card).toContainText('No action needed');

  await accountant.getByRole('button', { name: 'Close the demand' }).click();
  await accountant.getByRole('button', { name: 'Yes, close it' }).click();
  await expect(card).toContainText('Closed');
});

test('a push received in the background opens the other company at its message', async ({
  company,
  openApp,
  connectApi,
}) => {
  const managerApi = await connectApi(company.identifiers.manager);
  const otherCompany = await (await managerApi.post('/dev/companies')).json();
  const otherPath = `/companies/${otherCompany.id}`;
  const otherOwnerApi = await connectApi(otherCompany.identifiers.owner);
  await otherOwnerApi.post(`${otherPath}/memberships`, {
    data: { identifier: company.identifiers.owner, role: 'owner' },
  });
  const owner = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await waitForInbox(owner);
  await setVisibility(owner, 'hidden');

  await sendText(await openApp(otherCompany.identifiers.tax, `${otherPath}/chat`), 'Please check the rent');
  const push = await waitForPush(owner);
  await setVisibility(owner, 'visible');
  await tapPush(owner, push);

  await expect(owner).toHaveURL(new RegExp(`${otherPath}/chat`));
  await expect(owner.getByText('Please check the rent')).toBeVisible();
});

test('a push opens its item from a cold start', async ({ company, openApp, connectApi }) => {
  const owner = await openApp(company.identifiers.owner, `${company.path}/knowledge`);
  await waitForInbox(owner);
  const demand = await createDemand(await connectApi(company.identifiers.tax), company.path);
  await owner.addInitScript((push) => (window.launchPush = push), await waitForPush(owner));
  await owner.goto('/');

  await expect(owner.getByRole('img', { name: 'Status: Received' })).toBeVisible();
  await expect(owner).toHaveURL(`${company.path}/demands/${demand.id}`);
});

test('the bell counts a notification until its item is opened', async ({ company, openApp }) => {
  const accountant = await openApp(company.identifiers.tax, '/staff/clients');
  await sendText(await openApp(company.identifiers.owner, `${company.path}/chat`), 'When is the tax due?');
  await accountant.getByRole('button', { name: 'Notifications, 1' }).click();
  const readMarkerResponse = accountant.waitForResponse(/read-marker/);
  await accountant.getByRole('button', { name: /When is the tax due.*Unread/ }).click();
  await readMarkerResponse;
  await accountant.getByRole('button', { name: 'Back' }).click();
  await expect(accountant.getByRole('heading', { name: 'Nothing new' })).toBeVisible();
});
