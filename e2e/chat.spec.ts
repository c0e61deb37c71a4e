import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { io } from 'socket.io-client';

import { chooseFiles, getButton, getComposer, pressButton, sendText } from './support/actions';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const PHOTO = { name: 'receipt.png', mimeType: 'image/png', buffer: readFileSync('assets/icon.png') };

const buildPdf = (sizeBytes: number) => ({
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(sizeBytes, '%PDF-1.7\n'),
});

const getStatus = (page: Page, status: string) => page.getByRole('button', { name: new RegExp(`, ${status}$`) });

async function attachFile(page: Page, source: string, file: typeof PHOTO | string) {
  await pressButton(page, 'Attach files');
  await chooseFiles(getButton(page, source), file);
}

/** Sends "Note 1" to "Note <count>" over the API's socket. */
async function sendNotes(identifier: string, companyId: string, count: number) {
  const { token } = await (await fetch(`${API_URL}/dev/sessions/${identifier}`, { method: 'POST' })).json();
  const socket = io(API_URL, { auth: { token }, transports: ['websocket'] });
  for (let number = 1; number <= count; number++) {
    await socket.emitWithAck('message:send', { companyId, clientTempId: String(number), body: `Note ${number}.` });
  }
  socket.disconnect();
}

test('a photo sent offline shows a clock, and reaches the archive after reconnecting', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await attachFile(page, 'Camera', PHOTO);
  await pressButton(page, 'Send');
  await expect(getStatus(page, 'Waiting to send')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getStatus(page, 'Sent')).toBeVisible();
  await pressButton(page, 'Archive');
  await expect(page.getByRole('button', { name: /^Photo .* In review$/ })).toBeVisible();
});

test('a photo queued offline survives a restart and arrives once', async ({ company, openApp, connectApi }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  // Only the API is unreachable, because a restart of the preview has to load its bundle.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await attachFile(page, 'Camera', PHOTO);
  await sendText(page, 'Taxi receipt');
  await expect(getStatus(page, 'Waiting to send')).toBeVisible();

  await page.reload();
  await expect(getStatus(page, 'Waiting to send')).toBeVisible();
  await expect(page.getByTestId('thumbnail')).toBeVisible();
  await expect(getComposer(page)).toBeEmpty();

  await page.unrouteAll();
  await expect(getStatus(page, 'Sent')).toBeVisible();
  const api = await connectApi(company.identifiers.primary);
  for (const resource of ['messages', 'attachments']) {
    expect((await (await api.get(`${company.path}/${resource}`)).json()).items).toHaveLength(1);
  }
});

test('a 25 MB PDF is rejected with the size limit, and the typed text stays', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await getComposer(page).fill('The lease');
  // Playwright takes many seconds to pass a buffer of this size to the browser.
  const filePath = test.info().outputPath('scan.pdf');
  writeFileSync(filePath, buildPdf(25 * 1024 * 1024).buffer);
  await attachFile(page, 'Files', filePath);
  await expect(page.getByRole('alert')).toContainText('20 MB');
  await pressButton(page, 'Close');
  await expect(getComposer(page)).toHaveValue('The lease');
});

test('the text is sent without a file that the server refuses', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await attachFile(page, 'Files', buildPdf(1024));
  await sendText(page, 'The lease');
  await expect(page.getByRole('alert')).toContainText('scan.pdf');
  await pressButton(page, 'Send without this file');
  await expect(getStatus(page, 'Sent')).toBeVisible();
});

test('an owner and an accountant exchange messages live', async ({ company, openApp }) => {
  const owner = await openApp(company.identifiers.owner, `${company.path}/chat`);
  const accountant = await openApp(company.identifiers.primary, `${company.path}/chat`);
  await expect(accountant.getByText('No messages yet')).toBeVisible();

  await owner.getByRole('checkbox', { name: 'Task' }).click();
  await getComposer(owner).fill('Please check the lease');
  await expect(accountant.getByText('is typing…')).toBeVisible();
  await pressButton(owner, 'Send');
  await expect(getStatus(owner, 'Read')).toBeVisible();

  await accountant.getByText('Please check the lease').click({ delay: 1000 });
  await pressButton(accountant, 'Close task');
  await expect(owner.getByText('Task done')).toBeVisible();

  await accountant.getByText('Please check the lease').click({ delay: 1000 });
  await pressButton(accountant, 'Reply');
  await expect(accountant.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
  await sendText(accountant, 'The lease is fine');
  await expect(owner.getByText('The lease is fine')).toBeVisible();
  await expect(owner.getByRole('button', { name: 'Please check the lease' })).toBeVisible();
  await expect(getStatus(accountant, 'Read')).toBeVisible();
});

test('the chat opens at the first unread message', async ({ company, openApp }) => {
  await sendNotes(company.identifiers.primary, company.id, 40);
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await expect(page.getByText('New messages')).toBeInViewport();
  await page.getByRole('button', { name: /^Jump to latest, \d+/ }).click();
  await expect(page.getByText('Note 40.')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
});

test('the last message stays visible when the keyboard shrinks the chat', async ({ company, openApp }) => {
  await sendNotes(company.identifiers.owner, company.id, 30);
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await sendText(page, 'The last one');
  await expect(page.getByText('The last one')).toBeInViewport();
  // The list's own scrolling after a new message would hide a failure.
  await page.waitForTimeout(1500);
  await page.locator('#root').evaluate(async (root) => {
    const keyframes = { height: [`${root.clientHeight}px`, `${root.clientHeight - 320}px`] };
    await root.animate(keyframes, { duration: 250, easing: 'ease-out', fill: 'forwards' }).finished;
  });
  await expect(page.getByText('The last one')).toBeInViewport();
});

test('a search result opens in its context, which pages in both directions', async ({ company, openApp }) => {
  await sendNotes(company.identifiers.owner, company.id, 140);
  const page = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await expect(page.getByText('Note 140.')).toBeInViewport();
  await pressButton(page, 'Search messages');
  await page.getByRole('searchbox').fill('note 55');
  await page.getByRole('button', { name: 'Note 55.' }).click();
  await expect(page.getByText('Note 54.')).toBeInViewport();
  await expect(page.getByText('Note 56.')).toBeInViewport();

  for (const [text, deltaY] of [
    ['Note 1.', -1000],
    ['Note 140.', 1000],
  ] as const) {
    await expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }
});
