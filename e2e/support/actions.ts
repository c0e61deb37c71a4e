import type { FileChooser, Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await chooser).setFiles(files);
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}
