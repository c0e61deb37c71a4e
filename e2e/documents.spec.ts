import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { chooseFiles, getButton, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** Builds a file with a call to the server's tests.support.sample_files. */
function buildSampleFile(name: string, pythonCall: string) {
  const script = `import sys; from tests.support.sample_files import *; sys.stdout.buffer.write(${pythonCall})`;
  const buffer = execFileSync('.venv/bin/python', ['-c', script], { cwd: 'server', maxBuffer: Infinity });
  return { name, buffer, mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' };
}

async function sendAndOpenArchive(page: Page, files: ReturnType<typeof buildSampleFile>[]) {
  await pressButton(page, 'Attach files');
  await chooseFiles(getButton(page, 'Files'), files);
  await pressButton(page, 'Send');
  await pressButton(page, 'Archive');
  await expect(page.getByRole('button', { name: /In review/ })).toHaveCount(files.length);
}

test('the accountant reviews the queue and the owner resends a returned document', async ({ company, openApp }) => {
  const owner = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await sendAndOpenArchive(owner, [
    buildSampleFile('invoice.pdf', 'build_pdf()'),
    buildSampleFile('waybill.jpg', 'build_image()'),
  ]);

  const accountant = await openApp(company.identifiers.primary, '/staff/documents');
  await pressButton(accountant, /invoice\.pdf/);
  await expect(accountant.getByRole('img', { name: 'PDF page 1: Page 1' })).toBeVisible();
  await accountant.getByRole('radio', { name: 'Invoice' }).click();
  await accountant.getByLabel('Counterparty').fill('Арабика Трейд');
  await accountant.getByLabel('Amount, ₽').fill('126 400,40');
  await pressButton(accountant, 'Accept');
  await expect(accountant.getByRole('img', { name: 'waybill.jpg' })).toBeVisible();
  await pressButton(accountant, 'Return');
  await pressButton(accountant, 'Pages are missing');
  await pressButton(accountant, 'Return to the client');
  await expect(accountant.getByText('Everything is reviewed')).toBeVisible();

  await expect(owner.getByRole('button', { name: /waybill\.jpg.*Returned.*Pages are missing/ })).toBeVisible();
  await pressButton(owner, 'Resend');
  const largePhoto = buildSampleFile('scan.jpg', 'build_image(size=(4000, 3000))');
  await chooseFiles(getButton(owner, 'Gallery'), [largePhoto, buildSampleFile('page 2.jpg', 'build_image()')]);
  await pressButton(owner, 'Send');
  await expect(owner.getByRole('button', { name: /scan\.pdf.*2 pages/ })).toBeVisible();
  await expect(owner.getByRole('button', { name: /waybill\.jpg.*Replaced/ })).toBeVisible();
  await expect(accountant.getByRole('button', { name: /scan\.pdf/ })).toBeVisible();

  await owner.getByRole('searchbox').fill('арабику');
  await expect(owner.getByRole('button', { name: /scan\.pdf/ })).toBeHidden();
  await pressButton(owner, /invoice\.pdf.*126,400\.40.*Accepted/);
  await pressButton(owner, 'More actions');
  await pressButton(owner, 'Show in chat');
  await expect(owner.getByText('Document returned: waybill.jpg. Pages are missing')).toBeVisible();
});

test('an opened document is listed, shown and shared offline under its own name', async ({ company, openApp }) => {
  const name = 'Счёт №5 (май) 100%.pdf';
  const file = buildSampleFile(name.normalize('NFD'), 'build_pdf()');
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  const documentRow = page.getByRole('button', { name });
  await sendAndOpenArchive(page, [file]);
  await documentRow.click();
  await expect(page.getByRole('img', { name: /PDF page 1/ })).toBeVisible();

  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await documentRow.click();
  await expect(page.getByRole('img', { name: /PDF page 1/ })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);

  expect(download.suggestedFilename()).toBe(name);
  expect(readFileSync(await download.path())).toEqual(file.buffer);
});

test('a double tap zooms a photo', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await sendAndOpenArchive(page, [buildSampleFile('receipt.jpg', 'build_image()')]);
  await pressButton(page, /receipt\.jpg/);
  const photo = page.getByRole('img', { name: 'receipt.jpg' });

  await photo.dblclick({ delay: 30 });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * page.viewportSize()!.width);
});

test('a protected PDF opens with its password', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await sendAndOpenArchive(page, [buildSampleFile('statement.pdf', 'build_pdf(password="1234")')]);
  await pressButton(page, /statement\.pdf/);

  await page.getByLabel('Password').fill('0000');
  await pressButton(page, 'Open');
  await expect(page.getByText('Wrong password. Try again')).toBeVisible();
  await page.getByLabel('Password').fill('1234');
  await pressButton(page, 'Open');

  await expect(page.getByRole('img', { name: 'PDF page 1: Page 1' })).toBeVisible();
});
