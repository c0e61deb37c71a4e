import { readFile } from 'node:fs/promises';

import type { APIRequestContext } from '@playwright/test';

import { chooseFiles } from './support/actions';
import { expect, test } from './support/fixtures';

const REQUEST = { title: 'Act from CleanPro', dueDate: '2099-01-12' };

async function listAttachments(api: APIRequestContext, companyPath: string) {
  return (await (await api.get(`${companyPath}/attachments`)).json()).items;
}

test('two pages photographed offline answer a request as one PDF', async ({ company, openApp, connectApi }) => {
  const owner = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await expect(owner.getByText('Nothing needs you')).toBeVisible();
  const accountant = await openApp(company.identifiers.primary, '/staff/requests/new');
  await accountant.getByRole('button', { name: 'Clients' }).click();
  await accountant.getByRole('checkbox').click();
  await accountant.getByRole('button', { name: 'Done' }).click();
  await expect(accountant.getByRole('dialog')).toBeHidden();
  await accountant.getByLabel('Which document').fill(REQUEST.title);
  await accountant.getByRole('button', { name: 'Send request' }).click();
  await expect(owner.getByText('Needs you: 1 document')).toBeVisible();

  await owner.context().setOffline(true);
  await owner.getByText('Needs you: 1 document').click();
  await chooseFiles(owner.getByLabel(`Take a photo: ${REQUEST.title}`), 'assets/icon.png');
  await chooseFiles(owner.getByText('Add a page'), 'assets/adaptive-icon.png');
  await expect(owner.getByText('Page 2')).toBeVisible();
  await owner.getByRole('button', { name: 'Send to the accountant' }).click();
  await expect(owner.getByRole('button', { name: /CleanPro.*Sending/ })).toBeVisible();

  await owner.context().setOffline(false);
  await expect(owner.getByText('1 of 1')).toBeVisible();
  const attachments = await listAttachments(await connectApi(company.identifiers.primary), company.path);
  expect(attachments).toMatchObject([{ mime: 'application/pdf', pageCount: 2 }]);
});

test('a returned answer reopens the request and an accepted one closes it', async ({
  company,
  openApp,
  connectApi,
}) => {
  const api = await connectApi(company.identifiers.primary);
  await api.post(`${company.path}/document-requests`, { data: REQUEST });
  const page = await openApp(company.identifiers.employee, `${company.path}/chat`);
  const answerAndReview = async (photoPath: string, review: object) => {
    await chooseFiles(page.getByText('Take a photo'), photoPath);
    await page.getByRole('button', { name: 'Send to the accountant' }).click();
    await expect(page.getByRole('button', { name: /Document request.*In review/ })).toBeVisible();
    const [attachment] = await listAttachments(api, company.path);
    await api.patch(`/attachments/${attachment.id}`, { data: review });
  };

  await answerAndReview('assets/icon.png', { reviewState: 'returned', returnReason: 'The stamp is cut off' });
  await expect(page.getByText('Needs you: 1 document')).toBeVisible();
  await answerAndReview('assets/adaptive-icon.png', { reviewState: 'accepted' });
  await expect(page.getByRole('button', { name: /Document request.*Accepted/ })).toBeVisible();
  await expect(page.getByText('Nothing needs you')).toBeVisible();
});

test('a report uploaded from the staff deadlines is filed, exported and logged', async ({ company, openApp }) => {
  const owner = await openApp(company.identifiers.owner, `${company.path}/calendar`);
  const accountant = await openApp(company.identifiers.tax, '/staff/deadlines');
  await accountant.getByRole('button', { name: 'Payroll tax notice' }).first().click();
  await accountant.getByRole('button', { name: 'Choose a file' }).click();
  await chooseFiles(accountant.getByText('Camera'), 'assets/icon.png');
  await expect(accountant.getByText(/^Photo · /)).toBeVisible();
  await accountant.getByRole('button', { name: 'Add to the archive' }).click();
  await expect(owner.getByRole('button', { name: /Payroll tax notice.*Filed/ })).toBeVisible();

  await owner.goto(`${company.path}/export`);
  await owner.getByRole('radio', { name: 'This year' }).click();
  const download = owner.waitForEvent('download');
  await owner.getByRole('button', { name: 'Download' }).click();
  const archiveText = await readFile(await (await download).path(), 'utf8');
  expect(archiveText.match(/Реестр\.xlsx|Payroll tax notice/g)?.slice(0, 2)).toEqual([
    'Реестр.xlsx',
    'Payroll tax notice',
  ]);

  await owner.goto(`${company.path}/activity`);
  await expect(owner.getByText(/^(Archive exported|Report filed)$/)).toHaveCount(2);
});
